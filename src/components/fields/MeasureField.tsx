import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseNumberInput } from '@/domain/decimalInput';
import type { Measure } from '@/i18n/measureFormats';

import { NumberField, type NumberFieldProps } from './NumberField';

interface MeasureFieldProps extends Omit<
  NumberFieldProps,
  'value' | 'onChangeText' | 'onChange' | 'unit'
> {
  measure: Pick<Measure, 'symbol' | 'toMetric' | 'formatInput'>;
  /** In the stored unit; `null` while the field is empty or not a number. */
  metricValue: number | null;
  /** The parent must store the value synchronously, or the typed text is replaced. */
  onChange(metricValue: number | null): void;
}

/** A number field in the user's unit, for screens that react to each key. */
export function MeasureField({
  measure,
  metricValue,
  onChange,
  error,
  ...fieldProps
}: MeasureFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<{
    text: string;
    metricValue: number | null;
    symbol: string;
  }>();
  // The text stays as typed ("4," or "2.60") until the value or the unit changes from outside.
  const isTypedTextCurrent = typed?.metricValue === metricValue && typed.symbol === measure.symbol;
  const text = isTypedTextCurrent ? typed.text : measure.formatInput(metricValue);
  const isMalformed = metricValue === null && /[^-−+.,\s]/.test(text);

  function changeText(newText: string) {
    const value = parseNumberInput(newText);
    const newMetricValue = value === null ? null : measure.toMetric(value);
    setTyped({ text: newText, metricValue: newMetricValue, symbol: measure.symbol });
    onChange(newMetricValue);
  }

  return (
    <NumberField
      {...fieldProps}
      value={text}
      onChangeText={changeText}
      unit={measure.symbol}
      error={isMalformed ? t('common.validation.number') : error}
    />
  );
}
