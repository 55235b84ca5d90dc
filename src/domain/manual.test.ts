import { deriveManualTitle } from './manual';

test.each([
  ['CU-240_service_manual.PDF', 'CU-240 service manual'],
  ['Wiring%20diagram v1.2.pdf', 'Wiring diagram v1.2'],
  ['_.pdf', ''],
])('the file name %s gives the title %j', (fileName, expected) => {
  expect(deriveManualTitle(fileName)).toBe(expected);
});
