import Big from 'big.js';

import type { CustomerFields } from '@/domain/customer';
import { KILOGRAMS_PER_MASS_WORD } from '@/domain/spreadsheets/vocabulary';
import type { SystemFields } from '@/domain/system';
import { createCustomerSchema, createSystemSchema } from '@/i18n/customerSchemas';
import { createFormats } from '@/i18n/formats';

import type { PlanContext } from './importPlan';
import type { ImportRow } from './importRow';

function joinTexts(texts: (string | undefined)[], separator: string): string | undefined {
  return texts.filter(Boolean).join(separator) || undefined;
}

export function readAddress(row: ImportRow): string | undefined {
  const town = joinTexts([row.readText('postcode'), row.readText('town')], ' ');
  return joinTexts([row.readText('address'), town], ', ');
}

/** A system without a name is named after its brand and model, serial number or refrigerant. */
export function readSystemLabel(row: ImportRow): string {
  const modelName = joinTexts([row.readText('brand'), row.readText('model')], ' ');
  return (
    row.readText('label') ??
    modelName ??
    row.readText('serial') ??
    row.readText('refrigerantCode') ??
    ''
  );
}

/** Returns functions that apply a row to a record's current fields. An empty cell erases nothing. */
export function createCustomerRowReaders({ t, profile }: PlanContext) {
  const customerSchema = createCustomerSchema(t);
  const kilogramFormats = createFormats(
    { ...profile, massUnit: 'kg' },
    { regionCode: null, uses24HourClock: null },
  );
  const systemSchema = createSystemSchema(t, kilogramFormats);

  /** The unit comes from the cell, the header or the settings, in that order. */
  function readChargeKg(row: ImportRow) {
    const charge = row.readNumber('charge');
    if (!charge) return undefined;
    const headerWords = row
      .getHeaderText('charge')
      .toLowerCase()
      .split(/[^a-zà-ü]+/);
    const headerUnit = headerWords.find((word) => KILOGRAMS_PER_MASS_WORD.has(word));
    const kilogramsPerUnit = KILOGRAMS_PER_MASS_WORD.get(
      charge.unit.toLowerCase() || headerUnit || profile.massUnit,
    );
    if (!kilogramsPerUnit)
      throw row.createError(
        'charge',
        t('spreadsheets.rowError.unknownUnit', { unit: charge.unit }),
      );
    return Big(charge.decimal).times(kilogramsPerUnit).toFixed();
  }

  function readCustomer(row: ImportRow, current: CustomerFields): CustomerFields {
    const input = {
      name: current.name || (row.readText('customerName') ?? ''),
      address: current.address || (readAddress(row) ?? ''),
      businessType: row.readText('businessType') ?? current.businessType,
      phone: row.readText('phone') ?? current.phone,
      email: row.readText('email') ?? current.email,
      openingHours: row.readText('openingHours') ?? current.openingHours,
      accessNotes: row.readText('accessNotes') ?? current.accessNotes,
      contactName: row.readText('contactName') ?? current.contactName,
      contactPhone: row.readText('contactPhone') ?? current.contactPhone,
    };
    return row.validate(customerSchema, input, 'customerName');
  }

  function readSystem(row: ImportRow, current: SystemFields): SystemFields {
    const input = {
      label: row.readText('label') ?? (current.label || readSystemLabel(row)),
      brand: row.readText('brand') ?? current.brand,
      model: row.readText('model') ?? current.model,
      serial: row.readText('serial') ?? current.serial,
      refrigerantCode: row.readText('refrigerantCode') ?? current.refrigerantCode,
      customGwp: row.readNumber('customGwp')?.decimal ?? String(current.customGwp ?? ''),
      charge: readChargeKg(row) ?? String(current.chargeKg ?? ''),
      hasLeakDetection: row.readBoolean('hasLeakDetection') ?? current.hasLeakDetection,
      isHermeticallySealed: row.readBoolean('isHermeticallySealed') ?? current.isHermeticallySealed,
      isResidential: row.readBoolean('isResidential') ?? current.isResidential,
      warrantyUntil: row.readDate('warrantyUntil') ?? current.warrantyUntil,
    };
    return row.validate(systemSchema, input, 'label');
  }

  return { readCustomer, readSystem };
}
