import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MeasureField } from '@/components/fields/MeasureField';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SaturationResult } from '@/components/SaturationResult';
import { useFormats } from '@/stores/profileStore';

import { AltitudeNote } from './AltitudeNote';
import { GaugePressureField } from './GaugePressureField';
import { RefrigerantCard } from './RefrigerantCard';
import { useToolsState, useToolsStore } from './toolsStore';

/** The superheat or the subcooling calculator. */
export function LineCalculator({ kind }: { kind: 'superheat' | 'subcooling' }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const refrigerantCode = useToolsState((state) => state.refrigerantCode);
  const inputs = useToolsState((state) => state[kind]);
  const { gaugePressureBar, lineTemperatureC } = inputs;

  function updateInputs(changes: Partial<typeof inputs>) {
    store.setState({ [kind]: { ...inputs, ...changes } });
  }

  return (
    <>
      <RefrigerantCard />
      <Card>
        <Row gap="sm">
          <Icon name="ellipse" size={12} color={kind === 'superheat' ? 'info' : 'danger'} />
          <AppText variant="cardTitle" role="heading">
            {t(`tools.${kind}.side`)}
          </AppText>
        </Row>
        <SaturationResult
          kind={kind}
          isLarge
          refrigerantCode={refrigerantCode}
          absolutePressureBar={
            gaugePressureBar === null ? null : gaugePressureBar + formats.atmosphericPressureBar
          }
          lineTemperatureC={lineTemperatureC}
        />
        <Columns minimumWidth={150}>
          <GaugePressureField
            label={t(`tools.${kind}.pressure`)}
            metricValue={gaugePressureBar}
            onChange={(value) => updateInputs({ gaugePressureBar: value })}
          />
          <MeasureField
            label={t(`tools.${kind}.line`)}
            measure={formats.temperature}
            isSigned
            returnKeyType="done"
            metricValue={lineTemperatureC}
            onChange={(value) => updateInputs({ lineTemperatureC: value })}
          />
        </Columns>
      </Card>
      <AltitudeNote />
      <Card title={t('tools.whereToMeasure')}>
        <AppText color="textSecondary">{t(`tools.${kind}.help`)}</AppText>
      </Card>
    </>
  );
}
