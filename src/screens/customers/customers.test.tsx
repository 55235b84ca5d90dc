import { fireEvent, screen } from '@testing-library/react-native';

import { countCustomers, findCustomer } from '@/database/customers';

import { addClosedJob } from '../../../test/jobBuilders';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/renderApp';
import { addCustomer, addSystem, createTestContext } from '../../../test/testContext';

const SEARCH_LABEL = 'Name, address, phone or serial';
let context;

async function openCustomers() {
  await renderApp(context);
  await openTab('Customers');
}

async function openCustomer() {
  await openCustomers();
  await pressButton(/Macelleria Conti/);
}

beforeEach(async () => {
  context = await createTestContext();
});

describe('with three customers in the free tier', () => {
  beforeEach(async () => {
    for (const name of ['Aurora', 'Belvedere', 'Conti']) await addCustomer(context, { name });
    await openCustomers();
    await pressButton('Add customer');
  });

  test('acceptance check 1: Add customer opens the paywall and creates no customer', async () => {
    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'New customer' })).toBeNull();
    expect(await countCustomers(context.database)).toBe(3);
  });

  test('a purchase continues to the editor', async () => {
    await pressButton(/^Buy/);
    await pressButton('Continue');
    await fillField('Name', 'Nuvola');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Nuvola' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  beforeEach(async () => {
    await openCustomers();
    await pressButton('Add your first customer');
  });

  test('saves every field and opens the new customer', async () => {
    const values = {
      'Business type': 'Butcher',
      Address: 'Via Roma 14',
      Phone: '051 555 0142',
      Email: 'shop@example.com',
      'On-site contact': 'Shop manager',
      'Contact’s phone': '333 555 0117',
      'Opening hours': '07:30–13:00',
      'Access notes': 'Use the yard',
    };
    await fillField('Name', ' Macelleria Conti ');
    for (const [label, value] of Object.entries(values)) await fillField(label, value);
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Macelleria Conti' })).toBeOnTheScreen();
    for (const value of Object.values(values)) {
      expect(screen.getByText(value, { exact: false })).toBeOnTheScreen();
    }
  });

  test('shows a missing name at its field', async () => {
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
  });

  test('creates one customer on a double tap', async () => {
    await fillField('Name', 'Nuvola');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await screen.findByRole('heading', { name: 'Nuvola' });
    expect(await countCustomers(context.database)).toBe(1);
  });

  test('asks before discarding typed text', async () => {
    await fillField('Name', 'Nuvola');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nuvola');
  });
});

test('the list shows an edit after going back', async () => {
  await addCustomer(context);
  await openCustomer();
  await pressButton('More actions');
  await pressButton(/Edit customer/);
  await fillField('Name', 'Salumeria Conti');
  await pressButton('Save');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: /Salumeria Conti/ })).toBeOnTheScreen();
});

test('a search for a serial number opens its system', async () => {
  await addSystem(context, { serial: '24A-0071938' });
  await openCustomers();
  await fillField(SEARCH_LABEL, '24a0071');
  await pressButton(/Cold room/);
  expect(await screen.findByRole('heading', { name: 'Cold room' })).toBeOnTheScreen();
});

test('a search without a result says so', async () => {
  await addCustomer(context);
  await openCustomers();
  await fillField(SEARCH_LABEL, 'hotel');
  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('the call and navigate buttons hand over the number and the address', async () => {
  const openDialer = jest.spyOn(context.device.shell, 'openDialer');
  const openDirections = jest.spyOn(context.device.shell, 'openDirections');
  await addCustomer(context, { phone: '051 555 0142', address: 'Via Roma 14' });
  await openCustomer();
  await pressButton('Call Macelleria Conti');
  await pressButton('Navigate to Macelleria Conti');
  expect(openDialer).toHaveBeenCalledWith('051 555 0142');
  expect(openDirections).toHaveBeenCalledWith('Via Roma 14');
});

test('without a map app the address can be copied', async () => {
  jest.spyOn(context.device.shell, 'openDirections').mockResolvedValue(false);
  const copyText = jest.spyOn(context.device.sharing, 'copyText');
  await addCustomer(context, { address: 'Via Roma 14' });
  await openCustomer();
  await pressButton('Navigate to Macelleria Conti');
  await pressButton('Copy');
  expect(copyText).toHaveBeenCalledWith('Via Roma 14');
});

test.each([
  ['Copy', 'copyText'],
  ['Share', 'shareText'],
])('%s hands over the whole serial list', async (buttonName, methodName) => {
  const receiveText = jest.spyOn(context.device.sharing, methodName);
  const customerId = await addCustomer(context);
  await addSystem(context, { customerId, brand: 'Nordfrost', model: 'CU-240', serial: '24A1' });
  await addSystem(context, { customerId, label: 'Freezer' });
  await openCustomer();
  await pressButton(/Serial numbers/);
  await pressButton(buttonName);
  expect(receiveText).toHaveBeenCalledWith(
    'Macelleria Conti\nCold room (Nordfrost CU-240): 24A1\nFreezer: No serial number',
  );
});

test('a site with many systems lists them all in a searchable sheet', async () => {
  const customerId = await addCustomer(context);
  for (let number = 1; number <= 9; number++) {
    await addSystem(context, { customerId, label: `Cabinet ${number}` });
  }
  await openCustomer();
  await pressButton(/Show all 9 systems/);
  await fillField('Name, model or serial', 'cabinet 9');
  await pressButton(/Cabinet 9/);
  expect(await screen.findByRole('heading', { name: 'Cabinet 9' })).toBeOnTheScreen();
});

describe('deleting a customer', () => {
  let customerId;

  beforeEach(async () => {
    customerId = await addCustomer(context);
    const systemId = await addSystem(context, { customerId });
    await addClosedJob(context, systemId, { leakCheck: { result: 'noLeak' } });
    await addClosedJob(context, systemId);
    await openCustomer();
    await pressButton('More actions');
    await pressButton(/Delete customer/);
  });

  test('shows the counts and the duty to keep F-gas records', async () => {
    expect(
      await screen.findByText(/• 1 system\s+• 2 jobs\s+1 job is an F-gas record.*five years/),
    ).toBeOnTheScreen();
  });

  test('can be cancelled', async () => {
    await pressButton('Cancel');
    await flushPendingWork();
    expect(await findCustomer(context.database, customerId)).not.toBeNull();
  });

  test('returns to the list without it', async () => {
    await pressButton('Delete');
    expect(await screen.findByText('No customers yet')).toBeOnTheScreen();
  });
});
