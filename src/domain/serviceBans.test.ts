import { listRefrigerants } from './refrigerants/catalog';
import { listServiceBans } from './serviceBans';

function listBans(refrigerantCode, date = '2027-01-10', customGwp = null) {
  return listServiceBans({ refrigerantCode, date, customGwp });
}

test('the refrigeration ban covers the F-gases from GWP 2500', () => {
  const bannedCodes = listRefrigerants()
    .map(({ code }) => code)
    .filter((code) => listBans(code).some(({ scope }) => scope === 'refrigeration'));
  expect(bannedCodes.join(' ')).toBe(
    'R-23 R-125 R-227ea R-236fa R-404A R-421A R-422A R-422B R-422D R-434A R-507A R-508B',
  );
});

test.each([
  ['2029-12-31', true, true],
  ['2030-01-01', false, true],
  ['2032-01-01', false, false],
])(
  'on %s reclaimed R-404A is allowed in refrigeration: %s, in air conditioning: %s',
  (date, inRefrigeration, inAirConditioning) => {
    expect(listBans('R-404A', date)).toMatchObject([
      { scope: 'refrigeration', isInForce: true, allowsReclaimedGas: inRefrigeration },
      { scope: 'airConditioning', isInForce: true, allowsReclaimedGas: inAirConditioning },
    ]);
  },
);

test.each([
  ['2031-12-31', false],
  ['2032-01-01', true],
])('on %s the ban from GWP 750 is in force: %s', (date, isInForce) => {
  expect(listBans('R-448A', date)).toMatchObject([
    { scope: 'stationaryRefrigeration', isInForce, allowsReclaimedGas: true },
  ]);
});

test.each(['R-22', 'R-408A'])('%s is banned everywhere, reclaimed or not', (code) => {
  expect(listBans(code)).toMatchObject([
    { scope: 'allEquipment', isInForce: true, allowsReclaimedGas: false },
  ]);
});

test.each(['R-32', 'R-290'])('%s has no ban', (code) => {
  expect(listBans(code)).toEqual([]);
});

test('an unlisted refrigerant is judged by its typed GWP', () => {
  expect(listBans('R-428A', '2027-01-10', 3607)).toHaveLength(2);
});
