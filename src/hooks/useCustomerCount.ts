import { countCustomers } from '@/database/customers';

import { useDatabaseQuery } from './useDatabaseQuery';

/** `undefined` until the first load finishes. All mounted screens share one query. */
export function useCustomerCount(): number | undefined {
  return useDatabaseQuery(['customerCount'], countCustomers).data;
}
