import { arrangePhotoRows } from './photoSection';

function arrangeNames(names) {
  const photos = names.map((path) => ({ path, kind: path.startsWith('b') ? 'before' : 'after' }));
  return arrangePhotoRows(photos).map((row) => row.map(({ path }) => path));
}

test('puts each before photo beside the after photo of the same index', () => {
  expect(arrangeNames(['b1', 'b2', 'a1', 'a2'])).toEqual([
    ['b1', 'a1'],
    ['b2', 'a2'],
  ]);
});

test('puts unpaired photos two to a row, after the pairs', () => {
  expect(arrangeNames(['a1', 'a2', 'a3', 'a4', 'b1'])).toEqual([
    ['b1', 'a1'],
    ['a2', 'a3'],
    ['a4'],
  ]);
});
