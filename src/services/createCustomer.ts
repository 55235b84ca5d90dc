import { assertCanAddCustomers, insertCustomer } from '@/database/customers';
import type { CustomerFields } from '@/domain/customer';

import type { ServiceContext } from './serviceContext';

/** Returns the new id. Throws `ProRequiredError` at the free tier's limit. */
export function createCustomer(
  { database }: ServiceContext,
  fields: CustomerFields,
): Promise<string> {
  return database.runTransaction(async (session) => {
    await assertCanAddCustomers(session, 1);
    return insertCustomer(session, fields);
  });
}
