import fc from 'fast-check';

import { calculateLineAmount, calculateQuoteTotals } from './quoteTotals';

const MINOR_UNIT_DIGITS = { EUR: 2, JPY: 0, KWD: 3 };

function buildItem(qty, unitPrice, unit = 'piece') {
  return { kind: 'item', unit, qty, unitPrice };
}

function calculateTotals(lines, fields = {}) {
  return calculateQuoteTotals({ currency: 'EUR', calloutFee: '0', taxPct: '0', lines, ...fields });
}

test('labour is workers times hours times the rate, and the call-out fee is added', () => {
  const lines = [
    { kind: 'labour', unit: 'piece', qty: '1', workers: 2, hours: '3', unitPrice: '40' },
    { kind: 'refrigerant', unit: 'kg', qty: '1.5', unitPrice: '80' },
  ];
  expect(calculateTotals(lines, { calloutFee: '50' }).total).toBe('410.00');
});

test.each([
  ['EUR', '1.5', '80.05', '120.08'],
  ['EUR', '1', '1.005', '1.01'],
  ['JPY', '1.5', '333', '500'],
  ['KWD', '1.5', '0.333', '0.500'],
])('%s: %s at %s rounds half up to %s', (currency, qty, unitPrice, expected) => {
  expect(calculateLineAmount(buildItem(qty, unitPrice), currency)).toBe(expected);
});

test('tax applies once, to the lines plus the call-out fee', () => {
  const lines = [buildItem('1', '0.02'), buildItem('1', '0.02')];
  expect(calculateTotals(lines, { calloutFee: '50', taxPct: '22' })).toEqual({
    subtotal: '50.04',
    tax: '11.01',
    total: '61.05',
  });
});

test('a lump sum has quantity 1', () => {
  expect(calculateTotals([buildItem('7', '85', 'lump')]).total).toBe('85.00');
});

test('a line without a price counts as 0', () => {
  expect(calculateTotals([buildItem('2', null)]).total).toBe('0.00');
});

test.each([
  ['qty=0', buildItem('0', '5')],
  ['qty=-1', buildItem('-1', '5')],
  ['workers=0', { kind: 'labour', workers: 0, hours: '1', unitPrice: '5' }],
  ['hours=null', { kind: 'labour', workers: 1, hours: null, unitPrice: '5' }],
])('%s is refused', (message, line) => {
  expect(() => calculateTotals([line])).toThrow(message);
});

test('a code outside ISO 4217 is refused', () => {
  expect(() => calculateTotals([], { currency: 'EURO' })).toThrow('currency=EURO');
});

describe('properties', () => {
  function formatScaled(integer, digits) {
    const text = String(integer).padStart(digits + 1, '0');
    return digits === 0 ? text : `${text.slice(0, -digits)}.${text.slice(-digits)}`;
  }
  const parseScaled = (decimal) => BigInt(decimal.replace('.', ''));
  const divideHalfUp = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);
  const createDecimalArbitrary = (min, max, digits) =>
    fc.bigInt({ min, max }).map((integer) => formatScaled(integer, digits));

  const qtyArbitrary = createDecimalArbitrary(1n, 10n ** 9n, 3);
  const lineArbitrary = fc.record({
    kind: fc.constantFrom('item', 'labour', 'refrigerant', 'part'),
    unit: fc.constant('kg'),
    qty: qtyArbitrary,
    hours: qtyArbitrary,
    workers: fc.integer({ min: 1, max: 99 }),
    unitPrice: createDecimalArbitrary(0n, 10n ** 13n, 4),
  });
  const quoteArbitrary = fc.record({
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    lines: fc.array(lineArbitrary),
    calloutFee: createDecimalArbitrary(0n, 10n ** 6n, 0),
    taxPct: createDecimalArbitrary(0n, 100_000n, 3),
  });

  test('the totals equal integer arithmetic in minor units', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        const digits = MINOR_UNIT_DIGITS[quote.currency];
        const scale = 10n ** BigInt(digits);
        let subtotal = parseScaled(quote.calloutFee) * scale;
        for (const { kind, qty, hours, workers, unitPrice } of quote.lines) {
          const count = kind === 'labour' ? BigInt(workers) * parseScaled(hours) : parseScaled(qty);
          subtotal += divideHalfUp(count * parseScaled(unitPrice) * scale, 10n ** 7n);
        }
        const tax = divideHalfUp(subtotal * parseScaled(quote.taxPct), 100_000n);
        expect(calculateQuoteTotals(quote)).toEqual({
          subtotal: formatScaled(subtotal, digits),
          tax: formatScaled(tax, digits),
          total: formatScaled(subtotal + tax, digits),
        });
      }),
    );
  });

  test('the order of the lines does not change the totals', () => {
    fc.assert(
      fc.property(quoteArbitrary, (quote) => {
        const reversedQuote = { ...quote, lines: [...quote.lines].reverse() };
        expect(calculateQuoteTotals(reversedQuote)).toEqual(calculateQuoteTotals(quote));
      }),
    );
  });
});
