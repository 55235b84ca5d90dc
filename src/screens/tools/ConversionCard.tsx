import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { NumberField } from '@/components/fields/NumberField';
import { parseNumberInput } from '@/domain/decimalInput';
import { convertToCelsius } from '@/domain/units';
import { useFormats } from '@/stores/profileStore';

import { CONVERSION_UNITS, type ConversionUnit, type QuantityName } from './conversions';
import { useToolsState, useToolsStore } from './toolsStore';

const ABSOLUTE_ZERO_C = convertToCelsius(0, 'K');

/** One field for each unit. Typing in any of them fills in the others. */
export function ConversionCard({ quantityName }: { quantityName: QuantityName }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const entry = useToolsState((state) => state.conversions[quantityName]);
  const units = CONVERSION_UNITS[quantityName];
  const title = t(`tools.quantities.${quantityName}`);

  const value = parseNumberInput(entry.text);
  const metricValue =
    value === null
      ? undefined
      : units.find(({ symbol }) => symbol === entry.symbol)?.toMetric(value);

  function findError(): string | undefined {
    if (metricValue === undefined)
      return /[^-−+.,\s]/.test(entry.text) ? t('common.validation.number') : undefined;
    const isTooCold = quantityName === 'temperature' && metricValue < ABSOLUTE_ZERO_C - 1e-9;
    return isTooCold ? t('tools.belowAbsoluteZero') : undefined;
  }
  const error = findError();

  function formatConvertedValue({ fromMetric, maximumFractionDigits }: ConversionUnit): string {
    if (metricValue === undefined || error) return '';
    return formats.formatInput(Number(fromMetric(metricValue).toFixed(maximumFractionDigits)));
  }

  function changeText(symbol: string, text: string) {
    store.setState(({ conversions }) => ({
      conversions: { ...conversions, [quantityName]: { symbol, text } },
    }));
  }

  return (
    <Card title={title}>
      <Columns minimumWidth={quantityName === 'temperature' ? 140 : 115}>
        {units.map((unit) => (
          <NumberField
            key={unit.symbol}
            label={unit.symbol}
            aria-label={`${title}, ${unit.symbol}`}
            isSigned={quantityName === 'temperature' && unit.symbol !== 'K'}
            selectTextOnFocus
            returnKeyType="done"
            value={unit.symbol === entry.symbol ? entry.text : formatConvertedValue(unit)}
            error={unit.symbol === entry.symbol ? error : undefined}
            onChangeText={(text) => changeText(unit.symbol, text)}
          />
        ))}
      </Columns>
    </Card>
  );
}
