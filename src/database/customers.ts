import { type Customer, type CustomerFields, EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { canAddCustomers, ProRequiredError } from '@/domain/proPolicy';
import { buildSearchText, buildSortKey } from '@/domain/searchText';

import type { Session } from './connection';
import { getProfile } from './profile';
import {
  buildSelectList,
  insertRecord,
  insertRecords,
  queryCount,
  queryFirstRow,
  updateRecord,
} from './records';

export const CUSTOMER_COLUMNS = buildSelectList('customers', [
  'id',
  ...Object.keys(EMPTY_CUSTOMER_FIELDS),
]);

function addDerivedColumns(fields: CustomerFields) {
  const { name, businessType, address, phone, email, contactName, contactPhone } = fields;
  return {
    ...fields,
    sortKey: buildSortKey(name),
    searchText: buildSearchText([
      name,
      businessType,
      address,
      phone,
      email,
      contactName,
      contactPhone,
    ]),
  };
}

/** Does not check the free tier's limit: the `createCustomer` service does. */
export function insertCustomer(session: Session, fields: CustomerFields): Promise<string> {
  return insertRecord(session, 'customers', addDerivedColumns(fields));
}

export function insertCustomers(session: Session, customers: Customer[]): Promise<void> {
  const records = customers.map((customer) => ({
    ...addDerivedColumns(customer),
    id: customer.id,
  }));
  return insertRecords(session, 'customers', records);
}

export function updateCustomer(
  session: Session,
  id: string,
  fields: CustomerFields,
): Promise<void> {
  return updateRecord(session, 'customers', id, addDerivedColumns(fields));
}

export function findCustomer(session: Session, id: string): Promise<Customer | null> {
  return queryFirstRow(session, `SELECT ${CUSTOMER_COLUMNS} FROM customers WHERE id = ?`, [id]);
}

export async function getCustomer(session: Session, id: string): Promise<Customer> {
  const customer = await findCustomer(session, id);
  if (!customer) throw new Error(`table=customers has no record with id=${id}`);
  return customer;
}

export function countCustomers(session: Session): Promise<number> {
  return queryCount(session, 'SELECT count(*) AS count FROM customers');
}

/** Enforces the free tier's limit. Call inside the transaction that inserts the customers. */
export async function assertCanAddCustomers(session: Session, addedCount: number): Promise<void> {
  const { proSource } = await getProfile(session);
  if (!canAddCustomers(proSource, await countCustomers(session), addedCount)) {
    throw new ProRequiredError('unlimitedCustomers');
  }
}
