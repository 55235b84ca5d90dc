import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';

import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { searchCustomers, searchSystems } from './customerSearch';
import { deleteRecord } from './records';
import { updateSystem } from './systems';

const FIRST_PAGE = { offset: 0, limit: 50 };
let context;
let bakeryId;

async function findNames(query, page = FIRST_PAGE) {
  return (await searchCustomers(context.database, query, page)).map(({ name }) => name);
}

beforeEach(async () => {
  context = await createTestContext();
  bakeryId = await addCustomer(context, {
    name: 'Bäckerei Weiß',
    address: 'Hauptstraße 4, Köln',
    phone: '+49 221 555 0142',
    contactName: 'Night porter',
  });
  await addSystem(context, {
    customerId: bakeryId,
    label: 'Proofer 10',
    model: 'CU-240',
    serial: 'VF-551902',
  });
  await addSystem(context, { customerId: bakeryId, label: 'Proofer 2' });
  const hotelId = await addCustomer(context, { name: 'Élysée' });
  await addSystem(context, { customerId: hotelId, label: 'Chiller' });
  await addCustomer(context, { name: 'zum Löwen' });
  await addCustomer(context, { name: 'aurora' });
});

test('customers are sorted without regard to case or accents', async () => {
  expect(await findNames('')).toEqual(['aurora', 'Bäckerei Weiß', 'Élysée', 'zum Löwen']);
});

test('a page continues where the previous one ended', async () => {
  expect(await findNames('', { offset: 2, limit: 1 })).toEqual(['Élysée']);
});

test.each([
  'BACKEREI weiss',
  'hauptstrasse koln',
  '2215550142',
  '221 555',
  'porter',
  'vf551902',
  'cu 240',
  'backerei proofer',
])('the search "%s" finds the customer once', async (query) => {
  expect(await findNames(query)).toEqual(['Bäckerei Weiß']);
});

test.each(["x' OR 1=1 --", 'a%z', 'backerei chiller'])('"%s" finds nothing', async (query) => {
  expect(await findNames(query)).toEqual([]);
});

test('a search follows an edited serial number', async () => {
  const systemId = await addSystem(context, { customerId: bakeryId, serial: 'OLD-1' });
  const fields = { ...EMPTY_SYSTEM_FIELDS, label: 'Freezer', serial: 'NEW-1' };
  await updateSystem(context.database, systemId, fields);
  expect(await findNames('new1')).toEqual(['Bäckerei Weiß']);
  expect(await findNames('old1')).toEqual([]);
});

test('after a delete, a search finds only the remaining systems', async () => {
  const systemId = await addSystem(context, { customerId: bakeryId, serial: 'OLD-1' });
  await deleteRecord(context.database, 'systems', systemId);
  expect(await findNames('old1')).toEqual([]);
  expect(await findNames('vf551902')).toEqual(['Bäckerei Weiß']);
});

test('a match through a system names that system', async () => {
  const [customer] = await searchCustomers(context.database, '551902', FIRST_PAGE);
  expect(customer).toMatchObject({ systemCount: 2, matchedSystem: { label: 'Proofer 10' } });
});

test('a match on the customer names no system', async () => {
  const [customer] = await searchCustomers(context.database, 'weiss', FIRST_PAGE);
  expect(customer.matchedSystem).toBeNull();
});

test('systems are sorted by customer, then by label with numbers by value', async () => {
  const systems = await searchSystems(context.database, { query: '' }, FIRST_PAGE);
  expect(systems.map(({ label }) => label)).toEqual(['Proofer 2', 'Proofer 10', 'Chiller']);
});

test('a system search can be limited to one customer', async () => {
  const filter = { query: 'chiller', customerId: bakeryId };
  expect(await searchSystems(context.database, filter, FIRST_PAGE)).toEqual([]);
});
