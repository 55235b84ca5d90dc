import { addPart } from '../../test/partBuilders';
import { addSystem, createTestContext } from '../../test/testContext';
import {
  linkPartToSystem,
  listPartSystems,
  listSystemParts,
  unlinkPartFromSystem,
} from './systemParts';

let context, database, systemId, partId;
beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
  systemId = await addSystem(context);
  partId = await addPart(context);
  await linkPartToSystem(database, partId, systemId);
});

test('a link that is made twice appears once on each side', async () => {
  await linkPartToSystem(database, partId, systemId);
  expect(await listSystemParts(database, systemId)).toMatchObject([{ id: partId }]);
  expect(await listPartSystems(database, partId)).toEqual([
    { id: systemId, label: 'Cold room', customerName: 'Macelleria Conti' },
  ]);
});

test('unlinking keeps the other links of the part', async () => {
  const otherSystemId = await addSystem(context);
  await linkPartToSystem(database, partId, otherSystemId);
  await unlinkPartFromSystem(database, partId, systemId);
  expect(await listPartSystems(database, partId)).toMatchObject([{ id: otherSystemId }]);
});
