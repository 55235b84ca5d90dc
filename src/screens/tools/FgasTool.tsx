import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MeasureField } from '@/components/fields/MeasureField';
import { SwitchField } from '@/components/fields/SwitchField';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/SectionTitle';
import { ServiceBanList } from '@/components/ServiceBanList';
import { listServiceBans } from '@/domain/serviceBans';
import { MAXIMUM_CHARGE_KG, MAXIMUM_GWP } from '@/domain/system';
import { useToday } from '@/hooks/useToday';
import { useFormats } from '@/stores/profileStore';

import { FgasResult } from './FgasResult';
import { RefrigerantCard } from './RefrigerantCard';
import { useToolsState, useToolsStore } from './toolsStore';

function isOutOfRange(value: number | null, maximum: number): boolean {
  return value !== null && (value < 0 || value > maximum);
}

export function FgasTool() {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const inputs = useToolsState((state) => state.fgas);
  const listedCode = useToolsState((state) => state.refrigerantCode);

  const isChargeInvalid = isOutOfRange(inputs.chargeKg, MAXIMUM_CHARGE_KG);
  const isGwpInvalid = isOutOfRange(inputs.customGwp, MAXIMUM_GWP);
  const gas = {
    refrigerantCode: inputs.isUnlisted ? '' : listedCode,
    customGwp: isGwpInvalid ? null : inputs.customGwp,
  };
  const hasBans = listServiceBans({ ...gas, date: useToday() }).length > 0;
  const gwpMeasure = {
    symbol: '',
    toMetric: (gwp: number) => gwp,
    formatInput: formats.formatInput,
  };
  const describeRange = (maximum: string) => t('common.validation.range', { minimum: 0, maximum });

  function updateInputs(changes: Partial<typeof inputs>) {
    store.setState({ fgas: { ...inputs, ...changes } });
  }

  return (
    <>
      <RefrigerantCard allowsUnlisted />
      <Card>
        <Columns minimumWidth={110}>
          {inputs.isUnlisted && (
            <MeasureField
              label={t('tools.gwp')}
              measure={gwpMeasure}
              metricValue={inputs.customGwp}
              onChange={(customGwp) => updateInputs({ customGwp })}
              error={isGwpInvalid ? describeRange(formats.formatInput(MAXIMUM_GWP)) : undefined}
            />
          )}
          <MeasureField
            label={t('fgas.charge')}
            measure={formats.mass}
            returnKeyType="done"
            metricValue={inputs.chargeKg}
            onChange={(chargeKg) => updateInputs({ chargeKg })}
            error={
              isChargeInvalid ? describeRange(formats.mass.format(MAXIMUM_CHARGE_KG)) : undefined
            }
          />
        </Columns>
        <FgasResult
          input={{ ...inputs, ...gas, chargeKg: isChargeInvalid ? null : inputs.chargeKg }}
        />
      </Card>
      <ListCard>
        <SwitchField
          label={t('tools.fgas.leakDetection')}
          value={inputs.hasLeakDetection}
          onChange={(hasLeakDetection) => updateInputs({ hasLeakDetection })}
        />
        <SwitchField
          label={t('tools.fgas.hermetic')}
          hint={t('tools.fgas.hermeticHint')}
          value={inputs.isHermeticallySealed}
          onChange={(isHermeticallySealed) => updateInputs({ isHermeticallySealed })}
        />
        {inputs.isHermeticallySealed && (
          <SwitchField
            label={t('tools.fgas.residential')}
            value={inputs.isResidential}
            onChange={(isResidential) => updateInputs({ isResidential })}
          />
        )}
      </ListCard>
      {hasBans && <SectionTitle title={t('tools.fgas.bans')} />}
      <ServiceBanList {...gas} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('tools.fgas.scope')}
      </AppText>
    </>
  );
}
