import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateField } from '@/components/fields/DateField';
import { FormTextField } from '@/components/fields/FormTextField';
import { Screen } from '@/components/Screen';
import { usePhotoPicker } from '@/components/usePhotoPicker';
import type { SystemEditorData } from '@/database/customerOverview';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createSystemSchema, formatSystemInput } from '@/i18n/customerSchemas';
import type { StackRoutes } from '@/routes';
import { saveSystem } from '@/services/saveSystem';
import { useFormats } from '@/stores/profileStore';

import { NameplateField } from './NameplateField';
import { useRecoveredDraftStore } from './recoveredDraftStore';
import { RefrigerantFieldsCard } from './RefrigerantFieldsCard';

interface SystemFormProps extends SystemEditorData {
  title: string;
  editorParams: StackRoutes['SystemEditor'];
  onSaved(systemId: string): void;
}

export function SystemForm(props: SystemFormProps) {
  const { title, customerName, initialFields, storedNameplatePath, editorParams, onSaved } = props;
  const { t } = useTranslation();
  const context = useServiceContext();
  const formats = useFormats();
  const { pickPhotos } = usePhotoPicker();
  const [recoveredDraft] = useState(() => useRecoveredDraftStore.getState().draft);
  useEffect(() => useRecoveredDraftStore.setState({ draft: null }), []);

  const schema = useMemo(
    () => createSystemSchema(t, formats, initialFields.chargeKg),
    [t, formats, initialFields.chargeKg],
  );
  const { control, handleSubmit, formState, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: recoveredDraft?.input ?? formatSystemInput(initialFields, formats),
  });
  // A picked photo; `null` removes the stored nameplate and `undefined` keeps it.
  const [nameplateSourcePath, setNameplateSourcePath] = useState<string | null | undefined>(
    recoveredDraft?.nameplateSourcePath,
  );
  const allowLeaving = useDiscardGuard(
    formState.isDirty || nameplateSourcePath !== undefined || recoveredDraft !== null,
  );

  const pickNameplate = useAction(async () => {
    const [path] = await pickPhotos({
      selectionLimit: 1,
      target: { kind: 'systemDraft', editorParams, input: getValues() },
    });
    if (path) setNameplateSourcePath(path);
  });
  const save = useAction(
    handleSubmit(async (fields) => {
      const systemId = await saveSystem(context, { ...editorParams, fields, nameplateSourcePath });
      allowLeaving();
      onSaved(systemId);
    }),
  );

  const bindField = (name: 'label' | 'brand' | 'model' | 'serial') =>
    ({ control, name, label: t(`systems.fields.${name}`), autoComplete: 'off' }) as const;
  const codeProps = { autoCapitalize: 'characters', autoCorrect: false } as const;
  const submitLabel = t(editorParams.startsJob ? 'customers.saveAndContinue' : 'common.save');

  return (
    <Screen
      title={title}
      subtitle={customerName}
      footer={<Button label={submitLabel} isLoading={save.isRunning} onPress={save.run} />}
    >
      <Card>
        <FormTextField
          {...bindField('label')}
          placeholder={t('systems.labelExample')}
          autoFocus={initialFields.label === '' && !recoveredDraft}
        />
        <Columns>
          <FormTextField {...bindField('brand')} autoCapitalize="words" autoCorrect={false} />
          <FormTextField {...bindField('model')} {...codeProps} />
        </Columns>
        <FormTextField
          {...bindField('serial')}
          {...codeProps}
          autoFocus={editorParams.duplicatedSystemId !== undefined && !recoveredDraft}
        />
      </Card>
      <RefrigerantFieldsCard control={control} schema={schema} />
      <Card title={t('systems.nameplateAndWarranty')}>
        <NameplateField
          path={nameplateSourcePath === undefined ? storedNameplatePath : nameplateSourcePath}
          onPick={pickNameplate.run}
          onRemove={() => setNameplateSourcePath(null)}
        />
        <Controller
          control={control}
          name="warrantyUntil"
          render={({ field }) => (
            <DateField
              label={t('systems.fields.warrantyUntil')}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
