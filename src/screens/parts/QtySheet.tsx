import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { FormNumberField } from '@/components/fields/FormNumberField';
import { Sheet } from '@/components/Sheet';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/i18n/errors';
import { createOptionalQtySchema } from '@/i18n/partSchemas';
import { useFormats } from '@/stores/profileStore';

interface QtySheetProps {
  title: string;
  label: string;
  hint?: string;
  initialQty: string;
  minimum?: number;
  /** The sheet closes when this resolves, and shows a rejection at the field. */
  onSave(qty: string): Promise<void>;
  onClose(): void;
}

export function QtySheet(props: QtySheetProps) {
  const { title, label, hint, initialQty, minimum, onSave, onClose } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const qtySchema = createOptionalQtySchema(t, formats, minimum).pipe(
    z.string(t('common.validation.required')),
  );
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ qty: qtySchema })),
    defaultValues: { qty: formats.formatInput(initialQty) },
  });

  const saveQty = useAction(
    handleSubmit(({ qty }) =>
      onSave(qty).then(onClose, (error: unknown) =>
        setError('qty', { message: describeError(error, t) }),
      ),
    ),
  );

  return (
    <Sheet title={title} onClose={onClose}>
      <FormNumberField
        control={control}
        name="qty"
        label={label}
        hint={hint}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveQty.run()}
      />
      <Button label={t('common.save')} isLoading={saveQty.isRunning} onPress={saveQty.run} />
    </Sheet>
  );
}
