export const PRESSURE_UNITS = ['bar', 'psi', 'kPa', 'MPa'] as const;
export const TEMPERATURE_UNITS = ['C', 'F', 'K'] as const;
export const MASS_UNITS = ['kg', 'lb'] as const;

export type PressureUnit = (typeof PRESSURE_UNITS)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type MassUnit = (typeof MASS_UNITS)[number];
export type PressureReference = 'gauge' | 'absolute';

export interface UnitSettings {
  pressureUnit: PressureUnit;
  pressureReference: PressureReference;
  temperatureUnit: TemperatureUnit;
  massUnit: MassUnit;
  altitudeM: number;
}

export const UNIT_PRESETS = {
  metric: { pressureUnit: 'bar', temperatureUnit: 'C', massUnit: 'kg' },
  imperial: { pressureUnit: 'psi', temperatureUnit: 'F', massUnit: 'lb' },
} as const;

export const SEA_LEVEL_PRESSURE_BAR = 1.013;
export const METRES_PER_FOOT = 0.3048;
export const INCHES_OF_MERCURY_PER_BAR = 29.529983071;

const UNITS_PER_BAR: Record<PressureUnit, number> = {
  bar: 1,
  psi: 14.503773773,
  kPa: 100,
  MPa: 0.1,
};
const KILOGRAMS_PER_UNIT: Record<MassUnit, number> = { kg: 1, lb: 0.45359237 };
const DEGREES_PER_KELVIN: Record<TemperatureUnit, number> = { C: 1, F: 1.8, K: 1 };
const VALUE_AT_ZERO_CELSIUS: Record<TemperatureUnit, number> = { C: 0, F: 32, K: 273.15 };

/** The troposphere formula of the International Standard Atmosphere. */
export function calculateAtmosphericPressureBar(altitudeM: number): number {
  return SEA_LEVEL_PRESSURE_BAR * (1 - 2.25577e-5 * altitudeM) ** 5.25588;
}

export function convertFromBar(pressureBar: number, unit: PressureUnit): number {
  return pressureBar * UNITS_PER_BAR[unit];
}

export function convertToBar(pressure: number, unit: PressureUnit): number {
  return pressure / UNITS_PER_BAR[unit];
}

export function convertFromCelsius(temperatureC: number, unit: TemperatureUnit): number {
  return temperatureC * DEGREES_PER_KELVIN[unit] + VALUE_AT_ZERO_CELSIUS[unit];
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return (temperature - VALUE_AT_ZERO_CELSIUS[unit]) / DEGREES_PER_KELVIN[unit];
}

export function convertDifferenceFromKelvin(differenceK: number, unit: TemperatureUnit): number {
  return differenceK * DEGREES_PER_KELVIN[unit];
}

export function convertDifferenceToKelvin(difference: number, unit: TemperatureUnit): number {
  return difference / DEGREES_PER_KELVIN[unit];
}

export function convertFromKilograms(massKg: number, unit: MassUnit): number {
  return massKg / KILOGRAMS_PER_UNIT[unit];
}

export function convertToKilograms(mass: number, unit: MassUnit): number {
  return mass * KILOGRAMS_PER_UNIT[unit];
}

type PressureSettings = Pick<UnitSettings, 'pressureUnit' | 'pressureReference'>;

/** Converts an absolute pressure to the user's unit and reference. */
export function convertFromAbsoluteBar(
  absolutePressureBar: number,
  { pressureUnit, pressureReference }: PressureSettings,
  atmosphericPressureBar: number,
): number {
  const offsetBar = pressureReference === 'gauge' ? atmosphericPressureBar : 0;
  return convertFromBar(absolutePressureBar - offsetBar, pressureUnit);
}

/** Converts a pressure in the user's unit and reference to absolute bar. */
export function convertToAbsoluteBar(
  pressure: number,
  { pressureUnit, pressureReference }: PressureSettings,
  atmosphericPressureBar: number,
): number {
  const offsetBar = pressureReference === 'gauge' ? atmosphericPressureBar : 0;
  return convertToBar(pressure, pressureUnit) + offsetBar;
}
