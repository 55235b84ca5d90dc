import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MeasureField } from '@/components/fields/MeasureField';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SaturationResult } from '@/components/SaturationResult';
import { deriveReadings } from '@/domain/jobReadings';
import { findRefrigerant } from '@/domain/refrigerants/catalog';
import { calculateAtmosphericPressureBar } from '@/domain/units';
import { createReadingMeasures, type ReadingName } from '@/i18n/readingFormats';
import { useFormats } from '@/stores/profileStore';

import type { StepProps } from './stepProps';

const SIDES = [
  { kind: 'superheat', color: 'info', pressure: 'lpBar', line: 'suctionTempC' },
  { kind: 'subcooling', color: 'danger', pressure: 'hpBar', line: 'liquidTempC' },
] as const;
const UNSIGNED_READINGS: ReadingName[] = ['hpBar', 'currentA'];
const FIELD_MINIMUM_WIDTH = 150;

export function ReadingsStep({ details, draft, onChange }: StepProps) {
  const { lastVisit, system } = details;
  const { refrigerantCode } = system;
  const { t } = useTranslation();
  const formats = useFormats();
  // The altitude setting applies until a pressure is typed; after that the stored value does.
  const hasPressure = draft.readings.lpBar !== null || draft.readings.hpBar !== null;
  const atmosphericBar = hasPressure
    ? draft.readings.atmosphericBar
    : formats.atmosphericPressureBar;
  const readings = { ...draft.readings, atmosphericBar };
  const measures = createReadingMeasures(formats, readings);
  const hasSaturationData = findRefrigerant(refrigerantCode) != null;

  function describeLastValue(name: ReadingName) {
    const lastValue = lastVisit?.readings[name] ?? null;
    if (!lastVisit || lastValue === null) return undefined;
    const value = createReadingMeasures(formats, lastVisit.readings)[name].format(lastValue);
    return t('jobs.lastValue', { value });
  }

  function renderField(name: ReadingName) {
    const value = readings[name];
    const vacuum = name === 'lpBar' && value !== null ? formats.formatVacuum(value) : null;
    return (
      <MeasureField
        label={t(`jobs.readings.${name}`)}
        hint={vacuum ?? describeLastValue(name)}
        measure={measures[name]}
        isSigned={!UNSIGNED_READINGS.includes(name)}
        metricValue={value}
        onChange={(newValue) =>
          onChange({ readings: deriveReadings({ ...readings, [name]: newValue }, refrigerantCode) })
        }
      />
    );
  }

  return (
    <>
      {!hasSaturationData && <Notice message={t('jobs.noSaturationData')} />}
      {atmosphericBar !== calculateAtmosphericPressureBar(0) && (
        <Notice
          icon="triangle"
          message={t('jobs.altitudeNotice', { pressure: formats.formatNumber(atmosphericBar, 3) })}
        />
      )}
      {SIDES.map(({ kind, color, pressure, line }) => {
        const gaugePressureBar = readings[pressure];
        return (
          <Card key={kind}>
            <Row gap="sm">
              <Icon name="ellipse" size={12} color={color} />
              <AppText variant="cardTitle" role="heading">
                {t(`jobs.sides.${pressure}`)}
              </AppText>
            </Row>
            <Columns minimumWidth={FIELD_MINIMUM_WIDTH}>
              {renderField(pressure)}
              {renderField(line)}
            </Columns>
            {hasSaturationData && (
              <SaturationResult
                kind={kind}
                refrigerantCode={refrigerantCode}
                absolutePressureBar={
                  gaugePressureBar === null ? null : gaugePressureBar + atmosphericBar
                }
                lineTemperatureC={readings[line]}
                lastVisitK={lastVisit?.readings[`${kind}K`]}
              />
            )}
          </Card>
        );
      })}
      <Card title={t('jobs.airAndCurrent')}>
        <Columns minimumWidth={FIELD_MINIMUM_WIDTH}>
          {renderField('ambientC')}
          {renderField('currentA')}
        </Columns>
        <Columns minimumWidth={FIELD_MINIMUM_WIDTH}>
          {renderField('supplyC')}
          {renderField('returnC')}
        </Columns>
      </Card>
    </>
  );
}
