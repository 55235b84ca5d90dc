import { fireEvent, screen } from '@testing-library/react-native';

import { listCustomerSystems } from '@/database/systems';

import { writePickedFile } from '../../../test/customersBuilders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {
  addCustomer,
  addSystem,
  createTestContext,
  setCurrentTime,
} from '../../../test/testContext';

let context;
let customerId;

async function createCustomerContext(profile = {}) {
  context = await createTestContext(profile);
  customerId = await addCustomer(context);
}

async function openCustomer() {
  await renderApp(context);
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
}

async function openNewSystem() {
  await openCustomer();
  await pressButton('Add system');
  await fillField('Name', 'Freezer');
}

async function openSystem(fields = {}) {
  await addSystem(context, { customerId, ...fields });
  await openCustomer();
  await pressButton(/Cold room/);
}

async function chooseMenuItem(name) {
  await pressButton('More actions');
  await pressButton(name);
}

async function chooseRefrigerant(code) {
  await pressButton(/^Refrigerant:/);
  fireEvent.changeText(await screen.findByRole('searchbox'), code);
  await pressButton(code);
}

async function saveAndListSystems() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'More actions' });
  return listCustomerSystems(context.database, customerId);
}

beforeEach(() => createCustomerContext());

test('a new system is saved with every field', async () => {
  await openNewSystem();
  await fillField('Brand', 'Nordfrost');
  await fillField('Model', 'CU-240');
  await fillField('Serial number', '24A1');
  await chooseRefrigerant('R-448A');
  await fillField('Charge', '12');
  for (const name of ['Leak detection system', 'Hermetically sealed', 'Residential building']) {
    await pressControl('switch', name);
  }
  await pressButton(/^Warranty until/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(2029, 2, 31));
  expect(await saveAndListSystems()).toMatchObject([
    {
      label: 'Freezer',
      brand: 'Nordfrost',
      model: 'CU-240',
      serial: '24A1',
      refrigerantCode: 'R-448A',
      chargeKg: 12,
      hasLeakDetection: true,
      isHermeticallySealed: true,
      isResidential: true,
      warrantyUntil: '2029-03-31',
    },
  ]);
});

test('field case 9: a charge typed as 1,5 is saved as 1.5 kg', async () => {
  await openNewSystem();
  await fillField('Charge', '1,5');
  expect(await saveAndListSystems()).toMatchObject([{ chargeKg: 1.5 }]);
});

test('a charge above 10,000 kg is refused at its field', async () => {
  await openNewSystem();
  await fillField('Charge', '10001');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a value from 0 to 10,000.');
});

test('the leak-check summary follows the typed charge', async () => {
  await openNewSystem();
  await chooseRefrigerant('R-404A');
  await fillField('Charge', '10');
  expect(await screen.findByText('39.2 t')).toBeOnTheScreen();
  await fillField('Charge', '13');
  expect(await screen.findByText(/^51(\.0)? t$/)).toBeOnTheScreen();
});

test('an unlisted refrigerant is saved with its typed GWP', async () => {
  await openNewSystem();
  await pressButton(/^Refrigerant:/);
  await pressButton(/Other refrigerant/);
  await fillField('Refrigerant name', 'R-999X');
  await fillField('GWP', '2500');
  expect(await saveAndListSystems()).toMatchObject([
    { refrigerantCode: 'R-999X', customGwp: 2500 },
  ]);
});

test('an edit in pounds leaves an untouched charge exactly as stored', async () => {
  await createCustomerContext({ massUnit: 'lb' });
  await openSystem({ chargeKg: 3 });
  await chooseMenuItem(/Edit system/);
  expect(await screen.findByLabelText('Charge')).toHaveDisplayValue('6.614');
  await fillField('Brand', 'Polaria');
  expect(await saveAndListSystems()).toMatchObject([{ brand: 'Polaria', chargeKg: 3 }]);
});

test('a duplicate has the next label, the same model and no serial number', async () => {
  await openSystem({ model: 'CU-240', serial: '24A1' });
  await chooseMenuItem(/Duplicate/);
  expect(await saveAndListSystems()).toMatchObject([
    { label: 'Cold room', serial: '24A1' },
    { label: 'Cold room 2', model: 'CU-240', serial: '', chargeKg: 10 },
  ]);
});

test('Back from a saved duplicate returns to the customer', async () => {
  await openSystem();
  await chooseMenuItem(/Duplicate/);
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Cold room 2' });
  await pressButton('Back');
  expect(await screen.findByRole('heading', { name: 'Macelleria Conti' })).toBeOnTheScreen();
});

test('the system screen shows an ended warranty', async () => {
  setCurrentTime('2027-01-10T10:00:00');
  await openSystem({ warrantyUntil: '2027-01-09' });
  expect(await screen.findByText('Warranty ended 9 Jan 2027')).toBeOnTheScreen();
});

test('a nameplate photo is added from the system screen', async () => {
  jest
    .spyOn(context.device.photoPicker, 'takePhoto')
    .mockResolvedValue({ status: 'picked', paths: [await writePickedFile(context)] });
  await openSystem();
  await pressButton('Add nameplate photo');
  await pressButton(/Take a photo/);
  expect(await screen.findByRole('button', { name: 'View nameplate photo' })).toBeOnTheScreen();
});

test('the editor returns with its input and photo after Android destroys the activity', async () => {
  const { photoPicker } = context.device;
  jest.spyOn(photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  jest
    .spyOn(photoPicker, 'getPendingPhotoPaths')
    .mockResolvedValue([await writePickedFile(context)]);
  await openNewSystem();
  await pressButton('Add nameplate photo');
  await pressButton(/Take a photo/);
  await restartApp(context);
  expect(await saveAndListSystems()).toMatchObject([
    { label: 'Freezer', nameplatePath: expect.stringMatching(/\.jpg$/) },
  ]);
});

test('deleting a system returns to its customer', async () => {
  await openSystem();
  await chooseMenuItem(/Delete system/);
  await pressButton('Delete');
  expect(await screen.findByText(/Add the cold rooms/)).toBeOnTheScreen();
});

test('a job for a new customer passes through both editors and returns to New job', async () => {
  await renderApp(context);
  await pressButton('New job or reminder');
  await pressButton(/New job$/);
  await pressButton(/New customer|Add customer/);
  await fillField('Name', 'Nuvola');
  await pressButton('Save and continue');
  await screen.findByRole('heading', { name: 'New system' });
  await fillField('Name', 'Freezer');
  await pressButton('Save and continue');
  expect(await screen.findByRole('button', { name: 'System: Freezer' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
