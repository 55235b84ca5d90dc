import { countCustomers } from '@/database/customers';
import { EMPTY_CUSTOMER_FIELDS } from '@/domain/customer';
import { ProRequiredError } from '@/domain/proPolicy';

import { addCustomer, createTestContext } from '../../test/testContext';
import { createCustomer } from './createCustomer';

const FIELDS = { ...EMPTY_CUSTOMER_FIELDS, name: 'Hotel Belvedere' };

async function createContextWithCustomers(customerCount, options = {}) {
  const context = await createTestContext(options);
  for (let index = 0; index < customerCount; index++) await addCustomer(context);
  return context;
}

test.each([3, 5])('the free tier refuses another customer beside %i', async (customerCount) => {
  const context = await createContextWithCustomers(customerCount);
  await expect(createCustomer(context, FIELDS)).rejects.toBeInstanceOf(ProRequiredError);
  expect(await countCustomers(context.database)).toBe(customerCount);
});

test('two concurrent calls cannot create a fourth free customer', async () => {
  const context = await createContextWithCustomers(2);
  await Promise.allSettled([createCustomer(context, FIELDS), createCustomer(context, FIELDS)]);
  expect(await countCustomers(context.database)).toBe(3);
});

test('Pro has no limit', async () => {
  const context = await createContextWithCustomers(3, { isPro: true });
  await createCustomer(context, FIELDS);
  expect(await countCustomers(context.database)).toBe(4);
});
