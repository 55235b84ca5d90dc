import type { JobReadings } from './job';
import { calculateSubcooling, calculateSuperheat } from './superheat';

export function createEmptyReadings(atmosphericBar: number): JobReadings {
  return {
    atmosphericBar,
    lpBar: null,
    hpBar: null,
    suctionTempC: null,
    liquidTempC: null,
    superheatK: null,
    subcoolingK: null,
    ambientC: null,
    supplyC: null,
    returnC: null,
    currentA: null,
  };
}

export function hasAnyReading(readings: JobReadings): boolean {
  return Object.entries(readings).some(
    ([name, value]) => name !== 'atmosphericBar' && value !== null,
  );
}

/** Recalculates `superheatK` and `subcoolingK`. Each is `null` if incomplete or out of range. */
export function deriveReadings(readings: JobReadings, refrigerantCode: string): JobReadings {
  function calculateDifferenceK(
    calculate: typeof calculateSuperheat,
    gaugePressureBar: number | null,
    lineTemperatureC: number | null,
  ) {
    if (gaugePressureBar === null || lineTemperatureC === null) return null;
    const absolutePressureBar = gaugePressureBar + readings.atmosphericBar;
    const result = calculate({ refrigerantCode, absolutePressureBar, lineTemperatureC });
    return result?.differenceK ?? null;
  }

  return {
    ...readings,
    superheatK: calculateDifferenceK(calculateSuperheat, readings.lpBar, readings.suctionTempC),
    subcoolingK: calculateDifferenceK(calculateSubcooling, readings.hpBar, readings.liquidTempC),
  };
}
