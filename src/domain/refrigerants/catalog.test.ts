import { CODE_ALIASES, COMMON_NAMES } from './aliases';
import {
  findRefrigerant,
  listRefrigerants,
  normalizeRefrigerantCode,
  searchRefrigerants,
} from './catalog';

test('the catalog lists 58 refrigerants whose components add up to 100%', () => {
  const totals = listRefrigerants().map(({ composition }) =>
    composition.reduce((sum, { massPercent }) => sum + massPercent, 0),
  );
  expect(totals).toEqual(Array(58).fill(expect.closeTo(100, 9)));
});

test.each([
  ['R-404A', 'A1', 3921.6, true],
  ['R-448A', 'A1', 1386, true],
  ['R-454C', 'A2L', 145.5, true],
  ['R-507A', 'A1', 3985, false],
  ['R-290', 'A3', 0.02, false],
  ['R-717', 'B2L', 0, false],
])('%s is class %s with GWP %d and glide: %s', (code, safetyClass, gwp, glide) => {
  expect(findRefrigerant(code)).toMatchObject({ safetyClass, gwp: expect.closeTo(gwp, 1), glide });
});

test('every alias names a listed refrigerant', () => {
  const codes = [...CODE_ALIASES.values(), ...Object.keys(COMMON_NAMES)];
  expect(codes.filter((code) => !findRefrigerant(code))).toEqual([]);
});

test.each([
  ['r404a', 'R-404A'],
  ['404A', 'R-404A'],
  [' R – 404 a ', 'R-404A'],
  ['HFC-134A', 'R-134a'],
  ['R600', 'R-600'],
  ['R600A', 'R-600a'],
  ['r1234ze', 'R-1234ze(E)'],
  ['CO₂', 'R-744'],
  ['R407', null],
  ['R-502', null],
  ['', null],
])('%j normalizes to %s', (text, code) => {
  expect(normalizeRefrigerantCode(text)).toBe(code);
});

test.each([
  ['404', ['R-404A']],
  ['r404a', ['R-404A']],
  ['R 454', ['R-454A', 'R-454B', 'R-454C']],
  ['propane', ['R-290']],
  ['Propan', ['R-290']],
  ['amoniaco', ['R-717']],
  ['opteon xp40', ['R-449A']],
  ['R-502', []],
])('a search for %j finds %j', (query, codes) => {
  expect(searchRefrigerants(query).map(({ code }) => code)).toEqual(codes);
});

test.each(['', ' ', 'R-'])('a search for %j finds everything', (query) => {
  expect(searchRefrigerants(query)).toHaveLength(58);
});
