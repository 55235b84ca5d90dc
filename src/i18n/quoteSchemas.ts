/** The rules of a quote's number fields. Each schema takes the typed text. */
import { z } from 'zod';

import { getMinorUnitDigits } from '@/domain/currency';
import { MAXIMUM_UNIT_PRICE, MINIMUM_POSITIVE_QTY } from '@/domain/part';

import { createAmountSchema } from './fieldSchemas';
import type { Translate } from './index';
import type { NumberFormats } from './numberFormats';
import { createOptionalQtySchema, createUnitPriceSchema } from './partSchemas';

const WORKER_LIMITS = { minimum: 1, maximum: 99, digits: 0 };
const TAX_LIMITS = { minimum: 0, maximum: 100, digits: 3 };

/** An empty price gives `null`, and an empty fee or tax rate gives 0. */
export function createQuoteSchemas(t: Translate, formats: NumberFormats, currency: string) {
  const requiredSchema = z.string(t('common.validation.required'));
  const feeLimits = {
    minimum: 0,
    maximum: MAXIMUM_UNIT_PRICE,
    digits: getMinorUnitDigits(currency),
  };
  return {
    qty: createOptionalQtySchema(t, formats, MINIMUM_POSITIVE_QTY).pipe(requiredSchema),
    workers: createAmountSchema(t, formats, WORKER_LIMITS).pipe(requiredSchema).transform(Number),
    unitPrice: createUnitPriceSchema(t, formats),
    calloutFee: createAmountSchema(t, formats, feeLimits).transform((fee) => fee ?? '0'),
    taxPct: createAmountSchema(t, formats, TAX_LIMITS).transform((rate) => rate ?? '0'),
  };
}

export type QuoteSchemas = ReturnType<typeof createQuoteSchemas>;
