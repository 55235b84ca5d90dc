/** The rules of a quote's number fields. Each schema takes the typed text. */
import { z } from 'zod';

import { getMinorUnitDigits } from '@/domain/currency';
import { MAXIMUM_UNIT_PRICE } from '@/domain/part';

import { createOptionalDecimalSchema, type NumberRange } from './fieldSchemas';
import type { Translate } from './index';
import type { NumberFormats } from './numberFormats';
import { createOptionalQtySchema, createPartSchema } from './partSchemas';

const MINIMUM_QTY = 0.001;
const WORKER_RANGE = { minimum: 1, maximum: 99 };
const TAX_RANGE = { minimum: 0, maximum: 100 };
const TAX_FRACTION_DIGITS = 3;

/** An empty price gives `null`, and an empty fee or tax rate gives 0. */
export function createQuoteSchemas(t: Translate, formats: NumberFormats, currency: string) {
  const requiredSchema = z.string(t('common.validation.required'));

  function createFixedPointSchema(range: NumberRange, digits: number) {
    return createOptionalDecimalSchema(t, formats, range).refine(
      (decimal) => (decimal?.split('.')[1] ?? '').length <= digits,
      digits === 0 ? t('quotes.wholeNumber') : t('parts.validation.fractionDigits', { digits }),
    );
  }

  const feeRange = { minimum: 0, maximum: MAXIMUM_UNIT_PRICE };
  return {
    qty: createOptionalQtySchema(t, formats, MINIMUM_QTY).pipe(requiredSchema),
    workers: createFixedPointSchema(WORKER_RANGE, 0).pipe(requiredSchema).transform(Number),
    unitPrice: createPartSchema(t, formats).shape.unitPrice,
    calloutFee: createFixedPointSchema(feeRange, getMinorUnitDigits(currency)).transform(
      (fee) => fee ?? '0',
    ),
    taxPct: createFixedPointSchema(TAX_RANGE, TAX_FRACTION_DIGITS).transform((rate) => rate ?? '0'),
  };
}

export type QuoteSchemas = ReturnType<typeof createQuoteSchemas>;
