import { getMinorUnitDigits } from '@/domain/currency';

export interface NumberFormats {
  /** Exactly `fractionDigits` decimals, with grouping. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Up to `maximumFractionDigits` decimals, with grouping. For quantities and charges. */
  formatQuantity(value: number | string, maximumFractionDigits?: number): string;
  /** The text of a number field: no grouping, no rounding of a decimal string. */
  formatInput(value: number | string | null): string;
  /** Shows more decimals than the currency has only if `amount`, a unit price, has them. */
  formatMoney(amount: string, currency: string): string;
}

const MAXIMUM_UNIT_PRICE_DIGITS = 4;

export function createNumberFormats(locale: string): NumberFormats {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();

  function format(value: number, minimumDigits: number, maximumDigits: number, currency?: string) {
    const cacheKey = `${minimumDigits} ${maximumDigits} ${currency}`;
    let formatter = formatters.get(cacheKey);
    if (!formatter) {
      formatter = new Intl.NumberFormat(locale, {
        minimumFractionDigits: minimumDigits,
        maximumFractionDigits: maximumDigits,
        ...(currency && { style: 'currency', currency }),
      });
      formatters.set(cacheKey, formatter);
    }
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** maximumDigits;
    return formatter.format(roundsToZero ? 0 : value).replace('-', '−');
  }

  return {
    formatNumber: (value, fractionDigits = 0) => format(value, fractionDigits, fractionDigits),
    formatQuantity: (value, maximumFractionDigits = 3) =>
      format(Number(value), 0, maximumFractionDigits),
    formatInput(value) {
      const decimalSeparator = format(1.5, 1, 1).charAt(1);
      return String(value ?? '')
        .replace('.', decimalSeparator)
        .replace('-', '−');
    },
    formatMoney(amount, currency) {
      const digits = getMinorUnitDigits(currency);
      return format(Number(amount), digits, Math.max(digits, MAXIMUM_UNIT_PRICE_DIGITS), currency);
    },
  };
}
