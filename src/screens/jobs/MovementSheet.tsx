import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Columns } from '@/components/Columns';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { FormNumberField } from '@/components/fields/FormNumberField';
import { FormTextField } from '@/components/fields/FormTextField';
import { PickerField } from '@/components/fields/PickerField';
import { Notice } from '@/components/Notice';
import { RefrigerantPicker } from '@/components/RefrigerantPicker';
import { ServiceBanList } from '@/components/ServiceBanList';
import { Sheet } from '@/components/Sheet';
import type { Session } from '@/database/connection';
import {
  deleteRefrigerantMovement,
  saveRefrigerantMovement,
} from '@/database/refrigerantMovements';
import { REFRIGERANT_ORIGINS, type RefrigerantMovement } from '@/domain/job';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { describeError } from '@/i18n/errors';
import { createMovementSchema } from '@/i18n/jobSchemas';
import { showConfirm } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';

const DIRECTIONS = ['added', 'recovered'] as const;

interface MovementSheetProps {
  jobId: string;
  system: System;
  /** Omit to record a new movement. */
  movement?: RefrigerantMovement;
  onClose(): void;
}

export function MovementSheet({ jobId, system, movement, onClose }: MovementSheetProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { database } = useServiceContext();
  const [overlay, setOverlay] = useState<'picker' | 'dialog' | null>(null);
  const [writeError, setWriteError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMovementSchema(t, formats)),
    defaultValues: {
      direction: movement?.direction ?? 'added',
      refrigerantCode: movement?.refrigerantCode ?? system.refrigerantCode,
      quantity: formats.mass.formatInput(movement ? Number(movement.quantityKg) : null),
      origin: movement?.origin ?? 'virgin',
      facility: movement?.facility ?? '',
      cylinderNumber: movement?.cylinderNumber ?? '',
    },
  });
  const { isDirty, errors } = formState;
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: refrigerantCode } = useController({ control, name: 'refrigerantCode' });
  const { field: origin } = useController({ control, name: 'origin' });
  const isAdded = direction.value === 'added';

  // The sheet covers dialogs, so it shows a failure itself and hides while it asks a question.
  const write = useAction((work: (session: Session) => Promise<void>) =>
    database.runTransaction(work).then(onClose, setWriteError),
  );
  const save = handleSubmit((fields) =>
    write.run((session) =>
      saveRefrigerantMovement(session, jobId, { ...fields, id: movement?.id }),
    ),
  );

  async function dismissSheet() {
    if (!isDirty) return onClose();
    setOverlay('dialog');
    const shouldDiscard = await showConfirm({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (shouldDiscard) onClose();
    else setOverlay(null);
  }

  if (overlay === 'dialog') return null;
  return (
    <Sheet title={t('jobs.refrigerant.record')} onClose={() => void dismissSheet()}>
      <ChipGroup
        label={t('jobs.refrigerant.title')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`jobs.direction.${value}`) }))}
        value={direction.value}
        onChange={direction.onChange}
      />
      <Columns minimumWidth={130}>
        <FormNumberField
          control={control}
          name="quantity"
          label={t('jobs.refrigerant.quantity')}
          unit={formats.mass.symbol}
        />
        <PickerField
          label={t('jobs.refrigerant.title')}
          valueText={refrigerantCode.value || null}
          error={errors.refrigerantCode?.message}
          onPress={() => setOverlay('picker')}
        />
      </Columns>
      {isAdded && (
        <>
          <ServiceBanList
            refrigerantCode={refrigerantCode.value}
            customGwp={refrigerantCode.value === system.refrigerantCode ? system.customGwp : null}
          />
          <ChoiceField
            label={t('jobs.refrigerant.origin')}
            options={REFRIGERANT_ORIGINS.map((value) => ({
              value,
              label: t(`jobs.origin.${value}`),
            }))}
            value={origin.value}
            onChange={origin.onChange}
          />
        </>
      )}
      {isAdded && origin.value !== 'virgin' && (
        <FormTextField
          control={control}
          name="facility"
          label={t('jobs.refrigerant.facility')}
          hint={t('jobs.refrigerant.facilityHint')}
        />
      )}
      <FormTextField
        control={control}
        name="cylinderNumber"
        label={t('jobs.refrigerant.cylinderNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {writeError !== null && <Notice tone="danger" message={describeError(writeError, t)} />}
      <Button label={t('common.save')} onPress={() => void save()} />
      {movement && (
        <Button
          label={t('common.remove')}
          variant="dangerSecondary"
          onPress={() =>
            write.run((session) => deleteRefrigerantMovement(session, jobId, movement.id))
          }
        />
      )}
      {/* A child of this sheet, because iOS presents a modal only from the topmost one. */}
      {overlay === 'picker' && (
        <RefrigerantPicker
          selectedCode={refrigerantCode.value}
          onSelect={(code) => {
            refrigerantCode.onChange(code);
            setOverlay(null);
          }}
          onClose={() => setOverlay(null)}
        />
      )}
    </Sheet>
  );
}
