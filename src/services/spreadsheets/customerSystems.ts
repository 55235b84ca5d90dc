import type { Customer } from '@/domain/customer';
import type { System } from '@/domain/system';

import { addToGroup } from './importPlan';

/** Each customer with its systems. Both keep the order of their input. */
export function groupSystemsByCustomer(customers: Customer[], systems: System[]) {
  const systemsByCustomerId = new Map<string, System[]>();
  for (const system of systems) addToGroup(systemsByCustomerId, system.customerId, system);
  return customers.map((customer) => ({
    customer,
    systems: systemsByCustomerId.get(customer.id) ?? [],
  }));
}
