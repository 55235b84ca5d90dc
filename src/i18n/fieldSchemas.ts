/** zod schemas for typed text, with translated messages. Forms and importers share them. */
import { z } from 'zod';

import { parseDecimalInput } from '@/domain/decimalInput';
import { MAXIMUM_LINE_LENGTH } from '@/domain/textLimits';

import type { Translate } from './index';
import type { NumberFormats } from './numberFormats';

export interface NumberRange {
  minimum: number;
  maximum: number;
}

export function createTextSchema(t: Translate, maximum = MAXIMUM_LINE_LENGTH) {
  return z.string().trim().max(maximum, t('common.validation.tooLong', { maximum }));
}

export function createRequiredTextSchema(t: Translate, maximum = MAXIMUM_LINE_LENGTH) {
  return createTextSchema(t, maximum).min(1, t('common.validation.required'));
}

/** Accepts an empty field. */
export function createEmailSchema(t: Translate) {
  return createTextSchema(t).regex(/^(\S+@\S+\.\S+)?$/, t('common.validation.email'));
}

/** Gives a decimal string within the inclusive range, or `null` for an empty field. */
export function createOptionalDecimalSchema(
  t: Translate,
  formats: NumberFormats,
  range: NumberRange,
) {
  const rangeMessage = t('common.validation.range', {
    minimum: formats.formatQuantity(range.minimum),
    maximum: formats.formatQuantity(range.maximum),
  });
  return z
    .string()
    .trim()
    .refine(
      (text) => text === '' || parseDecimalInput(text) !== null,
      t('common.validation.number'),
    )
    .transform(parseDecimalInput)
    .refine(
      (decimal) =>
        decimal === null || (Number(decimal) >= range.minimum && Number(decimal) <= range.maximum),
      rangeMessage,
    );
}

/** Gives a decimal string within the inclusive range. */
export function createDecimalSchema(t: Translate, formats: NumberFormats, range: NumberRange) {
  return createOptionalDecimalSchema(t, formats, range).pipe(
    z.string(t('common.validation.required')),
  );
}

/** `createOptionalDecimalSchema` with at most `digits` decimals. */
export function createAmountSchema(
  t: Translate,
  formats: NumberFormats,
  { digits, ...range }: NumberRange & { digits: number },
) {
  return createOptionalDecimalSchema(t, formats, range).refine(
    (decimal) => (decimal?.split('.')[1] ?? '').length <= digits,
    digits === 0
      ? t('parts.validation.wholeNumber')
      : t('parts.validation.fractionDigits', { digits }),
  );
}
