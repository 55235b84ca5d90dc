import { setPlatform } from '../../../test/nativeEnvironment';
import { buildDialerUrl, buildDirectionsUrl } from './externalUrls';

it.each([
  ['+39 02 1234-5678', 'tel:+390212345678'],
  ['030 / 123 456', 'tel:030123456'],
  ['(+351) 21 123 4567', 'tel:+351211234567'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['Tél. 01.23.45.67.89', 'tel:0123456789'],
  ['555 0100 ext. 12', 'tel:5550100'],
  ['555 0100, 555 0101', 'tel:5550100'],
  ['+49 30 1234 / +49 170 5678', 'tel:+49301234'],
  ['*21*123#', 'tel:21123'],
  ['ask reception', null],
])('dials %s as %s', (phoneNumber, expected) => {
  expect(buildDialerUrl(phoneNumber)).toBe(expected);
});

it.each([
  ['ios', 'maps://?daddr='],
  ['android', 'geo:0,0?q='],
])('keeps an address as one query value on %s', (platform, prefix) => {
  setPlatform(platform);
  expect(buildDirectionsUrl('A&B #2 (rear),\nKöln ')).toBe(
    `${prefix}A%26B%20%232%20%28rear%29%2C%20K%C3%B6ln`,
  );
});
