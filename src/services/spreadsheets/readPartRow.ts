import Big from 'big.js';

import { isCurrencyCode } from '@/domain/currency';
import { MAXIMUM_STOCK_QTY, type PartDetails, UNIT_PRICE_FRACTION_DIGITS } from '@/domain/part';
import { foldText } from '@/domain/searchText';
import { PIECE_WORDS } from '@/domain/spreadsheets/vocabulary';
import { createOptionalQtySchema, createPartSchema } from '@/i18n/partSchemas';

import type { PlanContext } from './importPlan';
import type { ImportRow } from './importRow';

const SYMBOL_CURRENCIES = new Map([
  ['€', 'EUR'],
  ['EURO', 'EUR'],
  ['£', 'GBP'],
  ['US$', 'USD'],
]);

function findCurrencyCode(text: string): string | null {
  const code = text.toUpperCase();
  return SYMBOL_CURRENCIES.get(code) ?? (isCurrencyCode(code) ? code : null);
}

/** Returns a function that applies a row to a part's stored details. An empty cell erases nothing. */
export function createPartRowReader({ t, formats, profile }: PlanContext) {
  // A job can take a quantity below zero, and the export writes it so.
  const schema = createPartSchema(t, formats).extend({
    qty: createOptionalQtySchema(t, formats, -MAXIMUM_STOCK_QTY),
  });
  const defaultSymbol = formats.formatMoney('0', profile.currency).toUpperCase();

  function readQuantity(row: ImportRow, column: 'qty' | 'minQty') {
    const quantity = row.readNumber(column);
    if (!quantity?.unit || PIECE_WORDS.includes(foldText(quantity.unit))) return quantity?.decimal;
    throw row.createError(column, t('spreadsheets.rowError.unknownUnit', { unit: quantity.unit }));
  }

  /** From the currency column, the price cell or the price's header, in that order. */
  function readCurrency(row: ImportRow, priceUnit: string) {
    const columnText = row.readText('currency');
    const headerUnit = row
      .getHeaderText('unitPrice')
      .match(/[€£$]|\b[A-Z]{3}\b/g)
      ?.find((word) => word.length === 1 || findCurrencyCode(word));
    const text = columnText || priceUnit || headerUnit;
    if (!text) return profile.currency;
    const headerCode = headerUnit?.length === 3 ? headerUnit : null;
    // Several currencies use `$` or `kr`, so a code in the header decides which one it is.
    const code = findCurrencyCode(text) ?? (columnText ? null : headerCode);
    if (code) return code;
    if (defaultSymbol.includes(text.toUpperCase())) return profile.currency;
    throw row.createError(
      columnText ? 'currency' : 'unitPrice',
      t('spreadsheets.rowError.unknownCurrency'),
    );
  }

  return function readPartRow(row: ImportRow, stored: PartDetails | null) {
    const price = row.readNumber('unitPrice');
    const input = {
      code: stored?.code || (row.readText('code') ?? ''),
      name: row.readText('partName') ?? stored?.name ?? '',
      barcode: row.readText('barcode') ?? stored?.barcode ?? '',
      // A price that a formula calculated has more decimals than the sheet shows.
      unitPrice: price
        ? Big(price.decimal).round(UNIT_PRICE_FRACTION_DIGITS).toFixed()
        : (stored?.unitPrice ?? ''),
      minQty: readQuantity(row, 'minQty') ?? stored?.minQty ?? '',
      qty: stored ? '' : (readQuantity(row, 'qty') ?? ''),
    };
    const { qty, ...details } = row.validate(schema, input, 'partName');
    const currency = stored && !price ? stored.currency : readCurrency(row, price?.unit ?? '');
    return { fields: { ...details, currency }, initialQty: qty ?? '0' };
  };
}
