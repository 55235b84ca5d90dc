import { addPart } from '../../test/partBuilders';
import { createTestContext } from '../../test/testContext';
import { deletePart, getPart, listParts, updatePart, upsertParts } from './parts';
import { MAXIMUM_CANDIDATE_COUNT } from './searchIndex';

let context;
let part;

async function findNames(query) {
  return (await listParts(context.database, { query })).map(({ name }) => name);
}

beforeEach(async () => {
  context = await createTestContext();
  part = await getPart(context.database, await addPart(context, { name: 'Kältemittelöl 扇风机' }));
});

test.each(['mittel', 'ÖL', 'k', 'ol kalte', '扇风机', '"mittel*'])(
  'the search %s finds a substring',
  async (query) => {
    expect(await findNames(query)).toEqual([part.name]);
  },
);

test('every term must match, not only the indexed one', async () => {
  expect(await findNames('mittel fan')).toEqual([]);
});

test('the index follows an update', async () => {
  await updatePart(context.database, part.id, { ...part, name: 'Gasket' });
  expect(await findNames('gasket')).toEqual(['Gasket']);
});

test('the index follows an upsert', async () => {
  await upsertParts(context.database, [{ ...part, name: 'Gasket' }]);
  expect(await findNames('gasket')).toEqual(['Gasket']);
});

test('the index stays valid after a delete and VACUUM', async () => {
  await addPart(context, { name: 'Gasket' });
  await deletePart(context.database, part.id);
  await context.database.executeScript('VACUUM');
  expect(await findNames('gasket')).toEqual(['Gasket']);
});

test.each([MAXIMUM_CANDIDATE_COUNT, MAXIMUM_CANDIDATE_COUNT + 2])(
  'a term with %d matches finds them all',
  async (matchCount) => {
    const parts = Array.from({ length: matchCount }, (_, index) => ({
      ...part,
      id: `part-${index}`,
      code: '',
      barcode: null,
      name: 'Gasket',
    }));
    await upsertParts(context.database, parts);
    expect(await findNames('gasket')).toHaveLength(matchCount);
  },
);
