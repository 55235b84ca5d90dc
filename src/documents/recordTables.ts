/** The rows of the CSV exports that the importer reads back. */
import Big from 'big.js';

import type { Customer } from '@/domain/customer';
import type { Part } from '@/domain/part';
import { CUSTOMER_COLUMNS, PART_COLUMNS, SYSTEM_COLUMNS } from '@/domain/spreadsheets/columns';
import type { System } from '@/domain/system';
import type { Translate } from '@/i18n';

import type { CsvCell } from './csv';

/** A fourth decimal keeps `1.250` from reading as a thousand and more. */
function toDecimalCell(value: string | number | null): CsvCell {
  if (value === null) return null;
  return {
    decimal: Big(value)
      .toFixed()
      .replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0'),
  };
}

function listCustomerCells(customer: Customer): CsvCell[] {
  return CUSTOMER_COLUMNS.map((column) =>
    column === 'customerName' ? customer.name : customer[column],
  );
}

export function buildCustomerTable(customers: Customer[], t: Translate): CsvCell[][] {
  return [
    CUSTOMER_COLUMNS.map((column) => t(`spreadsheets.columns.${column}`)),
    ...customers.map(listCustomerCells),
  ];
}

/** Each system follows its customer's fields. The charge is in kilograms, exactly as stored. */
export function buildSystemTable(
  sites: { customer: Customer; systems: System[] }[],
  t: Translate,
): CsvCell[][] {
  function getSystemCell(system: System, column: (typeof SYSTEM_COLUMNS)[number]): CsvCell {
    const value = column === 'charge' ? system.chargeKg : system[column];
    if (typeof value === 'boolean') return value ? t('spreadsheets.yes') : t('spreadsheets.no');
    return typeof value === 'number' ? toDecimalCell(value) : value;
  }

  const header = [...CUSTOMER_COLUMNS, ...SYSTEM_COLUMNS].map(
    (column) => t(`spreadsheets.columns.${column}`) + (column === 'charge' ? ' (kg)' : ''),
  );
  const rows = sites.flatMap(({ customer, systems }) =>
    systems.map((system) => [
      ...listCustomerCells(customer),
      ...SYSTEM_COLUMNS.map((column) => getSystemCell(system, column)),
    ]),
  );
  return [header, ...rows];
}

export function buildPartTable(parts: Part[], t: Translate): CsvCell[][] {
  const rows = parts.map(({ code, name, barcode, unitPrice, currency, qty, minQty }) => [
    code,
    name,
    barcode,
    toDecimalCell(unitPrice),
    currency,
    toDecimalCell(qty),
    toDecimalCell(minQty),
  ]);
  return [PART_COLUMNS.map((column) => t(`spreadsheets.columns.${column}`)), ...rows];
}
