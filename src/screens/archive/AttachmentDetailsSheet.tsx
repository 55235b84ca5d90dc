import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormTextField } from '@/components/fields/FormTextField';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { ATTACHMENT_CATEGORIES, type AttachmentDetails } from '@/domain/attachment';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createAttachmentSchema } from '@/i18n/customerSchemas';
import { describeError } from '@/i18n/errors';
import { updateAttachmentDetails } from '@/services/attachments';

interface AttachmentDetailsSheetProps {
  ids: string[];
  details: AttachmentDetails;
  onClose(): void;
}

export function AttachmentDetailsSheet({ ids, details, onClose }: AttachmentDetailsSheetProps) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createAttachmentSchema(t)),
    defaultValues: { title: details.title, category: details.category },
  });

  const save = handleSubmit(async (newDetails) => {
    try {
      await updateAttachmentDetails(context, ids, newDetails);
      onClose();
    } catch (error) {
      // The sheet would cover an error dialog.
      setError('root', { message: describeError(error, t) });
    }
  });
  const saveError = formState.errors.root?.message;

  return (
    <Sheet title={t('archive.details.title')} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label={t('archive.details.fileTitle')}
        hint={ids.length > 1 ? t('archive.details.numberingHint') : undefined}
        selectTextOnFocus
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <ChoiceField
            label={t('archive.details.category')}
            options={ATTACHMENT_CATEGORIES.map((value) => ({
              value,
              label: t(`archive.category.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {saveError !== undefined && <Notice tone="danger" message={saveError} />}
      <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={save} />
    </Sheet>
  );
}
