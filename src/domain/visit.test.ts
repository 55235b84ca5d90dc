import { findNextEntry } from './visit';

function createEntries(...statuses) {
  return statuses.map((status, index) => ({ id: index, jobId: `job ${index}`, status }));
}

test('the next entry is the first remaining one after the current job', () => {
  const entries = createEntries('pending', 'inProgress', 'skipped', 'done', 'pending');
  expect(findNextEntry(entries, 'job 1').id).toBe(4);
});

test('the search wraps around to the start', () => {
  expect(findNextEntry(createEntries('pending', 'inProgress'), 'job 1').id).toBe(0);
});

test('the last remaining entry has no next entry', () => {
  expect(findNextEntry(createEntries('done', 'inProgress'), 'job 1')).toBeNull();
});
