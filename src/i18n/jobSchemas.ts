import { z } from 'zod';

import { REFRIGERANT_ORIGINS } from '@/domain/job';
import { MAXIMUM_CHARGE_KG } from '@/domain/system';

import { createDecimalSchema, createRequiredTextSchema, createTextSchema } from './fieldSchemas';
import type { Formats } from './formats';
import type { Translate } from './index';

const MINIMUM_QUANTITY = 0.001;
/** Enough for a quantity in pounds to read back as typed. */
const KILOGRAM_FRACTION_DIGITS = 6;

/** Takes the quantity in the user's unit, and gives the fields of a `RefrigerantMovement`. */
export function createMovementSchema(t: Translate, formats: Formats) {
  const { mass } = formats;
  return z
    .object({
      direction: z.enum(['added', 'recovered']),
      refrigerantCode: createRequiredTextSchema(t),
      quantity: createDecimalSchema(t, formats, {
        minimum: MINIMUM_QUANTITY,
        maximum: Math.floor(mass.fromMetric(MAXIMUM_CHARGE_KG)),
      }),
      origin: z.enum(REFRIGERANT_ORIGINS),
      facility: createTextSchema(t),
      cylinderNumber: createTextSchema(t),
    })
    .refine(
      ({ direction, origin, facility }) =>
        direction === 'recovered' || origin !== 'reclaimed' || facility !== '',
      { path: ['facility'], message: t('common.validation.required') },
    )
    .transform(({ quantity, origin, facility, ...fields }) => ({
      ...fields,
      quantityKg: String(Number(mass.toMetric(Number(quantity)).toFixed(KILOGRAM_FRACTION_DIGITS))),
      origin: fields.direction === 'added' ? origin : null,
      facility: fields.direction === 'added' && origin !== 'virgin' ? facility : '',
    }));
}

/** Blank items are dropped. */
export function createTemplateSchema(t: Translate) {
  return z
    .object({
      name: createRequiredTextSchema(t),
      items: z.array(z.object({ text: createTextSchema(t) })),
    })
    .transform(({ name, items }) => ({
      name,
      items: items.map(({ text }) => text).filter((text) => text !== ''),
    }))
    .refine(({ items }) => items.length > 0, {
      path: ['items', 0, 'text'],
      message: t('jobs.templates.itemRequired'),
    });
}

export function createSignerSchema(t: Translate) {
  return z.object({ signerName: createRequiredTextSchema(t) });
}
