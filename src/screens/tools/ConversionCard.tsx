import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MeasureField } from '@/components/fields/MeasureField';
import { Notice } from '@/components/Notice';
import { convertFromCelsius } from '@/domain/units';
import { useFormats } from '@/stores/profileStore';

import { CONVERSION_UNITS, type ConversionUnit, type QuantityName } from './conversions';
import { useToolsState, useToolsStore } from './toolsStore';

/** One field for each unit. Typing in any of them fills in the others. */
export function ConversionCard({ quantityName }: { quantityName: QuantityName }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const metricValue = useToolsState((state) => state.conversions[quantityName]);
  const title = t(`tools.quantities.${quantityName}`);
  const isTemperature = quantityName === 'temperature';
  const isBelowAbsoluteZero = isTemperature && convertFromCelsius(metricValue ?? 0, 'K') < -1e-9;

  function createMeasure({ fromMetric, toMetric, maximumFractionDigits }: ConversionUnit) {
    const formatInput = (value: number | null) =>
      value === null
        ? ''
        : formats.formatInput(Number(fromMetric(value).toFixed(maximumFractionDigits)));
    // The symbol is the field's label, so it is not repeated inside it.
    return { symbol: '', toMetric, formatInput };
  }

  function changeValue(value: number | null) {
    store.setState(({ conversions }) => ({
      conversions: { ...conversions, [quantityName]: value },
    }));
  }

  return (
    <Card title={title}>
      <Columns minimumWidth={isTemperature ? 140 : 115}>
        {CONVERSION_UNITS[quantityName].map((unit) => (
          <MeasureField
            key={unit.symbol}
            label={unit.symbol}
            aria-label={`${title}, ${unit.symbol}`}
            measure={createMeasure(unit)}
            isSigned={isTemperature && unit.symbol !== 'K'}
            selectTextOnFocus
            returnKeyType="done"
            metricValue={metricValue}
            onChange={changeValue}
          />
        ))}
      </Columns>
      {isBelowAbsoluteZero && <Notice tone="danger" message={t('tools.belowAbsoluteZero')} />}
    </Card>
  );
}
