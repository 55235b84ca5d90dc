import { getInitials } from './customer';

test.each([
  ['Macelleria Conti', 'MC'],
  ['Müller & Söhne KG', 'MS'],
  ['"e\u0301lyse\u0301e"', 'É'],
  ['🍦', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
