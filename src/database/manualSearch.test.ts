import fc from 'fast-check';

import { deleteManual } from '@/services/deleteManual';

import {
  addIndexedManual,
  createLibraryContext,
  searchPageNumbers,
} from '../../test/libraryBuilders';
import { searchPages } from './manualSearch';

let context;
beforeEach(async () => {
  context = await createLibraryContext();
});

test.each([
  ['R-404A', [1]],
  ['r404a', [1]],
  ['E04', [2]],
  ['uberhitzung', [3]],
  ['"', []],
])('field case 22: searching for %s gives the pages %j', async (query, expected) => {
  await addIndexedManual(context, [
    'Approved for R-404A.',
    'E04: high pressure switch open',
    'Die Überhitzung einstellen',
  ]);
  expect(await searchPageNumbers(context, query)).toEqual(expected);
});

test.each([
  ['R-404A', 'R404A', 'R 404 A', 'r-404-a', 'R‑404A', 'R 404A'],
  ['E04', 'E-04', 'E 04', 'e.04', 'E - 04'],
  ['068-2003', '0682003', '068 2003', '068.2003'],
  ['ZB45KCE-TFD-551', 'ZB 45 KCE TFD 551', 'zb45kcetfd551', 'ZB45KCE/TFD/551'],
  ['347 019 01', '34701901', '347-019-01'],
  ['Hochdruckschalter', 'Hochdruck-Schalter', 'Hochdruck-\nschalter'],
  ['CO₂', 'co2'],
  ['Größe', 'GROSSE', 'Gro\u0308ße'],
])('each spelling of %s finds every other', async (...spellings) => {
  await addIndexedManual(
    context,
    spellings.map((spelling) => `Check the ${spelling}, then restart.`),
  );
  for (const spelling of spellings) {
    expect([spelling, (await searchPageNumbers(context, spelling)).length]).toEqual([
      spelling,
      spellings.length,
    ]);
  }
});

test.each([
  ['überhitzung', 'Die Sauggasüberhitzung messen'],
  ['druck', 'Der Niederdruckschalter öffnet'],
  ['öl', 'Nur Kältemittelöl verwenden'],
  ['überhitzung', 'Die Sauggasüber-\nhitzung messen'],
  ['compr', 'Compressor'],
  ['c', 'Compressor'],
  ['404a', 'R404A'],
  ['evaporateur', 'Dégivrer l’évaporateur'],
  ['3-phase', 'A 3 phase motor'],
  ['high-pressure', 'High pressure switch'],
  ['switch pressure', 'High pressure switch'],
])('%s finds %j', async (query, text) => {
  await addIndexedManual(context, ['Index', text]);
  expect(await searchPageNumbers(context, query)).toEqual([2]);
});

test.each([
  ['E4', 'See table 4'],
  ['lüfter', 'Die Filterluft'],
  ['10000', 'Every 1000 hours'],
  ['12', 'Steps 1 2 3'],
  ['fan motor', 'The fan turns'],
])('%s does not find %j', async (query, text) => {
  await addIndexedManual(context, [text]);
  expect(await searchPageNumbers(context, query)).toEqual([]);
});

test('a whole code ranks above longer codes that start with it', async () => {
  await addIndexedManual(context, ['E10 E11 E12 E13', 'E-1 room probe', 'Index']);
  expect(await searchPageNumbers(context, 'E1')).toEqual([2, 1]);
});

test('a phrase ranks above its scattered words', async () => {
  await addIndexedManual(context, [
    'High speed, low pressure',
    'Reset the high pressure switch by hand',
  ]);
  expect(await searchPageNumbers(context, 'high pressure')).toEqual([2, 1]);
});

test('an article in the query need not be on the page', async () => {
  await addIndexedManual(context, ['Replace filter yearly', 'Replace the belt']);
  expect(await searchPageNumbers(context, 'replace the filter')).toEqual([1]);
});

test('a phrase with an article ranks above its scattered words', async () => {
  await addIndexedManual(context, [
    'Filter, fan or belt: replace',
    'Then replace the filter at once',
  ]);
  expect(await searchPageNumbers(context, 'replace the filter')).toEqual([2, 1]);
});

test('a last term that spells an article is the start of a word', async () => {
  await addIndexedManual(context, ['Room probe', 'Room thermostat']);
  expect(await searchPageNumbers(context, 'room the')).toEqual([2]);
});

test('a page about the word ranks above one that mentions it', async () => {
  await addIndexedManual(context, [
    'Clean the drain after a defrost',
    'Defrost settings: defrost interval, defrost end',
    'Set the clock before the first defrost',
  ]);
  expect((await searchPageNumbers(context, 'defrost'))[0]).toBe(2);
});

describe('with more than 1,000 matching pages', () => {
  const FIRST_RESULT = { offset: 0, limit: 1 };
  let oldManualId;

  beforeEach(async () => {
    oldManualId = await addIndexedManual(context, ['E04 fan fault: reset E04', 'Subcooler'], 'Old');
    await addIndexedManual(context, Array(1001).fill('Terminal E04 of the fan is spare'), 'New');
  });

  test.each(['E04', 'E 04', 'subcooler'])(
    '%s finds its best page in the oldest manual',
    async (query) => {
      expect(await searchPages(context.database, { query }, FIRST_RESULT)).toMatchObject([
        { manualId: oldManualId, isRankingLimited: false },
      ]);
    },
  );

  test('a common word reports that not every page was ranked', async () => {
    expect(await searchPages(context.database, { query: 'fan' }, FIRST_RESULT)).toMatchObject([
      { isRankingLimited: true },
    ]);
  });
});

test('a search within a manual leaves out the others', async () => {
  await addIndexedManual(context, ['Fan']);
  const manualId = await addIndexedManual(context, ['Index', 'Fan', 'Fans']);
  await addIndexedManual(context, ['Fan']);
  expect(await searchPageNumbers(context, 'fan', manualId)).toEqual([2, 3]);
});

test('paging gives every match once, across whole and partial matches', async () => {
  const pageTexts = Array.from(
    { length: 70 },
    (_, index) => ['fan', 'fans', 'fan fans'][index % 3],
  );
  await addIndexedManual(context, pageTexts);
  const pageNumbers = [];
  for (let offset = 0; offset < 90; offset += 30) {
    const results = await searchPages(context.database, { query: 'fan' }, { offset, limit: 30 });
    pageNumbers.push(...results.map((result) => result.pageNumber));
  }
  expect(pageNumbers.sort((first, second) => first - second)).toEqual(
    pageTexts.map((_, index) => index + 1),
  );
});

test('the words of a deleted manual do not find the pages that reuse its ids', async () => {
  await deleteManual(context, await addIndexedManual(context, ['Compressor']));
  await addIndexedManual(context, ['Evaporator']);
  expect(await searchPageNumbers(context, 'compressor')).toEqual([]);
  expect(await searchPageNumbers(context, 'evaporator')).toEqual([1]);
});

test('results keep their pages after VACUUM', async () => {
  const deletedId = await addIndexedManual(context, ['One', 'Two']);
  await addIndexedManual(context, ['Index', 'Receiver', 'Drier']);
  await deleteManual(context, deletedId);
  await context.database.executeScript('VACUUM');
  expect(await searchPageNumbers(context, 'receiver')).toEqual([2]);
  expect(await context.database.queryRows('PRAGMA integrity_check')).toEqual([
    { integrity_check: 'ok' },
  ]);
});

test('FTS5 operators are ordinary words', async () => {
  await addIndexedManual(context, ['fan', 'do not run the fan near water']);
  expect(await searchPageNumbers(context, 'fan NOT water')).toEqual([2]);
  expect(await searchPageNumbers(context, 'NEAR(fan')).toEqual([2]);
});

test('no query is an error', async () => {
  const manualId = await addIndexedManual(context, ['Fan\u0000motor \ud83d']);
  const syntax = fc.constantFrom(
    ...'" \' * : ^ ( ) { } - + , % \\ \u0000 \u0301 ½ ゛ OR AND NOT words a 1'.split(' '),
    ' ',
  );
  const query = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: syntax }));
  await fc.assert(
    fc.asyncProperty(query, fc.constantFrom(manualId, undefined), async (text, scope) => {
      await expect(searchPageNumbers(context, text, scope)).resolves.toBeInstanceOf(Array);
    }),
    { seed: 22, numRuns: 300 },
  );
});
