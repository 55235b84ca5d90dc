import { createDefaultProfile } from '@/domain/profile';
import { UNIT_PRESETS } from '@/domain/units';

import { createFormats } from './formats';

function createTestFormats(settings = {}) {
  const profile = createDefaultProfile({ languageTags: [], regionCode: null, currencyCode: null });
  return createFormats({ ...profile, ...settings }, { regionCode: null, uses24HourClock: true });
}

test('a number uses the decimal separator of the language', () => {
  expect(createTestFormats({ language: 'de' }).formatNumber(-1234.5, 1)).toBe('−1.234,5');
});

test('a negative number that rounds to zero has no sign', () => {
  expect(createTestFormats().formatNumber(-0.04, 1)).toBe('0.0');
});

test('the text of a number field has no grouping', () => {
  expect(createTestFormats({ language: 'de' }).formatInput('1234.5')).toBe('1234,5');
});

test.each([
  ['410', 'EUR', '€410.00'],
  ['410', 'JPY', 'JP¥410'],
  ['0.125', 'EUR', '€0.125'],
])('%s %s is shown as %s', (amount, currency, expected) => {
  expect(createTestFormats().formatMoney(amount, currency)).toBe(expected);
});

test('a pressure names its reference', () => {
  expect(createTestFormats().pressure.format(3.613)).toBe('2.60\u00a0bar\u00a0g');
});

test('a stored gauge pressure becomes absolute with the atmosphere that applied', () => {
  const formats = createTestFormats({ pressureReference: 'absolute' });
  expect(formats.createGaugePressureMeasure(0.8).formatValue(2)).toBe('2.80');
});

test('a vacuum is shown in inHg to a user who reads psig', () => {
  expect(createTestFormats(UNIT_PRESETS.imperial).formatVacuum(-0.3386)).toBe('10.0\u00a0inHg');
});

test('a date keeps its day west of UTC', () => {
  globalThis.setProcessTimeZone('America/Sao_Paulo');
  expect(createTestFormats().formatDate('2027-03-01')).toBe('1 Mar 2027');
});
