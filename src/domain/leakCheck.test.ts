import fc from 'fast-check';

import { assessLeakCheck } from './leakCheck';
import { listRefrigerants } from './refrigerants/catalog';

const HERMETIC = { isHermeticallySealed: true };
const RESIDENTIAL = { isHermeticallySealed: true, isResidential: true };

function assessCharge(refrigerantCode, chargeKg, overrides = {}) {
  return assessLeakCheck({
    refrigerantCode,
    chargeKg,
    hasLeakDetection: false,
    isHermeticallySealed: false,
    isResidential: false,
    ...overrides,
  });
}

// Case, refrigerant, charge in kg, conditions, HFC tonnes, HFO kg, months, months with detection.
const STATUTORY_CASES = [
  [1, 'R-404A', 10, {}, 39.216, 0, 12, 24],
  [2, 'R-404A', 13, {}, 50.981, 0, 6, 12],
  [3, 'R-404A', 1.27, {}, 4.98, 0, null, null],
  [4, 'R-404A', 1.28, {}, 5.02, 0, 12, 24],
  [5, 'R-404A', 12.74, {}, 49.961, 0, 12, 24],
  [6, 'R-404A', 12.75, {}, 50.0004, 0, 6, 12],
  [7, 'R-404A', 127.5, {}, 500.004, 0, 3, 6],
  [8, 'R-32', 7.4, {}, 4.995, 0, null, null],
  [9, 'R-32', 7.41, {}, 5.002, 0, 12, 24],
  [10, 'R-1234ze(E)', 0.99, {}, 0, 0.99, null, null],
  [11, 'R-1234ze(E)', 1, {}, 0, 1, 12, 24],
  [12, 'R-1234ze(E)', 10, {}, 0, 10, 6, 12],
  [13, 'R-1234ze(E)', 100, {}, 0, 100, 3, 6],
  [14, 'R-455A', 1.4, {}, 0.203, 1.057, 12, 24],
  [15, 'R-455A', 1.3, {}, 0.189, 0.9815, null, null],
  [16, 'R-454C', 13, {}, 1.887, 10.205, 6, 12],
  [17, 'R-513A', 50, {}, 31.46, 28, 6, 12],
  [18, 'R-513A', 180, {}, 113.256, 100.8, 3, 6],
  [19, 'R-448A', 3.5, {}, 4.85, 0.945, null, null],
  [20, 'R-448A', 30, {}, 41.574, 8.1, 12, 24],
  [21, 'R-448A', 36.5, {}, 50.582, 9.855, 6, 12],
  [22, 'R-404A', 2.5, HERMETIC, 9.804, 0, null, null],
  [23, 'R-404A', 2.6, HERMETIC, 10.196, 0, 12, 24],
  [24, 'R-404A', 2.6, RESIDENTIAL, 10.196, 0, null, null],
  [25, 'R-454C', 2, HERMETIC, 0.29, 1.57, null, null],
  [26, 'R-454C', 3, HERMETIC, 0.435, 2.355, 12, 24],
  [27, 'R-22', 2.9, {}, 0, 0, null, null],
  [28, 'R-22', 3, {}, 0, 0, 12, 12],
  [29, 'R-22', 30, {}, 0, 0, 6, 6],
  [30, 'R-22', 300, {}, 0, 0, 3, 3],
  [31, 'R-22', 5.9, HERMETIC, 0, 0, null, null],
  [32, 'R-744', 6000, {}, 0, 0, null, null],
];

test.each(STATUTORY_CASES)(
  'F-gas case %i: %s, %d kg, %j',
  (_, code, chargeKg, conditions, hfcTonnes, hfoKg, intervalMonths, detectionMonths) => {
    expect(assessCharge(code, chargeKg, conditions)).toMatchObject({
      status: intervalMonths ? 'required' : 'notRequired',
      intervalMonths,
      hfcTonnes: expect.closeTo(hfcTonnes, 2),
      hfoKg: expect.closeTo(hfoKg, 3),
    });
    expect(
      assessCharge(code, chargeKg, { ...conditions, hasLeakDetection: true }).intervalMonths,
    ).toBe(detectionMonths);
  },
);

test.each([
  ['R-448A', 12, 'hfcTonnes', 1],
  ['R-513A', 50, 'hfoKg', 2],
  ['R-455A', 1.3, 'hfoKg', 0],
  ['R-22', 30, 'ozoneDepletingKg', 2],
  ['R-402A', 3, 'hfcTonnes', 1],
  ['R-290', 3, null, null],
])('%s at %d kg is decided by %s in band %s', (code, chargeKg, decidingRule, bandIndex) => {
  expect(assessCharge(code, chargeKg)).toMatchObject({ decidingRule, bandIndex });
});

test.each([
  ['R-404A', 1, {}, 'belowThreshold'],
  ['R-404A', 2.5, HERMETIC, 'hermetic'],
  ['R-404A', 2.6, RESIDENTIAL, 'residential'],
  ['R-404A', 2.6, { isResidential: true }, 'thresholdReached'],
  ['R-404A', 3, RESIDENTIAL, 'thresholdReached'],
  ['R-717', 500, {}, 'notRegulated'],
])('%s at %d kg with %j has the reason %s', (code, chargeKg, conditions, reason) => {
  expect(assessCharge(code, chargeKg, conditions).reason).toBe(reason);
});

test.each([
  ['R-404A', 127.4, false],
  ['R-404A', 127.5, true],
  ['R-1234ze(E)', 100, true],
  ['R-513A', 180, true],
  ['R-22', 300, false],
])('%s at %d kg has a mandatory detector: %s', (code, chargeKg, isMandatory) => {
  expect(assessCharge(code, chargeKg).isDetectorMandatory).toBe(isMandatory);
});

test('detection does not extend the ozone interval of a blend under both regimes', () => {
  expect(assessCharge('R-402A', 10, { hasLeakDetection: true })).toMatchObject({
    intervalMonths: 12,
    decidingRule: 'ozoneDepletingKg',
  });
});

test.each([null, 0, -1, NaN])('a charge of %s cannot be assessed', (chargeKg) => {
  expect(assessCharge('R-290', chargeKg)).toMatchObject({
    status: 'unknown',
    intervalMonths: null,
    reason: 'unknownCharge',
  });
});

describe('an unlisted refrigerant', () => {
  test.each([
    [2, { customGwp: 2500 }, 'required'],
    [2, { customGwp: 2499 }, 'unknown'],
    [200, { customGwp: 0 }, 'unknown'],
    [200, {}, 'unknown'],
    [8, { customGwp: 1000, ...HERMETIC }, 'unknown'],
    [1.9, { customGwp: 4000, ...HERMETIC }, 'notRequired'],
  ])('at %d kg with %j is %s', (chargeKg, conditions, status) => {
    expect(assessCharge('R-999X', chargeKg, conditions).status).toBe(status);
  });

  test('does not lend its typed GWP to a listed one', () => {
    expect(assessCharge('R-32', 10, { customGwp: 9000 }).co2EquivalentTonnes).toBe(6.75);
  });
});

describe('the next band', () => {
  test.each([
    ['R-404A', 10, {}, 12.75, 6],
    ['R-513A', 5, {}, 17.86, 6],
    ['R-404A', 1, HERMETIC, 2.55, 12],
    ['R-404A', 1, RESIDENTIAL, 3, 12],
  ])(
    'for %s at %d kg with %j starts at %d kg',
    (code, chargeKg, conditions, nextKg, intervalMonths) => {
      expect(assessCharge(code, chargeKg, conditions).nextBand).toEqual({
        chargeKg: expect.closeTo(nextKg, 2),
        intervalMonths,
      });
    },
  );

  test('is the first charge at which the interval changes', () => {
    const conditionsArbitrary = fc.record({
      hasLeakDetection: fc.boolean(),
      isHermeticallySealed: fc.boolean(),
      isResidential: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.constantFrom(...listRefrigerants()),
        fc.double({ min: -2, max: 3, noNaN: true }),
        conditionsArbitrary,
        ({ code }, exponent, conditions) => {
          const { intervalMonths, nextBand } = assessCharge(code, 10 ** exponent, conditions);
          const boundaryKg = nextBand?.chargeKg ?? 10_000;
          expect(assessCharge(code, boundaryKg - 1e-6, conditions).intervalMonths).toBe(
            intervalMonths,
          );
          expect(assessCharge(code, boundaryKg, conditions).intervalMonths).toBe(
            nextBand?.intervalMonths ?? intervalMonths,
          );
        },
      ),
      { seed: 573, numRuns: 300 },
    );
  });
});
