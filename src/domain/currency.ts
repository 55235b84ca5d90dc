import { code as findCurrency, codes as listCodes } from 'currency-codes';

/** Every ISO 4217 code, from a bundled table: Hermes cannot list them. */
export function listCurrencyCodes(): string[] {
  return listCodes();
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
