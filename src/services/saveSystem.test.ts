import { insertManual, linkManual, listSystemManuals } from '@/database/manuals';
import { linkPartToSystem, listSystemParts } from '@/database/systemParts';
import { countCustomerSystems, findSystem } from '@/database/systems';
import { EMPTY_SYSTEM_FIELDS } from '@/domain/system';

import { listStoredPaths, writePickedFile } from '../../test/customersBuilders';
import { addPart } from '../../test/partBuilders';
import { addCustomer, createTestContext } from '../../test/testContext';
import { saveSystem } from './saveSystem';

let context;
let change;

beforeEach(async () => {
  context = await createTestContext();
  change = {
    customerId: await addCustomer(context),
    fields: { ...EMPTY_SYSTEM_FIELDS, label: 'Cold room' },
  };
});

async function saveWithNameplate(content, systemId = undefined) {
  const nameplateSourcePath = await writePickedFile(context, content);
  return saveSystem(context, { ...change, systemId, nameplateSourcePath });
}

async function readNameplate(systemId) {
  const { nameplatePath } = await findSystem(context.database, systemId);
  return context.device.fileStore.readText(nameplatePath);
}

test('a nameplate is converted to a JPEG of at most 2048 px', async () => {
  const convertImage = jest.spyOn(context.device.imageConverter, 'convertImage');
  await saveWithNameplate('plate');
  expect(convertImage).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg', maxLongEdgePx: 2048 }),
  );
});

test('saving without a new photo keeps the nameplate', async () => {
  const systemId = await saveWithNameplate('plate');
  await saveSystem(context, { ...change, systemId });
  expect(await readNameplate(systemId)).toBe('plate');
});

test('replacing the nameplate deletes the old file', async () => {
  const systemId = await saveWithNameplate('old');
  await saveWithNameplate('new', systemId);
  expect(await readNameplate(systemId)).toBe('new');
  expect(await listStoredPaths(context)).toHaveLength(1);
});

test('removing the nameplate deletes its file', async () => {
  const systemId = await saveWithNameplate('plate');
  await saveSystem(context, { ...change, systemId, nameplateSourcePath: null });
  expect(await findSystem(context.database, systemId)).toMatchObject({ nameplatePath: null });
  expect(await listStoredPaths(context)).toEqual([]);
});

test('a full disk saves neither the system nor its nameplate', async () => {
  jest.spyOn(context.device.fileStore, 'getFreeBytes').mockResolvedValue(0);
  await expect(saveWithNameplate('plate')).rejects.toMatchObject({
    translationKey: 'common.errors.diskFull',
  });
  expect(await countCustomerSystems(context.database, change.customerId)).toBe(0);
  expect(await listStoredPaths(context)).toEqual([]);
});

test('a duplicate is linked to the same parts and manuals', async () => {
  const { database } = context;
  const duplicatedSystemId = await saveSystem(context, change);
  const partId = await addPart(context);
  const manualId = await insertManual(database, 'Wiring', { pdfPath: 'files/a.pdf', pageCount: 1 });
  await linkPartToSystem(database, partId, duplicatedSystemId);
  await linkManual(database, manualId, duplicatedSystemId);

  const systemId = await saveSystem(context, { ...change, duplicatedSystemId });
  expect(await listSystemParts(database, systemId)).toMatchObject([{ id: partId }]);
  expect(await listSystemManuals(database, systemId)).toMatchObject([{ id: manualId }]);
});
