import { useState } from 'react';
import { type Control, Controller, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Divider } from '@/components/Divider';
import { FormNumberField } from '@/components/fields/FormNumberField';
import { FormTextField } from '@/components/fields/FormTextField';
import { PickerField } from '@/components/fields/PickerField';
import { SwitchField } from '@/components/fields/SwitchField';
import { LeakCheckSummary } from '@/components/LeakCheckSummary';
import { RefrigerantPicker } from '@/components/RefrigerantPicker';
import { findRefrigerant, normalizeRefrigerantCode } from '@/domain/refrigerants/catalog';
import { SYSTEM_FLAGS, type SystemFields } from '@/domain/system';
import type { createSystemSchema, SystemInput } from '@/i18n/customerSchemas';
import { useFormats } from '@/stores/profileStore';

/** Valid values, so that an error in one of these fields does not hide the summary. */
const VALID_TEXT_FIELDS = { label: '-', brand: '', model: '', serial: '' };

interface RefrigerantFieldsCardProps {
  control: Control<SystemInput, unknown, SystemFields>;
  schema: ReturnType<typeof createSystemSchema>;
}

export function RefrigerantFieldsCard({ control, schema }: RefrigerantFieldsCardProps) {
  const { t } = useTranslation();
  const { mass } = useFormats();
  const { field: codeField } = useController({ control, name: 'refrigerantCode' });
  const { field: gwpField } = useController({ control, name: 'customGwp' });
  const code = codeField.value;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isUnlisted, setIsUnlisted] = useState(code !== '' && !findRefrigerant(code));
  const listedCode = isUnlisted ? normalizeRefrigerantCode(code) : null;

  const input = useWatch({ control });
  const { data: fields } = schema.safeParse({ ...input, ...VALID_TEXT_FIELDS });

  function selectRefrigerant(newCode: string) {
    setIsPickerOpen(false);
    setIsUnlisted(false);
    codeField.onChange(newCode);
    gwpField.onChange('');
  }

  function selectUnlisted() {
    setIsPickerOpen(false);
    setIsUnlisted(true);
    if (!isUnlisted) codeField.onChange('');
  }

  return (
    <Card title={t('systems.refrigerantAndCharge')}>
      <Columns>
        <PickerField
          label={t('systems.fields.refrigerant')}
          valueText={isUnlisted ? t('systems.unlisted.value') : code || null}
          onPress={() => setIsPickerOpen(true)}
          onClear={() => selectRefrigerant('')}
        />
        <FormNumberField
          control={control}
          name="charge"
          label={t('systems.fields.charge')}
          unit={mass.symbol}
          returnKeyType="done"
        />
      </Columns>
      {isUnlisted && (
        <Columns>
          <FormTextField
            control={control}
            name="refrigerantCode"
            label={t('systems.unlisted.name')}
            hint={listedCode ? t('systems.unlisted.isListed', { code: listedCode }) : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {!listedCode && (
            <FormNumberField
              control={control}
              name="customGwp"
              label={t('systems.unlisted.gwp')}
              hint={t('systems.unlisted.gwpHint')}
              returnKeyType="done"
            />
          )}
        </Columns>
      )}
      {SYSTEM_FLAGS.map((flag) => (
        <Controller
          key={flag}
          control={control}
          name={flag}
          render={({ field }) => (
            <SwitchField
              label={t(`systems.fields.${flag}`)}
              hint={t(`systems.flagHints.${flag}`)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      {fields && fields.refrigerantCode !== '' && (
        <>
          <Divider />
          <LeakCheckSummary input={fields} />
        </>
      )}
      {isPickerOpen && (
        <RefrigerantPicker
          selectedCode={isUnlisted ? null : code || null}
          onSelect={selectRefrigerant}
          onSelectUnlisted={selectUnlisted}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
