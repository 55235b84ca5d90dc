import { findNextMultiple, findRoundStep, listMultiples } from '../roundSteps';
import type { ScaleModel, SliderModel } from './sliderModel';

export interface Tick {
  /** In dp from the bottom of the table. */
  offset: number;
  /** In the user's unit. */
  value: number;
  isMajor: boolean;
}

const LABEL_SPACING_DP = 50;
const MINIMUM_LABEL_SPACING_DP = 30;
const TEMPERATURE_LABEL_STEP = 5;

export function listTemperatureTicks({ temperature, length }: SliderModel): Tick[] {
  return listMultiples(temperature.getValue(0), temperature.getValue(length), 1).map((value) => ({
    offset: temperature.getOffset(value),
    value,
    isMajor: value % TEMPERATURE_LABEL_STEP === 0,
  }));
}

/** The next value to label above `value`. Steps widen as the pressure curve steepens. */
function findNextLabel(scale: ScaleModel, value: number, length: number) {
  const offset = scale.getOffset(value);
  const startOffset = Math.min(offset, length - LABEL_SPACING_DP);
  const span = scale.getValue(startOffset + LABEL_SPACING_DP) - scale.getValue(startOffset);
  const step = findRoundStep(Math.max(span, 10 ** -scale.measure.fractionDigits));
  const nextValue = findNextMultiple(value, step, 1);
  const isTooClose = offset > 0 && scale.getOffset(nextValue) - offset < MINIMUM_LABEL_SPACING_DP;
  return { step, value: isTooClose ? nextValue + step : nextValue };
}

export function listPressureTicks({ pressure, length }: SliderModel): Tick[] {
  const maximum = pressure.getValue(length);
  const ticks: Tick[] = [];
  let previousValue = pressure.getValue(0);
  while (previousValue < maximum) {
    const label = findNextLabel(pressure, previousValue, length);
    const minorStep = findRoundStep(label.step / 5);
    const values = listMultiples(
      previousValue + minorStep / 2,
      label.value - minorStep / 2,
      minorStep,
    );
    for (const value of [...values, label.value].filter((candidate) => candidate <= maximum)) {
      ticks.push({ offset: pressure.getOffset(value), value, isMajor: value === label.value });
    }
    previousValue = label.value;
  }
  return ticks;
}
