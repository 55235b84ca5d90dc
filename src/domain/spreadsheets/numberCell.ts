import Big from 'big.js';

import { parseDecimalInput } from '../decimalInput';

export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+−]?(\d*|[1-9]\d{0,2}([,' ]\d{3})+)(\.\d*)?$/,
  ',': /^[-+−]?(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d*)?$/,
};
const GROUPING_PATTERNS: Record<DecimalSeparator, RegExp> = { '.': /[,' ]/g, ',': /[.' ]/g };
const AMOUNT_PATTERN =
  /^([\p{L}€$£¥]{0,3}) ?([-+−]?[\d.,' ]*\d[.,]?)(?:[-–]+)? ?([\p{L}€$£¥]*)\.?$/u;
const EXPONENT_PATTERN = /^-?\d+([.,]\d+)?e[-+]?\d{1,2}$/i;

export interface NumberCell {
  /** The value under each decimal separator; `null` where the text is no number under it. */
  readings: Record<DecimalSeparator, string | null>;
  /** A currency or unit written before or after the number. */
  unit: string;
}

/** Reads text such as `1.000,99 €`, `$1,000.99`, `12,-`, `1.5E+02` or `450 g`. */
export function parseNumberCell(text: string): NumberCell {
  const plainText = text.normalize('NFKC').replace(/\s+/g, ' ').replace(/’/g, "'");
  if (EXPONENT_PATTERN.test(plainText)) {
    const decimal = Big(plainText.replace(',', '.')).toFixed();
    return { readings: { '.': decimal, ',': decimal }, unit: '' };
  }
  const [, prefix = '', digits = '', suffix = ''] = AMOUNT_PATTERN.exec(plainText) ?? [];
  function readDecimal(separator: DecimalSeparator) {
    if (!NUMBER_PATTERNS[separator].test(digits)) return null;
    return parseDecimalInput(digits.replace(GROUPING_PATTERNS[separator], ''));
  }
  return { readings: { '.': readDecimal('.'), ',': readDecimal(',') }, unit: prefix + suffix };
}
