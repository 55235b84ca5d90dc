const DECIMAL_PATTERN = /^([-+−]?)(\d*)(?:[.,](\d*))?$/;

/**
 * Parses typed text into a canonical decimal string, or `null` if it is not one number.
 * A comma and a point are both decimal separators; grouping separators are not accepted.
 */
export function parseDecimalInput(text: string): string | null {
  const match = DECIMAL_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, sign = '', integerDigits = '', fractionDigits = ''] = match;
  if (integerDigits === '' && fractionDigits === '') return null;

  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  const fractionPart = fractionDigits.replace(/0+$/, '');
  const magnitude = fractionPart ? `${integerPart}.${fractionPart}` : integerPart;
  const isNegative = (sign === '-' || sign === '−') && magnitude !== '0';
  return isNegative ? `-${magnitude}` : magnitude;
}

/** `parseDecimalInput` for measurements, which are floats. Money and stock stay strings. */
export function parseNumberInput(text: string): number | null {
  const decimal = parseDecimalInput(text);
  return decimal === null ? null : Number(decimal);
}

export function toggleInputSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `−${text.replace(/^\+/, '')}`;
}
