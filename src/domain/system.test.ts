import fc from 'fast-check';

import { buildDuplicateLabel } from './system';

test.each([
  ['Cabinet 7', [], 'Cabinet 8'],
  ['Cabinet 09', [], 'Cabinet 10'],
  ['C-001', [], 'C-002'],
  ['12', [], '13'],
  ['Cold room', [], 'Cold room 2'],
  ['Cabinet 1', ['Cabinet 2', 'Cabinet 3'], 'Cabinet 4'],
  ['Unit 12345678901234567890', [], 'Unit 12345678901234567890 2'],
])('the duplicate of %s beside %j is %s', (label, usedLabels, expected) => {
  expect(buildDuplicateLabel(label, usedLabels)).toBe(expected);
});

test('repeated duplicates never share a label', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (label) => {
      const labels = [label];
      while (labels.length < 12) labels.push(buildDuplicateLabel(label, labels));
      expect(new Set(labels).size).toBe(12);
    }),
  );
});
