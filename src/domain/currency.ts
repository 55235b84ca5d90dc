// The ISO 4217 table is bundled because Hermes cannot list currencies.
import { code as findCurrency, codes as listCodes } from 'currency-codes';

const COMMON_CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF'];

/** ISO 4217 codes whose code or English name holds `query`, the likeliest first. */
export function searchCurrencies(query: string, selectedCode: string): string[] {
  const term = query.trim().toUpperCase();
  return [...new Set([selectedCode, ...COMMON_CURRENCIES, ...listCodes()])].filter(
    (code) => code.includes(term) || findCurrency(code)?.currency.toUpperCase().includes(term),
  );
}

export function isCurrencyCode(currency: string): boolean {
  return findCurrency(currency)?.code === currency;
}

/** The number of decimals of an amount: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getMinorUnitDigits(currency: string): number {
  const record = findCurrency(currency);
  if (!record) throw new RangeError(`currency=${currency} is not an ISO 4217 code`);
  return record.digits;
}
