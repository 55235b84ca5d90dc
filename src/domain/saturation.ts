import storedTables from './refrigerants/data/saturationTables.json';

export type SaturationPhase = 'dew' | 'bubble';

/** Absolute pressures in bar, 1 K apart, from `minimumTemperatureC` to `maximumTemperatureC`. */
export interface SaturationTable {
  minimumTemperatureC: number;
  maximumTemperatureC: number;
  dew: readonly number[];
  bubble: readonly number[];
}

/** Keeps a table's end value in range after a round trip through other units. */
const RANGE_TOLERANCE = 1e-9;

let tablesByCode: Map<string, SaturationTable> | undefined;

/** Metro inlines the import here, so the tables are evaluated on the first lookup. */
export function findSaturationTable(refrigerantCode: string): SaturationTable | null {
  tablesByCode ??= new Map(
    storedTables.map(({ code, minimumTemperatureC, dewBar, bubbleBar }) => [
      code,
      {
        minimumTemperatureC,
        maximumTemperatureC: minimumTemperatureC + dewBar.length - 1,
        dew: dewBar,
        bubble: bubbleBar ?? dewBar,
      },
    ]),
  );
  return tablesByCode.get(refrigerantCode) ?? null;
}

/** `null` if the pressure is outside the table or the refrigerant is not listed. */
export function calculateSaturationTemperatureC({
  refrigerantCode,
  absolutePressureBar,
  phase,
}: {
  refrigerantCode: string;
  absolutePressureBar: number;
  phase: SaturationPhase;
}): number | null {
  const table = findSaturationTable(refrigerantCode);
  if (!table) return null;
  const pressures = table[phase];

  let lowIndex = 0;
  let highIndex = pressures.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((pressures[middleIndex] as number) <= absolutePressureBar) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }

  const lowPressure = pressures[lowIndex] as number;
  const highPressure = pressures[highIndex] as number;
  const fraction = (absolutePressureBar - lowPressure) / (highPressure - lowPressure);
  const isInRange = fraction >= -RANGE_TOLERANCE && fraction <= 1 + RANGE_TOLERANCE;
  return isInRange ? table.minimumTemperatureC + lowIndex + fraction : null;
}

/** Absolute pressure; `null` if the temperature is outside the table or the refrigerant is not listed. */
export function calculateSaturationPressureBar({
  refrigerantCode,
  temperatureC,
  phase,
}: {
  refrigerantCode: string;
  temperatureC: number;
  phase: SaturationPhase;
}): number | null {
  const table = findSaturationTable(refrigerantCode);
  if (!table) return null;
  const pressures = table[phase];

  const position = temperatureC - table.minimumTemperatureC;
  const lastIndex = pressures.length - 1;
  const isInRange = position >= -RANGE_TOLERANCE && position <= lastIndex + RANGE_TOLERANCE;
  if (!isInRange) return null;

  const lowIndex = Math.min(Math.max(Math.floor(position), 0), lastIndex - 1);
  const lowPressure = pressures[lowIndex] as number;
  const highPressure = pressures[lowIndex + 1] as number;
  return lowPressure + (position - lowIndex) * (highPressure - lowPressure);
}
