import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Part } from '@/domain/part';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { describeError } from '@/i18n/errors';
import { createPartSchema } from '@/i18n/partSchemas';
import {
  assertBarcodeIsUnique,
  changePartDetails,
  createPart,
  DuplicatePartError,
} from '@/services/savePart';
import { showConfirm } from '@/stores/dialogStore';
import { useFormats, useProfile } from '@/stores/profileStore';

export interface PartFormOptions {
  /** Omitted for a new part. */
  part?: Part;
  initialBarcode?: string;
  onSaved(partId: string): void;
}

export function usePartForm({ part, initialBarcode, onSaved }: PartFormOptions) {
  const { t } = useTranslation();
  const formats = useFormats();
  const profile = useProfile();
  const context = useServiceContext();
  const navigation = useNavigation();
  const { clearErrors, control, formState, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(createPartSchema(t, formats).extend({ currency: z.string() })),
    defaultValues: {
      name: part?.name ?? '',
      code: part?.code ?? '',
      barcode: part?.barcode ?? initialBarcode ?? '',
      unitPrice: formats.formatInput(part?.unitPrice ?? null),
      currency: part?.unitPrice ? part.currency : profile.currency,
      qty: '',
      minQty: formats.formatInput(part?.minQty ?? null),
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  /** Rethrows any error but a duplicate. */
  async function offerExistingPart(error: unknown) {
    if (!(error instanceof DuplicatePartError)) throw error;
    const message = describeError(error, t);
    setError(error.field, { message });
    const shouldOpen = await showConfirm({
      title: t('parts.duplicate.title'),
      message,
      icon: 'cube',
      confirmLabel: t('parts.duplicate.open'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (shouldOpen) navigation.navigate('Part', { partId: error.existingPart.id });
  }

  const submitForm = handleSubmit(async ({ qty, ...details }) => {
    if (part) await changePartDetails(context, part.id, details);
    const partId = part?.id ?? (await createPart(context, details, qty));
    allowLeaving();
    onSaved(partId);
  });
  const savePart = useAction(() => submitForm().catch(offerExistingPart));

  const applyScannedBarcode = useAction(async (barcode: string) => {
    setValue('barcode', barcode, { shouldDirty: true });
    clearErrors('barcode');
    await assertBarcodeIsUnique(context.database, barcode, part?.id).catch(offerExistingPart);
  });

  return { control, savePart, applyScannedBarcode };
}
