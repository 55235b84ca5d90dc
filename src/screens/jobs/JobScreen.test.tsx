import { fireEvent, screen } from '@testing-library/react-native';

import { addJobPart } from '@/database/jobParts';
import { findJob, updateOpenJob } from '@/database/jobs';
import { findPart } from '@/database/parts';
import { listRefrigerantMovements } from '@/database/refrigerantMovements';
import { findSystem } from '@/database/systems';
import { UNIT_PRESETS } from '@/domain/units';
import { startVisit } from '@/services/visits';

import { addAnsweredJob, addClosedJob, CHECKED_ITEM } from '../../../test/jobBuilders';
import { addPart } from '../../../test/partBuilders';
import { addPlan } from '../../../test/planningBuilders';
import {
  fillField,
  flushPendingWork,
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

const createPendingItem = (text) => ({ text, status: 'pending', faultNote: '' });

let context;
let customerId;
let systemId;
let jobId;

async function seedJob({ profile = {}, system = {}, draft = {} } = {}) {
  context = await createTestContext(profile);
  customerId = await addCustomer(context);
  systemId = await addSystem(context, { customerId, ...system });
  jobId = await addAnsweredJob(context, systemId, draft);
}

async function openCustomer() {
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
}

async function openJob() {
  await openCustomer();
  await pressButton(/In progress/);
}

async function launchJob() {
  await renderApp(context);
  await openJob();
}

async function closeOpenJob() {
  await openTab('Sign');
  await pressButton('Confirm close');
  await pressButton('Close job');
  await screen.findByText('Job closed');
}

const loadJob = () => findJob(context.database, jobId);

test('acceptance check 6: an unchecked item blocks the close and is highlighted', async () => {
  await seedJob({ draft: { checklist: [CHECKED_ITEM, createPendingItem('Check the fans')] } });
  await launchJob();
  await openTab('Sign');
  await pressButton('Confirm close');

  expect(await screen.findByRole('checkbox', { name: 'Check the fans' })).toHaveTextContent(
    /Still open/,
  );
  expect(screen.getAllByText('Still open')).toHaveLength(1);
  expect((await loadJob()).status).toBe('inProgress');
});

test('field case 2: a negative subcooling warns, and the job still closes', async () => {
  await seedJob({ profile: UNIT_PRESETS.imperial, system: { refrigerantCode: 'R-448A' } });
  await launchJob();
  await fillField('High pressure (HP)', '272.9');
  await fillField('Liquid line', '108.5');
  expect(screen.getByText(/check readings/i)).toBeOnTheScreen();

  await closeOpenJob();
  expect(screen.getByText(/^−0\.[456]\s°F$/)).toBeOnTheScreen();
  expect(screen.getByText(/check readings/i)).toBeOnTheScreen();
});

test('field case 7: 6.0 K of superheat shows as 10.8 °F', async () => {
  await seedJob({ profile: UNIT_PRESETS.imperial });
  await addClosedJob(context, systemId, { readings: { superheatK: 6 } });
  await launchJob();
  expect(await screen.findByText(/last visit 10\.8\s°F/)).toBeOnTheScreen();
});

test('field case 8: a negative temperature needs only visible keys', async () => {
  await seedJob();
  await launchJob();
  await fillField('Suction line', '4');
  await pressButton('Change sign of Suction line');
  expect((await loadJob()).readings.suctionTempC).toBe(-4);
});

test('field case 17: everything survives a termination with the notes field focused', async () => {
  const texts = ['Coil', 'Fans', 'Drain', 'Seals'];
  await seedJob({ draft: { checklist: texts.map(createPendingItem) } });
  await context.device.fileStore.writeText('cache/photo', 'photo');
  jest
    .spyOn(context.device.photoPicker, 'takePhoto')
    .mockResolvedValue({ status: 'picked', paths: ['cache/photo'] });
  await launchJob();
  for (const text of texts.slice(0, 3)) await pressControl('checkbox', text);
  await openTab('Readings');
  await fillField('Low pressure (LP)', '2,6');
  await openTab('Photos');
  await pressButton('Take a before photo');
  await screen.findByRole('button', { name: 'Before, photo 1' });
  await openTab('Sign');
  fireEvent(screen.getByLabelText('Notes'), 'focus');
  await fillField('Notes', 'Fan is noi');

  await restartApp(context);
  await openJob();
  expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(3);
  await openTab('Readings');
  expect(screen.getByLabelText('Low pressure (LP)')).toHaveDisplayValue('2.6');
  await openTab('Photos');
  expect(screen.getByRole('button', { name: 'Before, photo 1' })).toBeOnTheScreen();
  await openTab('Sign');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fan is noi');
});

test('a failed save is shown, and the next save includes its change', async () => {
  await seedJob();
  await launchJob();
  await context.database.executeScript(`CREATE TRIGGER full_disk BEFORE UPDATE ON jobs
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
  await fillField('Low pressure (LP)', '2.6');
  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();

  await context.database.executeScript('DROP TRIGGER full_disk');
  await openTab('Sign');
  await fillField('Notes', 'Done');
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(await loadJob()).toMatchObject({ notes: 'Done', readings: { lpBar: 2.6 } });
});

test('a double tap on Confirm close asks once and closes once', async () => {
  await seedJob();
  const playHaptic = jest.spyOn(context.device.feedback, 'playHaptic');
  await launchJob();
  await openTab('Sign');
  const button = screen.getByRole('button', { name: 'Confirm close' });
  fireEvent.press(button);
  fireEvent.press(button);
  await pressButton('Close job');

  expect(await screen.findByText(/Report \d{4}-0001/)).toBeOnTheScreen();
  expect(screen.queryByText('Close this job?')).toBeNull();
  expect(playHaptic.mock.calls.filter(([kind]) => kind === 'success')).toHaveLength(1);
});

test('a stock shortage is announced before the close', async () => {
  await seedJob();
  const partId = await addPart(context, { qty: '1' });
  await addJobPart(context.database, jobId, partId, '3');
  await launchJob();
  await openTab('Sign');
  await pressButton('Confirm close');
  expect(await screen.findByText(/Filter drier: −2/)).toBeOnTheScreen();
  await pressButton('Continue anyway');
  await pressButton('Close job');
  await screen.findByText('Job closed');
  expect((await findPart(context.database, partId)).qty).toBe('-2');
});

test('a job started on an earlier day can be closed on that day', async () => {
  setCurrentTime('2027-03-05T09:00');
  await seedJob();
  const startedAt = new Date('2027-03-01T16:00').toISOString();
  await updateOpenJob(context.database, jobId, { startedAt });
  await launchJob();
  await openTab('Sign');
  await pressButton('Confirm close');
  await pressButton(/The day you started it/);
  expect(await screen.findByText('1 Mar 2027')).toBeOnTheScreen();
});

test('a signature is saved with the signer’s name', async () => {
  await seedJob();
  await launchJob();
  await openTab('Sign');
  await pressButton('Collect signature');
  await fillField('Name of the person signing', 'Shop manager');
  fireEvent(screen.getByTestId('signature-pad'), 'draw');
  await pressButton('Save signature');
  await screen.findByText('Signed by');

  const { signaturePath, signerName } = await loadJob();
  expect(signerName).toBe('Shop manager');
  expect(await context.device.fileStore.exists(signaturePath)).toBe(true);
});

test('adding a banned gas shows the rule and leaves the nominal charge', async () => {
  await seedJob();
  await launchJob();
  await openTab('Parts');
  await pressButton('Record refrigerant');
  expect(screen.getAllByText(/reclaimed or recycled/i)).not.toHaveLength(0);
  await fillField('Quantity', '1,2');
  await pressButton('Save');
  await screen.findByText(/1\.2\skg R-404A/);

  expect(await listRefrigerantMovements(context.database, jobId)).toMatchObject([
    { direction: 'added', quantityKg: '1.2', origin: 'virgin' },
  ]);
  expect((await findSystem(context.database, systemId)).chargeKg).toBe(10);
});

test('closing a visit’s job opens the next system, and the last one returns to the visit', async () => {
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context);
  const systemIds = [];
  for (const label of ['Cabinet 1', 'Cabinet 2']) {
    systemIds.push(await addSystem(context, { customerId, label, chargeKg: 1 }));
    await addPlan(context, systemIds.at(-1));
  }
  await startVisit(context, customerId, systemIds);
  await renderApp(context);
  await pressButton('Resume visit');
  await pressButton('Next: Cabinet 1');
  for (const confirmLabel of ['Close and go to next', 'Close job']) {
    await pressButton('Tick all remaining');
    await pressButton('Confirm close');
    await pressButton(confirmLabel);
    await flushPendingWork();
  }
  expect(await screen.findByText('2 of 2 done')).toBeOnTheScreen();
});

test('an edited template is the checklist of the next job', async () => {
  await seedJob();
  await renderApp(context);
  await openTab('More');
  await pressButton(/Checklist/);
  await pressButton(/Repair/);
  await fillField('Item 1', 'Isolate the supply');
  await pressButton('Item 1: move or remove');
  await pressButton(/Move down/);
  await pressButton('Save');
  await screen.findByText('3 items · Edited');

  await restartApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressControl('radio', 'Repair');
  await pressButton('Start job');
  const checkboxes = await screen.findAllByRole('checkbox', { name: /^(Carry|Isolate)/ });
  expect(checkboxes[1]).toHaveAccessibleName('Isolate the supply');
});

test('the fourth customer opens the paywall from New job', async () => {
  await seedJob();
  for (const name of ['Hotel', 'Bakery']) await addCustomer(context, { name });
  await renderApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressButton('Add customer');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('New job returns from the editors with the added customer and system', async () => {
  await seedJob();
  await renderApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressButton('Add system');
  await fillField('Name', 'Ice machine');
  await pressButton(/^Save/);
  expect(await screen.findByRole('button', { name: 'System: Ice machine' })).toBeOnTheScreen();

  await pressButton('Add customer');
  await fillField('Name', 'Hotel Belvedere');
  await pressButton(/^Save/);
  await screen.findByText('New system');
  await fillField('Name', 'Roof chiller');
  await pressButton(/^Save/);
  await pressButton('Start job');
  expect(await screen.findByRole('heading', { name: 'Roof chiller' })).toBeOnTheScreen();
});

test('a due service is signed and closed in nine taps besides its checklist', async () => {
  context = await createTestContext({ isPro: true });
  customerId = await addCustomer(context, { contactName: 'Shop manager' });
  await addPlan(context, await addSystem(context, { customerId, chargeKg: 1 }));
  await renderApp(context);

  await pressButton(/Cold room/);
  await pressButton('Tick all remaining');
  for (const step of ['Readings', 'Photos', 'Parts', 'Sign']) await pressButton(`Next: ${step}`);
  await pressButton('Collect signature');
  fireEvent(await screen.findByTestId('signature-pad'), 'draw');
  for (const label of ['Save signature', 'Confirm close', 'Close job']) await pressButton(label);
  expect(await screen.findByText('Next due')).toBeOnTheScreen();
  expect(screen.getByText('Shop manager')).toBeOnTheScreen();
});
