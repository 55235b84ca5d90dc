/** The rules for the typed fields of the customer file. The editors and the importer share them. */
import { z } from 'zod';

import { ATTACHMENT_CATEGORIES } from '@/domain/attachment';
import type { CustomerFields } from '@/domain/customer';
import { parseNumberInput } from '@/domain/decimalInput';
import { normalizeRefrigerantCode } from '@/domain/refrigerants/catalog';
import { MAXIMUM_CHARGE_KG, MAXIMUM_GWP, type SystemFields } from '@/domain/system';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';

import {
  createEmailSchema,
  createOptionalDecimalSchema,
  createRequiredTextSchema,
  createTextSchema,
} from './fieldSchemas';
import type { Formats } from './formats';
import type { Translate } from './index';

/** A system as typed. `charge` is in the unit of `formats.mass`. */
export interface SystemInput extends Omit<SystemFields, 'customGwp' | 'chargeKg'> {
  customGwp: string;
  charge: string;
}

export function createCustomerSchema(t: Translate) {
  return z.object({
    name: createRequiredTextSchema(t),
    businessType: createTextSchema(t),
    address: createTextSchema(t),
    phone: createTextSchema(t),
    email: createEmailSchema(t),
    openingHours: createTextSchema(t),
    accessNotes: createTextSchema(t, MAXIMUM_NOTE_LENGTH),
    contactName: createTextSchema(t),
    contactPhone: createTextSchema(t),
  }) satisfies z.ZodType<CustomerFields>;
}

export function createAttachmentSchema(t: Translate) {
  return z.object({ title: createRequiredTextSchema(t), category: z.enum(ATTACHMENT_CATEGORIES) });
}

export function formatSystemInput(system: SystemFields, formats: Formats): SystemInput {
  return {
    label: system.label,
    brand: system.brand,
    model: system.model,
    serial: system.serial,
    refrigerantCode: system.refrigerantCode,
    customGwp: formats.formatInput(system.customGwp),
    charge: formats.mass.formatInput(system.chargeKg),
    hasLeakDetection: system.hasLeakDetection,
    isHermeticallySealed: system.isHermeticallySealed,
    isResidential: system.isResidential,
    warrantyUntil: system.warrantyUntil,
  };
}

/**
 * Gives `SystemFields` for a `SystemInput`. A charge that still reads as `storedChargeKg` gives
 * exactly that value, because the text is rounded and converting it back would change it.
 */
export function createSystemSchema(
  t: Translate,
  formats: Formats,
  storedChargeKg: number | null = null,
) {
  const { mass } = formats;
  const storedCharge = parseNumberInput(mass.formatInput(storedChargeKg));

  function convertCharge(decimal: string | null) {
    if (decimal === null) return null;
    if (Number(decimal) === storedCharge) return storedChargeKg;
    return mass.toMetric(Number(decimal));
  }

  return z
    .object({
      label: createRequiredTextSchema(t),
      brand: createTextSchema(t),
      model: createTextSchema(t),
      serial: createTextSchema(t),
      refrigerantCode: createTextSchema(t),
      customGwp: createOptionalDecimalSchema(t, formats, { minimum: 0, maximum: MAXIMUM_GWP }),
      charge: createOptionalDecimalSchema(t, formats, {
        minimum: 0,
        maximum: mass.fromMetric(MAXIMUM_CHARGE_KG),
      }),
      hasLeakDetection: z.boolean(),
      isHermeticallySealed: z.boolean(),
      isResidential: z.boolean(),
      warrantyUntil: z.iso.date().nullable(),
    })
    .refine(({ refrigerantCode, customGwp }) => refrigerantCode !== '' || customGwp === null, {
      path: ['refrigerantCode'],
      error: t('common.validation.required'),
    })
    .transform(({ refrigerantCode, customGwp, charge, ...fields }): SystemFields => {
      const listedCode = normalizeRefrigerantCode(refrigerantCode);
      return {
        ...fields,
        refrigerantCode: listedCode ?? refrigerantCode,
        customGwp: listedCode === null && customGwp !== null ? Number(customGwp) : null,
        chargeKg: convertCharge(charge),
      };
    });
}
