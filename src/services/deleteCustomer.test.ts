import { countCustomerDependents, countSystemDependents } from '@/database/deletionCounts';
import { updateProfile } from '@/database/profile';
import { listReferencedPaths } from '@/database/storedFiles';
import { linkPartToSystem } from '@/database/systemParts';

import { addPhotoAttachment, listStoredPaths, writePickedFile } from '../../test/customersBuilders';
import { addClosedJob } from '../../test/jobBuilders';
import { addPart } from '../../test/partBuilders';
import { addPlan, addReminder } from '../../test/planningBuilders';
import { addQuote } from '../../test/quoteBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import { deleteCustomer } from './deleteCustomer';
import { deleteSystem } from './deleteSystem';
import { saveNameplate } from './saveSystem';
import { startVisit } from './visits';

let context;
let partId;

async function writeStoredFile() {
  const path = `files/${context.device.createId()}.jpg`;
  await context.device.fileStore.writeText(path, 'image');
  return path;
}

async function addServicedSystem(customerId) {
  const systemId = await addSystem(context, { customerId });
  await saveNameplate(context, systemId, await writePickedFile(context));
  await addPhotoAttachment(context, { ownerType: 'system', ownerId: systemId });
  await addPlan(context, systemId);
  await linkPartToSystem(context.database, partId, systemId);
  await addClosedJob(context, systemId, {
    signaturePath: await writeStoredFile(),
    photos: [{ kind: 'before', path: await writeStoredFile() }],
  });
  await addClosedJob(context, systemId, { leakCheck: { result: 'noLeak' } });
  await addClosedJob(context, systemId, { movements: [{ quantityKg: '1.2' }] });
  return systemId;
}

async function addServicedCustomer() {
  const customerId = await addCustomer(context);
  await addPhotoAttachment(context, { ownerType: 'customer', ownerId: customerId });
  await addQuote(context, { customerId, lines: [{}] });
  await addServicedSystem(customerId);
  return { customerId, systemId: await addServicedSystem(customerId) };
}

/** The row count of every table but the index's internal ones, and every stored file. */
async function captureState() {
  const tables = await context.database.queryRows(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'number_sequences'
       AND name NOT GLOB 'search_trigrams_*'`,
  );
  const rowCounts = {};
  for (const { name } of tables) {
    [{ count: rowCounts[name] }] = await context.database.queryRows(
      `SELECT count(*) AS count FROM ${name}`,
    );
  }
  return { rowCounts, paths: await listStoredPaths(context) };
}

beforeEach(async () => {
  context = await createTestContext({ isPro: true });
  partId = await addPart(context);
  await updateProfile(context.database, { logoPath: await writeStoredFile() });
  await addServicedCustomer();
});

test('the counts of a customer cover all its systems and no other customer', async () => {
  const { customerId } = await addServicedCustomer();
  expect(await countCustomerDependents(context.database, customerId)).toEqual({
    systems: 2,
    plans: 2,
    jobs: 6,
    quotes: 1,
    files: 7,
    fgasRecords: 4,
  });
});

test('the counts of a system leave out its customer and siblings', async () => {
  const { systemId } = await addServicedCustomer();
  expect(await countSystemDependents(context.database, systemId)).toEqual({
    systems: 0,
    plans: 1,
    jobs: 3,
    quotes: 0,
    files: 3,
    fgasRecords: 2,
  });
});

test('deleting a customer leaves no row or file of it, and removes nothing else', async () => {
  const stateWithoutCustomer = await captureState();
  const { customerId, systemId } = await addServicedCustomer();
  await startVisit(context, customerId, [systemId]);
  await deleteCustomer(context, customerId);
  expect(await captureState()).toEqual(stateWithoutCustomer);
  expect((await listReferencedPaths(context.database)).sort()).toEqual(stateWithoutCustomer.paths);
});

test('deleting a system leaves no row or file of it, and removes nothing else', async () => {
  const { customerId } = await addServicedCustomer();
  const stateWithoutSystem = await captureState();
  await deleteSystem(context, await addServicedSystem(customerId));
  expect(await captureState()).toEqual(stateWithoutSystem);
});

test('a deleted customer’s reminder stays, unlinked', async () => {
  const customerId = await addCustomer(context);
  await addReminder(context, { customerId });
  await deleteCustomer(context, customerId);
  expect(await context.database.queryRows('SELECT customer_id FROM reminders')).toEqual([
    { customer_id: null },
  ]);
});

test.each([
  ['customer', ({ customerId }) => deleteCustomer(context, customerId)],
  ['system', ({ systemId }) => deleteSystem(context, systemId)],
])('a %s delete that fails midway removes nothing', async (_recordType, deleteTarget) => {
  const ids = await addServicedCustomer();
  await context.database.executeScript(
    `CREATE TRIGGER fail_delete AFTER DELETE ON job_photos
     BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END`,
  );
  const stateBefore = await captureState();
  await expect(deleteTarget(ids)).rejects.toThrow('disk I/O error');
  expect(await captureState()).toEqual(stateBefore);
});
