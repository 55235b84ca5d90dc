import { getWarrantyStatus } from './warranty';

test.each([
  ['2027-02-10', 'active'],
  ['2027-02-09', 'expiring'],
  ['2027-01-10', 'expiring'],
  ['2027-01-09', 'expired'],
])('on 10 January a warranty until %s is %s', (warrantyUntil, expected) => {
  expect(getWarrantyStatus(warrantyUntil, '2027-01-10')).toBe(expected);
});
