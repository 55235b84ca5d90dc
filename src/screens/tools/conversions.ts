import * as units from '@/domain/units';
import { TEMPERATURE_SYMBOLS } from '@/i18n/measureFormats';

export const QUANTITY_NAMES = ['pressure', 'temperature', 'temperatureDifference', 'mass'] as const;

export type QuantityName = (typeof QUANTITY_NAMES)[number];

export interface ConversionUnit {
  symbol: string;
  maximumFractionDigits: number;
  fromMetric(metricValue: number): number;
  toMetric(value: number): number;
}

const OUNCES_PER_POUND = 16;

function defineLinearUnit(
  symbol: string,
  unitsPerMetricUnit: number,
  maximumFractionDigits: number,
): ConversionUnit {
  return {
    symbol,
    maximumFractionDigits,
    fromMetric: (metricValue) => metricValue * unitsPerMetricUnit,
    toMetric: (value) => value / unitsPerMetricUnit,
  };
}

export const CONVERSION_UNITS: Record<QuantityName, ConversionUnit[]> = {
  pressure: [
    defineLinearUnit('bar', 1, 4),
    defineLinearUnit('psi', units.convertFromBar(1, 'psi'), 3),
    defineLinearUnit('kPa', units.convertFromBar(1, 'kPa'), 2),
    defineLinearUnit('MPa', units.convertFromBar(1, 'MPa'), 5),
    defineLinearUnit('inHg', units.INCHES_OF_MERCURY_PER_BAR, 2),
    defineLinearUnit('mbar', 1000, 1),
  ],
  temperature: units.TEMPERATURE_UNITS.map((unit) => ({
    symbol: TEMPERATURE_SYMBOLS[unit],
    maximumFractionDigits: 2,
    fromMetric: (celsius) => units.convertFromCelsius(celsius, unit),
    toMetric: (value) => units.convertToCelsius(value, unit),
  })),
  temperatureDifference: [
    defineLinearUnit('K', 1, 2),
    defineLinearUnit('°F', units.convertDifferenceFromKelvin(1, 'F'), 2),
  ],
  mass: [
    defineLinearUnit('kg', 1, 3),
    defineLinearUnit('lb', units.convertFromKilograms(1, 'lb'), 3),
    defineLinearUnit('g', 1000, 1),
    defineLinearUnit('oz', units.convertFromKilograms(1, 'lb') * OUNCES_PER_POUND, 2),
  ],
};
