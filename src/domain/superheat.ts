import { calculateSaturationTemperatureC } from './saturation';

export interface LineReading {
  refrigerantCode: string;
  absolutePressureBar: number;
  lineTemperatureC: number;
}

export interface SaturationDifference {
  saturationTemperatureC: number;
  /** A negative value is not physically possible, so a reading is wrong. */
  differenceK: number;
}

/** Suction line minus dew temperature; `null` if the pressure is out of range. */
export function calculateSuperheat(reading: LineReading): SaturationDifference | null {
  const saturationTemperatureC = calculateSaturationTemperatureC({ ...reading, phase: 'dew' });
  if (saturationTemperatureC === null) return null;
  return { saturationTemperatureC, differenceK: reading.lineTemperatureC - saturationTemperatureC };
}

/** Bubble minus liquid line temperature; `null` if the pressure is out of range. */
export function calculateSubcooling(reading: LineReading): SaturationDifference | null {
  const saturationTemperatureC = calculateSaturationTemperatureC({ ...reading, phase: 'bubble' });
  if (saturationTemperatureC === null) return null;
  return { saturationTemperatureC, differenceK: saturationTemperatureC - reading.lineTemperatureC };
}
