/** A cell's value under each of two conventions, such as the two decimal separators. */
export type Readings<Convention extends string> = Record<Convention, string | null>;

function listValues<Convention extends string>(readings: Readings<Convention>): string[] {
  return [...new Set(Object.values<string | null>(readings))].filter((value) => value !== null);
}

export function isAmbiguous<Convention extends string>(readings: Readings<Convention>): boolean {
  return listValues(readings).length > 1;
}

/** The one convention under which every readable cell has a value, or `null` if there is no such one. */
export function inferConvention<Convention extends string>(
  conventions: readonly Convention[],
  cells: Readings<Convention>[],
): Convention | null {
  const readableCells = cells.filter((readings) => listValues(readings).length > 0);
  const [convention = null, ...others] = conventions.filter((candidate) =>
    readableCells.every((readings) => readings[candidate] !== null),
  );
  return others.length === 0 ? convention : null;
}

/** The cell's only value, or else its value under `convention`. Never a guess. */
export function selectReading<Convention extends string>(
  readings: Readings<Convention>,
  convention: Convention | null,
): string | null {
  if (!isAmbiguous(readings)) return listValues(readings)[0] ?? null;
  return convention && readings[convention];
}
