import { applyMask, parseNumberFormat } from './numberFormat';

test.each([
  ['"£"#,##0.00', '£'],
  ['\\£0.00', '£'],
  ['[$£-809]#,##0.00;[Red]\\-[$£-809]#,##0.00', '£'],
  ['#,##0.00\\ "€/Stk"', '€'],
  ['[$CHF-807]\\ #,##0.00', 'CHF'],
  ['_-[$$-409]* #,##0.00_ ', '$'],
  ['General" kg"', 'kg'],
  ['0%', '%'],
  ['_-* #,##0.00\\ _€_-', ''],
  ['[$-407]0.00', ''],
  ['0.00E+00', ''],
  ['0;"none"', ''],
])('the format %s shows the unit %j', (formatCode, expected) => {
  expect(parseNumberFormat(formatCode).unit).toBe(expected);
});

test.each([
  ['00000', '123', '00123'],
  ['000', '12345', '12345'],
  ['000\\-0000', '682003', '068-2003'],
  ['"P-"0000', '7', 'P-0007'],
  ['0#" "##" "##" "##" "##', '612345678', '06 12 34 56 78'],
  ['00000', '1.5', undefined],
  ['#,##0', '1234', undefined],
  ['[<=9999999]###\\-####;\\(###\\)\\ ###\\-####', '2125550142', undefined],
])('the format %s shows %s as %j', (formatCode, decimal, expected) => {
  expect(applyMask(parseNumberFormat(formatCode), decimal)).toBe(expected);
});
