import {
  calculateSaturationPressureBar,
  calculateSaturationTemperatureC,
  findSaturationTable,
} from '@/domain/saturation';
import type { Formats } from '@/i18n/formats';
import type { Measure } from '@/i18n/measureFormats';

import { findNextMultiple, findRoundStep } from '../roundSteps';
import type { SliderScale } from '../toolsStore';

/** The ruler is linear in dew temperature. */
export const DP_PER_KELVIN = 17;

/** A step of pressure moves the temperature by at least this much. */
const MINIMUM_STEP_K = 0.2;

/** One of the ruler's two scales. Values are in the user's unit. */
export interface ScaleModel {
  measure: Measure;
  /** The value at `offset`, in dp from the bottom of the table. */
  getValue(offset: number): number;
  /** Stops at the ends of the table. */
  getOffset(value: number): number;
  getStep(offset: number): number;
}

export interface SliderModel extends Record<SliderScale, ScaleModel> {
  refrigerantCode: string;
  length: number;
  getGaugePressureBar(offset: number): number;
  /** A pressure outside the table gives the nearer end. */
  getPressureOffset(gaugePressureBar: number): number;
}

export function createSliderModel(refrigerantCode: string, formats: Formats): SliderModel {
  const table = findSaturationTable(refrigerantCode);
  if (!table) throw new RangeError(`refrigerantCode=${refrigerantCode} has no saturation table`);
  const { minimumTemperatureC, maximumTemperatureC } = table;
  const { atmosphericPressureBar, temperature } = formats;
  const pressure = formats.createGaugePressureMeasure(atmosphericPressureBar);
  const length = (maximumTemperatureC - minimumTemperatureC) * DP_PER_KELVIN;

  const clampOffset = (offset: number) => Math.min(Math.max(offset, 0), length);
  const getTemperatureC = (offset: number) =>
    minimumTemperatureC + clampOffset(offset) / DP_PER_KELVIN;
  const getTemperatureOffset = (temperatureC: number) =>
    clampOffset((temperatureC - minimumTemperatureC) * DP_PER_KELVIN);

  function getGaugePressureBar(offset: number): number {
    const temperatureC = getTemperatureC(offset);
    const absolutePressureBar = calculateSaturationPressureBar({
      refrigerantCode,
      temperatureC,
      phase: 'dew',
    });
    return (absolutePressureBar ?? NaN) - atmosphericPressureBar;
  }

  function getPressureOffset(gaugePressureBar: number): number {
    const absolutePressureBar = gaugePressureBar + atmosphericPressureBar;
    const temperatureC = calculateSaturationTemperatureC({
      refrigerantCode,
      absolutePressureBar,
      phase: 'dew',
    });
    if (temperatureC !== null) return getTemperatureOffset(temperatureC);
    return gaugePressureBar < getGaugePressureBar(0) ? 0 : length;
  }

  const getPressure = (offset: number) => pressure.fromMetric(getGaugePressureBar(offset));

  function getPressureStep(offset: number): number {
    const startOffset = Math.min(offset, length - DP_PER_KELVIN);
    const pressurePerKelvin = getPressure(startOffset + DP_PER_KELVIN) - getPressure(startOffset);
    return findRoundStep(
      Math.max(pressurePerKelvin * MINIMUM_STEP_K, 10 ** -pressure.fractionDigits),
    );
  }

  return {
    refrigerantCode,
    length,
    getGaugePressureBar,
    getPressureOffset,
    pressure: {
      measure: pressure,
      getValue: getPressure,
      getOffset: (value) => getPressureOffset(pressure.toMetric(value)),
      getStep: getPressureStep,
    },
    temperature: {
      measure: temperature,
      getValue: (offset) => temperature.fromMetric(getTemperatureC(offset)),
      getOffset: (value) => getTemperatureOffset(temperature.toMetric(value)),
      getStep: () => (temperature.symbol === '°F' ? 1 : 0.5),
    },
  };
}

/** The offset of the round value on `scale` that is nearest to `offset`. The ends are detents too. */
export function findNearestDetent(model: SliderModel, scale: SliderScale, offset: number): number {
  if (offset <= 0 || offset >= model.length) return offset <= 0 ? 0 : model.length;
  const { getValue, getOffset, getStep } = model[scale];
  const step = getStep(offset);
  return getOffset(Math.round(getValue(offset) / step) * step);
}

/** The offset of the next round value on `scale`, above or below `offset`. */
export function findNextDetent(
  model: SliderModel,
  scale: SliderScale,
  offset: number,
  direction: 1 | -1,
): number {
  const { getValue, getOffset, getStep } = model[scale];
  return getOffset(findNextMultiple(getValue(offset), getStep(offset), direction));
}
