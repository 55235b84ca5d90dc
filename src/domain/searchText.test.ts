import { buildSearchText, buildSortKey, splitSearchTerms } from './searchText';

function matchesQuery(fields, query) {
  return splitSearchTerms(query).every((term) => buildSearchText(fields).includes(term));
}

function sortByKey(names) {
  return [...names].sort((first, second) => (buildSortKey(first) < buildSortKey(second) ? -1 : 1));
}

test.each([
  ['Müller & Söhne', 'MULLER sohne'],
  ['Hauptstraße 4', 'hauptstrasse'],
  ['+39 051 555-0142', '0515550142'],
  ['24A0071938', '24a-007'],
])('%j matches the query %j', (field, query) => {
  expect(matchesQuery([field], query)).toBe(true);
});

test('a term does not match across two fields', () => {
  expect(matchesQuery(['ab', 'cd'], 'bc')).toBe(false);
});

test.each([
  [['Apfel', 'Ärzte', 'bar', 'École', 'Zoo']],
  [['Nuez', 'Ñandú', 'Oca']],
  [['Cabinet 2', 'Cabinet 10']],
  [['Alba', '"Bella"', 'Conti']],
])('sorts %j in that order', (expected) => {
  expect(sortByKey([...expected].reverse())).toEqual(expected);
});
