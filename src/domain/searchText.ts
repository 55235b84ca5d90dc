const LIGATURE_EXPANSIONS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l' };
const NUMBER_WIDTH = 12;

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøł]/g, (letter) => LIGATURE_EXPANSIONS[letter] ?? letter);
}

function removePunctuation(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * The `search_text` column for a record with these fields. Spaces and punctuation are removed,
 * so a phone or serial number matches however it is written.
 */
export function buildSearchText(fields: readonly (string | null)[]): string {
  return fields.map((field) => removePunctuation(foldText(field ?? ''))).join(' ');
}

/** The substrings that `buildSearchText` output must all contain to match `query`. */
export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).map(removePunctuation).filter(Boolean);
}

/**
 * The `sort_key` column: SQLite has no locale collation. Case, accents and leading punctuation
 * are ignored, numbers sort by value, and ñ follows n, which suits all six languages.
 */
export function buildSortKey(text: string): string {
  return foldText(text.normalize('NFC').replace(/ñ/gi, 'n~'))
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}
