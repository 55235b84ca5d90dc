/** Steps and ticks at round numbers, for the slider's scales and the chart's axes. */

const TOLERANCE = 1e-6;

/** The least of 1, 2 or 5 times a power of ten that is not below `minimumStep`. */
export function findRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const factor = [1, 2, 5].find((value) => value >= minimumStep / magnitude - TOLERANCE) ?? 10;
  return factor * magnitude;
}

/** The nearest multiple of `step` strictly above `value`, or below it if `direction` is −1. */
export function findNextMultiple(value: number, step: number, direction: 1 | -1): number {
  return direction * (Math.floor((direction * value) / step + TOLERANCE) + 1) * step;
}

/** The multiples of `step` from `minimum` to `maximum`, inclusive. */
export function listMultiples(minimum: number, maximum: number, step: number): number[] {
  const firstIndex = Math.ceil(minimum / step - TOLERANCE);
  const length = Math.floor(maximum / step + TOLERANCE) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}
