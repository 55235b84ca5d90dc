import { fireEvent, screen } from '@testing-library/react-native';

import { addJobPart, listUsedParts } from '@/database/jobParts';
import { findJob, insertJob } from '@/database/jobs';
import { getPart, listParts } from '@/database/parts';
import { linkPartToSystem, listPartSystems } from '@/database/systemParts';
import { toCalendarDate } from '@/domain/calendarDate';
import { prepareJob } from '@/services/startJob';

import { addPart, DRIER_BARCODE } from '../../../test/partBuilders';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { addSystem, createTestContext } from '../../../test/testContext';

let context;
let partId;
beforeEach(async () => {
  context = await createTestContext({ businessName: 'Frigo Service' });
  partId = await addPart(context, {
    code: 'FD-083',
    barcode: DRIER_BARCODE,
    qty: '1',
    minQty: '3',
  });
  await addPart(context, { name: 'Sight glass', qty: '4', minQty: '1' });
});

async function openParts() {
  await renderApp(context);
  await openTab('Parts');
}

async function choosePartAction(partName, label) {
  await pressButton(new RegExp(partName));
  await pressButton('More actions');
  await pressButton(new RegExp(label));
}

async function scanDrier() {
  fireEvent(await screen.findByTestId('barcode-camera'), 'barcode', DRIER_BARCODE);
  await flushPendingWork();
}

test('the low-stock filter lists only flagged parts', async () => {
  await openParts();
  await pressControl('radio', 'Low stock 1');
  expect(screen.getByText('Min 3')).toBeOnTheScreen();
  expect(screen.queryByText('Sight glass')).toBeNull();
});

test('the order list shares what is missing to the minimum', async () => {
  const shareText = jest.spyOn(context.device.sharing, 'shareText');
  await openParts();
  await pressControl('radio', 'Low stock 1');
  await pressButton('Order list');
  await pressButton('Share');
  expect(shareText).toHaveBeenCalledWith('Order list · Frigo Service\n\n2 × Filter drier (FD-083)');
});

test('a new part opens with its opening stock as a movement', async () => {
  await openParts();
  await pressButton('Add part');
  await fillField('Name', 'Copper tube');
  await fillField('Unit price', '6,20');
  await fillField('In stock', '12,5');
  await pressButton('Save');
  expect(await screen.findByText('+12.5')).toBeOnTheScreen();
  expect(screen.getByText('€6.20')).toBeOnTheScreen();
});

test('a duplicate barcode scanned in the editor offers the existing part', async () => {
  await openParts();
  await pressButton('Add part');
  await pressButton('Scan the barcode');
  await scanDrier();
  await pressButton('Open existing part');
  expect(await screen.findByRole('heading', { name: 'Filter drier' })).toBeOnTheScreen();
});

test('a duplicate code is refused at its field, and the typed text stays', async () => {
  await openParts();
  await pressButton('Add part');
  await fillField('Name', 'Drier');
  await fillField('Code', 'fd-083');
  await pressButton('Save');
  await pressButton('Keep editing');
  expect(screen.getByText('This code already belongs to Filter drier.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drier');
  expect(await listParts(context.database)).toHaveLength(2);
});

test('editing keeps the quantity and the currency of the price', async () => {
  const valveId = await addPart(context, { name: 'Valve', currency: 'CHF', qty: '7' });
  await openParts();
  await choosePartAction('Valve', 'Edit');
  await fillField('Minimum stock', '2');
  await pressButton('Save');
  expect(await getPart(context.database, valveId)).toMatchObject({
    currency: 'CHF',
    qty: '7',
    minQty: '2',
  });
});

test('a corrected count appears as a movement', async () => {
  await openParts();
  await pressButton(/Filter drier/);
  await pressButton('Correct the count');
  await fillField('Quantity counted', '0');
  await pressButton('Save');
  expect(await screen.findByText('Correction')).toBeOnTheScreen();
  expect(screen.getByText('−1')).toBeOnTheScreen();
});

test('a part is deleted after a confirmation', async () => {
  await openParts();
  await choosePartAction('Filter drier', 'Delete part');
  await pressButton('Delete');
  expect(await screen.findByRole('radio', { name: 'All 1' })).toBeOnTheScreen();
});

test('a link made on the part can be removed on the system', async () => {
  await addSystem(context);
  await openParts();
  await pressButton(/Filter drier/);
  await pressButton('Link a system');
  await pressButton(/Cold room/);
  await screen.findByRole('button', { name: 'Unlink Cold room' });
  await pressButton(/^(?!Unlink).*Cold room/);
  await pressButton('Unlink Filter drier');
  expect(await listPartSystems(context.database, partId)).toEqual([]);
});

describe('in a job', () => {
  let jobId;
  beforeEach(async () => {
    const { database } = context;
    const systemId = await addSystem(context);
    await linkPartToSystem(database, partId, systemId);
    jobId = await insertJob(database, {
      ...(await prepareJob(database, { systemId, kind: 'repair' })),
      status: 'inProgress',
      scheduledFor: toCalendarDate(new Date()),
      startedAt: new Date().toISOString(),
      checklist: [],
    });
  });

  async function openPartsStep() {
    await openParts();
    await pressButton(/Filter drier/);
    await pressButton(/^(?!Unlink).*Cold room/);
    await pressButton('Start job');
    await pressButton(/^Resume/);
    await openTab('Parts');
  }

  test('parts are added from the links, by search and by scan', async () => {
    await openPartsStep();
    await pressButton('Add Filter drier');
    await pressButton('Find a part');
    await fillField('Name, code or barcode', 'sight');
    await pressButton(/Sight glass/);
    await pressButton('Scan');
    await scanDrier();
    await pressButton('Done');
    expect(await screen.findByText('More than in stock')).toBeOnTheScreen();
    expect(await listUsedParts(context.database, jobId)).toMatchObject([
      { name: 'Filter drier', qty: '2' },
      { name: 'Sight glass', qty: '1' },
    ]);
  });

  test('removing a line suggests the linked part again', async () => {
    await addJobPart(context.database, jobId, partId, '1');
    await openPartsStep();
    await pressButton('Remove Filter drier');
    expect(await screen.findByRole('button', { name: 'Add Filter drier' })).toBeOnTheScreen();
    expect(await listUsedParts(context.database, jobId)).toEqual([]);
  });

  test('closing warns of negative stock, decrements it and lists the part', async () => {
    await addJobPart(context.database, jobId, partId, '2');
    await openPartsStep();
    await openTab('Sign');
    await pressButton('Confirm close');
    expect(await screen.findByText(/Filter drier: −1/)).toBeOnTheScreen();
    await pressButton('Continue anyway');
    await pressButton('Close job');
    expect((await getPart(context.database, partId)).qty).toBe('-1');
    expect((await findJob(context.database, jobId)).snapshot.parts).toEqual([
      { code: 'FD-083', name: 'Filter drier', qty: '2' },
    ]);
  });
});
