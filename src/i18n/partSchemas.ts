/** The rules of a part's typed fields. The editor and the spreadsheet importer share them. */
import { z } from 'zod';

import { MAXIMUM_BARCODE_LENGTH } from '@/domain/barcode';
import {
  MAXIMUM_STOCK_QTY,
  MAXIMUM_UNIT_PRICE,
  QTY_FRACTION_DIGITS,
  UNIT_PRICE_FRACTION_DIGITS,
} from '@/domain/part';

import { createAmountSchema, createRequiredTextSchema, createTextSchema } from './fieldSchemas';
import type { Translate } from './index';
import type { NumberFormats } from './numberFormats';

/** Gives a decimal string, or `null` for an empty field. */
export function createUnitPriceSchema(t: Translate, formats: NumberFormats) {
  const limits = { minimum: 0, maximum: MAXIMUM_UNIT_PRICE, digits: UNIT_PRICE_FRACTION_DIGITS };
  return createAmountSchema(t, formats, limits);
}

/** Gives a decimal string, or `null` for an empty field. */
export function createOptionalQtySchema(t: Translate, formats: NumberFormats, minimum = 0) {
  const limits = { minimum, maximum: MAXIMUM_STOCK_QTY, digits: QTY_FRACTION_DIGITS };
  return createAmountSchema(t, formats, limits);
}

/** An empty barcode or price gives `null`, and an empty quantity gives 0. */
export function createPartSchema(t: Translate, formats: NumberFormats) {
  const qtySchema = createOptionalQtySchema(t, formats).transform((qty) => qty ?? '0');
  return z.object({
    name: createRequiredTextSchema(t),
    code: createTextSchema(t),
    barcode: createTextSchema(t, MAXIMUM_BARCODE_LENGTH).transform((barcode) => barcode || null),
    unitPrice: createUnitPriceSchema(t, formats),
    qty: qtySchema,
    minQty: qtySchema,
  });
}
