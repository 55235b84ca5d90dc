import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { MeasureField } from '@/components/fields/MeasureField';
import { LabeledValue } from '@/components/LabeledValue';
import { Sheet } from '@/components/Sheet';
import { calculateSaturationPressureBar, findSaturationTable } from '@/domain/saturation';
import { useFormats } from '@/stores/profileStore';

import { GaugePressureField } from '../GaugePressureField';
import { useToolsStore } from '../toolsStore';
import { listReadouts, type ReadoutName } from './readouts';

interface ValueEntrySheetProps {
  name: ReadoutName;
  onClose(): void;
}

/** Takes a typed pressure or temperature, and shows the paired values while it is typed. */
export function ValueEntrySheet({ name, onClose }: ValueEntrySheetProps) {
  const { t } = useTranslation();
  const formats = useFormats();
  const store = useToolsStore();
  const [{ refrigerantCode, gaugePressureBar: initialPressureBar }] = useState(store.getState);
  const [metricValue, setMetricValue] = useState<number | null>(null);

  function calculateGaugePressureBar(): number | null {
    if (metricValue === null || name === 'pressure') return metricValue ?? initialPressureBar;
    const phase = name === 'bubble' ? 'bubble' : 'dew';
    const absolutePressureBar = calculateSaturationPressureBar({
      refrigerantCode,
      temperatureC: metricValue,
      phase,
    });
    return absolutePressureBar === null
      ? null
      : absolutePressureBar - formats.atmosphericPressureBar;
  }

  const gaugePressureBar = calculateGaugePressureBar();
  const readouts = listReadouts(
    refrigerantCode,
    gaugePressureBar ?? initialPressureBar,
    t,
    formats,
  );
  const editedReadout = readouts.find((readout) => readout.name === name);
  const table = findSaturationTable(refrigerantCode);
  const rangeError =
    gaugePressureBar === null && table
      ? t('common.validation.range', {
          minimum: formats.temperature.formatValue(table.minimumTemperatureC),
          maximum: formats.temperature.format(table.maximumTemperatureC),
        })
      : undefined;

  function submitValue() {
    if (gaugePressureBar === null) return;
    store.setState({
      gaugePressureBar,
      activeScale: name === 'pressure' ? 'pressure' : 'temperature',
      isDragging: false,
    });
    onClose();
  }

  const fieldProps = {
    label: editedReadout?.label ?? '',
    placeholder: editedReadout?.value ?? undefined,
    metricValue,
    onChange: setMetricValue,
    autoFocus: true,
    returnKeyType: 'done',
    onSubmitEditing: submitValue,
  } as const;

  return (
    <Sheet title={refrigerantCode} onClose={onClose}>
      {name === 'pressure' ? (
        <GaugePressureField {...fieldProps} />
      ) : (
        <MeasureField {...fieldProps} measure={formats.temperature} isSigned error={rangeError} />
      )}
      <Columns minimumWidth={110}>
        {readouts
          .filter((readout) => readout !== editedReadout)
          .map(({ label, valueText }) => (
            <LabeledValue
              key={label}
              label={label}
              value={rangeError ? t('tools.result.outOfRange') : valueText}
            />
          ))}
      </Columns>
      <Button label={t('common.done')} disabled={rangeError !== undefined} onPress={submitValue} />
    </Sheet>
  );
}
