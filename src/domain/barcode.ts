export const MAXIMUM_BARCODE_LENGTH = 500;

/** UPC-A, EAN-13 and ITF-14 write one trade item number with different zero padding. */
const TRADE_ITEM_NUMBER_PATTERN = /^\d{12,14}$/;
const TRADE_ITEM_NUMBER_LENGTH = 14;
const EAN_8_PATTERN = /^\d{8}$/;

/**
 * The key under which equal codes match. iOS drops the leading zero of an EAN-13 and Android keeps
 * it, and users type the digit groups as printed. Any other payload is compared exactly.
 */
export function normalizeBarcode(text: string): string {
  const payload = text.replace(/\p{Cc}/gu, '').trim();
  const digits = payload.replace(/\s/g, '');
  if (TRADE_ITEM_NUMBER_PATTERN.test(digits)) return digits.padStart(TRADE_ITEM_NUMBER_LENGTH, '0');
  return EAN_8_PATTERN.test(digits) ? digits : payload;
}
