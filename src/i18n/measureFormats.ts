import * as units from '@/domain/units';

import type { NumberFormats } from './numberFormats';

/** One physical quantity in the user's unit. Every `metricValue` is in the stored unit. */
export interface Measure {
  symbol: string;
  fractionDigits: number;
  fromMetric(metricValue: number): number;
  toMetric(value: number): number;
  /** The number alone. */
  formatValue(metricValue: number): string;
  /** The number and the symbol. */
  format(metricValue: number): string;
  /** The text of a number field. */
  formatInput(metricValue: number | null): string;
}

export interface MeasureFormats {
  /** At the altitude in the settings. */
  atmosphericPressureBar: number;
  /** Metric values are absolute bar. */
  pressure: Measure;
  /** Metric values are gauge bar, read under `atmosphericPressureBar`, as a job stores them. */
  createGaugePressureMeasure(atmosphericPressureBar: number): Measure;
  /** "10.0 inHg" for a negative gauge pressure if the user reads psig, else `null`. */
  formatVacuum(gaugePressureBar: number): string | null;
  temperature: Measure;
  temperatureDifference: Measure;
  mass: Measure;
  altitude: Measure;
}

const PRESSURE_FRACTION_DIGITS = { bar: 2, psi: 1, kPa: 0, MPa: 3 } as const;
export const TEMPERATURE_SYMBOLS = { C: '°C', F: '°F', K: 'K' } as const;

function getPressureSymbol(unit: units.PressureUnit, reference: units.PressureReference): string {
  if (unit === 'psi') return reference === 'gauge' ? 'psig' : 'psia';
  return `${unit}\u00a0${reference === 'gauge' ? 'g' : 'abs'}`;
}

type MeasureDefinition = Pick<Measure, 'symbol' | 'fractionDigits' | 'fromMetric' | 'toMetric'>;

export function createMeasureFormats(
  settings: units.UnitSettings,
  numbers: NumberFormats,
): MeasureFormats {
  const { pressureUnit, pressureReference, temperatureUnit, massUnit } = settings;
  const atmosphericPressureBar = units.calculateAtmosphericPressureBar(settings.altitudeM);

  function createMeasure(
    definition: MeasureDefinition,
    formatDigits = numbers.formatNumber,
  ): Measure {
    const { symbol, fractionDigits, fromMetric } = definition;
    const formatValue = (metricValue: number) =>
      formatDigits(fromMetric(metricValue), fractionDigits);
    return {
      ...definition,
      formatValue,
      format: (metricValue) => `${formatValue(metricValue)}\u00a0${symbol}`,
      formatInput: (metricValue) =>
        metricValue === null
          ? ''
          : numbers.formatInput(Number(fromMetric(metricValue).toFixed(fractionDigits))),
    };
  }

  function createPressureMeasure(atmosphericBar: number, metricOffsetBar: number) {
    return createMeasure({
      symbol: getPressureSymbol(pressureUnit, pressureReference),
      fractionDigits: PRESSURE_FRACTION_DIGITS[pressureUnit],
      fromMetric: (bar) =>
        units.convertFromAbsoluteBar(bar + metricOffsetBar, settings, atmosphericBar),
      toMetric: (value) =>
        units.convertToAbsoluteBar(value, settings, atmosphericBar) - metricOffsetBar,
    });
  }

  const metresPerAltitudeUnit = pressureUnit === 'psi' ? units.METRES_PER_FOOT : 1;
  return {
    atmosphericPressureBar,
    pressure: createPressureMeasure(atmosphericPressureBar, 0),
    createGaugePressureMeasure: (atmosphericBar) =>
      createPressureMeasure(atmosphericBar, atmosphericBar),
    formatVacuum(gaugePressureBar) {
      const vacuumInHg = -gaugePressureBar * units.INCHES_OF_MERCURY_PER_BAR;
      const isShown = pressureUnit === 'psi' && pressureReference === 'gauge' && vacuumInHg >= 0.05;
      return isShown ? `${numbers.formatNumber(vacuumInHg, 1)}\u00a0inHg` : null;
    },
    temperature: createMeasure({
      symbol: TEMPERATURE_SYMBOLS[temperatureUnit],
      fractionDigits: 1,
      fromMetric: (celsius) => units.convertFromCelsius(celsius, temperatureUnit),
      toMetric: (value) => units.convertToCelsius(value, temperatureUnit),
    }),
    temperatureDifference: createMeasure({
      symbol: temperatureUnit === 'F' ? '°F' : 'K',
      fractionDigits: 1,
      fromMetric: (kelvin) => units.convertDifferenceFromKelvin(kelvin, temperatureUnit),
      toMetric: (value) => units.convertDifferenceToKelvin(value, temperatureUnit),
    }),
    mass: createMeasure(
      {
        symbol: massUnit,
        fractionDigits: 3,
        fromMetric: (kilograms) => units.convertFromKilograms(kilograms, massUnit),
        toMetric: (value) => units.convertToKilograms(value, massUnit),
      },
      numbers.formatQuantity,
    ),
    altitude: createMeasure({
      symbol: pressureUnit === 'psi' ? 'ft' : 'm',
      fractionDigits: 0,
      fromMetric: (metres) => metres / metresPerAltitudeUnit,
      toMetric: (value) => value * metresPerAltitudeUnit,
    }),
  };
}
