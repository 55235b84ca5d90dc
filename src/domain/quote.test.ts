import { buildCurrencyChange, createQuoteLine, findPrintBlocker, getDisplayStatus } from './quote';

const item = createQuoteLine('1', { kind: 'item', description: 'Gasket', unitPrice: '10.5' });
const part = createQuoteLine('2', { kind: 'part', description: 'Drier', unitPrice: '14.5' });
const quote = { currency: 'EUR', calloutFee: '49.5', taxPct: '0', lines: [item, part] };

test.each([
  ['no lines and no fee', { lines: [], calloutFee: '0' }, 'empty'],
  ['only a call-out fee', { lines: [] }, null],
  ['a missing price', { lines: [{ ...item, unitPrice: null }] }, 'incompleteLine'],
  ['a price of 0', { lines: [{ ...item, unitPrice: '0' }] }, null],
  ['a blank description', { lines: [{ ...item, description: ' ' }] }, 'incompleteLine'],
  ['13 digits', { lines: [{ ...item, qty: '1000', unitPrice: '1000000000' }] }, 'totalTooLarge'],
])('the print blocker for %s', (_name, changes, expected) => {
  expect(findPrintBlocker({ ...quote, ...changes })).toBe(expected);
});

test.each([
  ['sent', '2027-02-09', 'sent'],
  ['sent', '2027-02-10', 'expired'],
  ['accepted', '2027-02-10', 'accepted'],
])('a %s quote valid until 9 February shows on %s as %s', (status, today, expected) => {
  expect(getDisplayStatus({ status, validUntil: '2027-02-09' }, today)).toBe(expected);
});

test('a currency change clears every amount', () => {
  expect(buildCurrencyChange(quote, 'USD', false)).toMatchObject({
    calloutFee: '0',
    lines: [{ unitPrice: null }, { unitPrice: null }],
  });
});

test('a currency change that keeps the amounts still clears stock prices', () => {
  expect(buildCurrencyChange(quote, 'JPY', true)).toMatchObject({
    calloutFee: '50',
    lines: [{ unitPrice: '10.5' }, { unitPrice: null }],
  });
});
