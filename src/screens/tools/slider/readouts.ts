import { findRefrigerant, isBlend } from '@/domain/refrigerants/catalog';
import { calculateSaturationTemperatureC } from '@/domain/saturation';
import type { Translate } from '@/i18n';
import type { Formats } from '@/i18n/formats';

/** A pure fluid has one `saturation` temperature in place of `dew` and `bubble`. */
export type ReadoutName = 'pressure' | 'dew' | 'bubble' | 'saturation';

export interface Readout {
  name: ReadoutName;
  label: string;
  /** `null` if out of range. */
  value: string | null;
  unit: string;
  caption: string;
  /** The value with its unit, or "Out of range". */
  valueText: string;
}

export function listReadouts(
  refrigerantCode: string,
  gaugePressureBar: number,
  t: Translate,
  formats: Formats,
): Readout[] {
  const refrigerant = findRefrigerant(refrigerantCode);
  const absolutePressureBar = gaugePressureBar + formats.atmosphericPressureBar;
  const vacuum = formats.formatVacuum(gaugePressureBar);
  const temperatureNames =
    refrigerant && isBlend(refrigerant) ? (['dew', 'bubble'] as const) : (['saturation'] as const);

  const temperatureReadouts = temperatureNames.map((name) => {
    const phase = name === 'bubble' ? 'bubble' : 'dew';
    const temperatureC = calculateSaturationTemperatureC({
      refrigerantCode,
      absolutePressureBar,
      phase,
    });
    const common = {
      name,
      label: t(`tools.slider.labels.${name}`),
      unit: formats.temperature.symbol,
    };
    if (temperatureC === null) {
      const outOfRange = t('tools.result.outOfRange');
      return { ...common, value: null, caption: outOfRange, valueText: outOfRange };
    }
    return {
      ...common,
      value: formats.temperature.formatValue(temperatureC),
      caption: t(`tools.slider.captions.${name}`),
      valueText: formats.temperature.format(temperatureC),
    };
  });

  return [
    {
      name: 'pressure',
      label: t('tools.quantities.pressure'),
      value: formats.pressure.formatValue(absolutePressureBar),
      unit: formats.pressure.symbol,
      caption: vacuum === null ? t('tools.slider.tapToType') : t('tools.vacuum', { vacuum }),
      valueText: formats.pressure.format(absolutePressureBar),
    },
    ...temperatureReadouts,
  ];
}
