import type { Session } from '@/database/connection';
import { assertCanAddCustomers, insertCustomers, updateCustomer } from '@/database/customers';
import { listAllCustomers, listAllSystems } from '@/database/exportRows';
import { insertSystems, updateSystem } from '@/database/systems';
import { type CustomerFields, EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { buildSearchText } from '@/domain/searchText';
import { ADDRESS_PART_COLUMNS, CUSTOMER_COLUMNS } from '@/domain/spreadsheets/columns';
import { EMPTY_SYSTEM_FIELDS, type System, type SystemFields } from '@/domain/system';

import { groupSystemsByCustomer } from './customerSystems';
import {
  addToGroup,
  getChangeStatus,
  type ImportPlan,
  type PlanContext,
  type PlannedChange,
  type PlannedRecord,
  processInBatches,
} from './importPlan';
import type { ImportRow } from './importRow';
import { createCustomerRowReaders, readAddress, readSystemLabel } from './readCustomerRow';

const SYSTEM_KEY_COLUMNS = [
  'label',
  'brand',
  'model',
  'serial',
  'refrigerantCode',
  'charge',
] as const;

interface StoredSystem {
  system: System;
  labelKey: string;
  serialKey: string;
}

interface PlannedCustomer extends PlannedRecord<CustomerFields> {
  /** The stored systems that no row has matched yet. */
  unmatchedSystems: StoredSystem[];
  systems: PlannedRecord<SystemFields>[];
}

function toKey(text = ''): string {
  return buildSearchText([text]) || text;
}

/** Matches by serial number, else by name. Several rows with one name match as many systems. */
function findMatchingSystem(row: ImportRow, systems: StoredSystem[]): System | null {
  const serial = toKey(row.readText('serial'));
  const label = toKey(readSystemLabel(row));
  const hasSerial = ({ serialKey }: StoredSystem) => serialKey === serial;
  const namesakes = systems.filter(({ labelKey }) => labelKey === label);
  const match =
    namesakes.find(hasSerial) ??
    (serial ? systems.find(hasSerial) : undefined) ??
    namesakes.find(({ serialKey }) => !serial || !serialKey);
  return match?.system ?? null;
}

/** A customer's details can be written once, above the rows of its other systems. */
function continuesCustomer(row: ImportRow, customerRow: ImportRow): boolean {
  // A name without an address can be another branch, which `findMatchingCustomer` decides.
  if (row.hasValue('customerName') && !row.hasValue('address')) return false;
  return [...CUSTOMER_COLUMNS, ...ADDRESS_PART_COLUMNS].every(
    (column) => !row.hasValue(column) || row.getText(column) === customerRow.getText(column),
  );
}

async function writeCustomers(session: Session, customers: PlannedCustomer[]): Promise<void> {
  const systems = customers.flatMap((customer) =>
    customer.systems.map((system) => ({ ...system, customerId: customer.id })),
  );
  await insertCustomers(
    session,
    customers.filter(({ stored }) => !stored).map(({ id, fields }) => ({ ...fields, id })),
  );
  await insertSystems(
    session,
    systems
      .filter(({ stored }) => !stored)
      .map(({ id, customerId, fields }) => ({ ...fields, id, customerId })),
  );
  for (const customer of customers) {
    if (getChangeStatus(customer) === 'updated')
      await updateCustomer(session, customer.id, customer.fields);
  }
  for (const system of systems) {
    if (getChangeStatus(system) === 'updated')
      await updateSystem(session, system.id, system.fields);
  }
}

/** The stored customers that `rows` name, with their systems, by the key of their name. */
async function loadCustomersByName(session: Session, rows: ImportRow[]) {
  const names = new Set(rows.map((row) => row.getText('customerName')));
  const nameKeys = new Set([...names].map((name) => toKey(name)));
  const customers = (await listAllCustomers(session)).filter(({ name }) =>
    nameKeys.has(toKey(name)),
  );
  const customerIds = customers.map(({ id }) => id);
  const storedSystems = await listAllSystems(session, customerIds);
  const customersByName = new Map<string, PlannedCustomer[]>();
  for (const { customer, systems } of groupSystemsByCustomer(customers, storedSystems)) {
    const { id, ...fields } = customer;
    const unmatchedSystems = systems.map((system) => ({
      system,
      labelKey: toKey(system.label),
      serialKey: toKey(system.serial),
    }));
    addToGroup(customersByName, toKey(fields.name), {
      id,
      fields,
      stored: fields,
      unmatchedSystems,
      systems: [],
    });
  }
  return customersByName;
}

/** One row is a customer with at most one system. A customer matches by name and address. */
export async function createCustomerImportPlan(
  session: Session,
  context: PlanContext,
  rows: ImportRow[],
): Promise<ImportPlan> {
  const { t, formats } = context;
  const { readCustomer, readSystem } = createCustomerRowReaders(context);
  const customersByName = await loadCustomersByName(session, rows);
  const plannedCustomers = new Set<PlannedCustomer>();
  let previousCustomerRow: ImportRow | null = null;

  function findMatchingCustomer(row: ImportRow): PlannedCustomer | undefined {
    const address = toKey(readAddress(row));
    const namesakes = customersByName.get(toKey(row.readText('customerName'))) ?? [];
    const exactMatch = namesakes.find(({ fields }) => toKey(fields.address) === address);
    if (exactMatch) return exactMatch;
    if (address) return namesakes.find(({ fields }) => !fields.address);
    if (namesakes.length > 1)
      throw row.createError('customerName', t('spreadsheets.rowError.severalCustomers'));
    return namesakes[0];
  }

  function addSystem(customer: PlannedCustomer, fields: SystemFields, stored: System | null) {
    const isRepeatedRow = customer.systems.some(
      (earlier) =>
        fields.serial !== '' &&
        fields.serial === earlier.fields.serial &&
        getChangeStatus({ ...earlier, stored: fields }) === 'unchanged',
    );
    if (isRepeatedRow && !stored) return;
    customer.unmatchedSystems = customer.unmatchedSystems.filter(({ system }) => system !== stored);
    customer.systems.push({ id: stored?.id ?? session.createId(), fields, stored });
  }

  return {
    addRow(row) {
      const customerRow =
        previousCustomerRow && continuesCustomer(row, previousCustomerRow)
          ? previousCustomerRow
          : row;
      previousCustomerRow = customerRow;
      const match = findMatchingCustomer(customerRow);
      const fields = readCustomer(customerRow, match?.fields ?? EMPTY_CUSTOMER_FIELDS);
      const hasSystem = SYSTEM_KEY_COLUMNS.some((column) => row.hasValue(column));
      const storedSystem = hasSystem
        ? findMatchingSystem(row, match?.unmatchedSystems ?? [])
        : null;
      const systemFields = hasSystem ? readSystem(row, storedSystem ?? EMPTY_SYSTEM_FIELDS) : null;

      const customer = match ?? {
        id: session.createId(),
        fields,
        stored: null,
        unmatchedSystems: [],
        systems: [],
      };
      if (!match) addToGroup(customersByName, toKey(fields.name), customer);
      customer.fields = fields;
      plannedCustomers.add(customer);
      if (systemFields) addSystem(customer, systemFields, storedSystem);
    },
    listChanges: () =>
      [...plannedCustomers].flatMap((customer): PlannedChange[] => [
        {
          kind: 'customers',
          status: getChangeStatus(customer),
          title: customer.fields.name,
          listDetails: () => [customer.fields.address],
        },
        ...customer.systems.map((system): PlannedChange => {
          const { label, refrigerantCode, chargeKg, warrantyUntil } = system.fields;
          return {
            kind: 'systems',
            status: getChangeStatus(system),
            title: label,
            listDetails: () => [
              refrigerantCode,
              chargeKg === null ? '' : formats.mass.format(chargeKg),
              warrantyUntil ? formats.formatDate(warrantyUntil) : '',
            ],
          };
        }),
      ]),
    async write(writeSession, onProgress) {
      const customers = [...plannedCustomers];
      await assertCanAddCustomers(writeSession, customers.filter(({ stored }) => !stored).length);
      await processInBatches(customers, (batch) => writeCustomers(writeSession, batch), onProgress);
    },
  };
}
