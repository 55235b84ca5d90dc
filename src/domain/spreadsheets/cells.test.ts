import { inferConvention, selectReading } from './convention';
import { parseDateCell } from './dateCell';
import { parseNumberCell } from './numberCell';

test.each([
  ['1.000,99', '1000.99'],
  ['1,000.99', '1000.99'],
  ['1\u202f000,99 €', '1000.99'],
  ['CHF 1’000.50', '1000.5'],
  ['12,-', '12'],
  ['0,125', '0.125'],
  ['-3', '-3'],
  ['1.234.567', '1234567'],
  ['1.450E+01', '14.5'],
  ['1,5e-2', '0.015'],
  ['1E+999', null],
  ['1.234', null],
  ['12-15', null],
  ['15%', null],
  ['on request', null],
])('the number %j reads as %s without a convention', (text, expected) => {
  expect(selectReading(parseNumberCell(text).readings, null)).toBe(expected);
});

test.each([
  '2027-03-31',
  '2027/3/31',
  '2027-03-31T00:00:00',
  '31.03.2027',
  '31/03/27',
  '3/31/2027 12:00 AM',
  '20270331',
  '46477',
  '31-Mar-27',
  'March 31, 2027',
  '31. März 2027',
  'mercredi 31 mars 2027',
  '31 de março de 2027',
])('the date %j reads as 2027-03-31', (text) => {
  expect(selectReading(parseDateCell(text), null)).toBe('2027-03-31');
});

test.each(['01/02/2027', '31/02/2027', '03/2027', 'expired'])(
  'the date %j is not guessed',
  (text) => {
    expect(selectReading(parseDateCell(text), null)).toBeNull();
  },
);

test.each([
  [['1.234', '14,50'], ','],
  [['1.234', '14.50'], '.'],
  [['1.234', '12'], null],
  [['1.234', '14,50', '9.80'], null],
])('the cells %j show the decimal separator %s', (texts, expected) => {
  expect(
    inferConvention(
      ['.', ','],
      texts.map((text) => parseNumberCell(text).readings),
    ),
  ).toBe(expected);
});
