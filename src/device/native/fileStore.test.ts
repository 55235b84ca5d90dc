import { File } from 'expo-file-system';

import { CACHE_URI, DOCUMENT_URI, writeLibraryFile } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';

const fileStore = createFileStore();

it('resolves cache paths in the system cache and others in the document directory', () => {
  expect(fileStore.getUri('cache/a.jpg')).toBe(`${CACHE_URI}/cache/a.jpg`);
  expect(fileStore.getUri('cached/a.jpg')).toBe(`${DOCUMENT_URI}/cached/a.jpg`);
});

it('keeps URL characters in a file name as text', () => {
  expect(new File(fileStore.getUri('exports/Café #1 50%?.pdf')).name).toBe('Café #1 50%?.pdf');
});

it('rejects a path with a parent segment', async () => {
  await expect(fileStore.readText('cache/../a.txt')).rejects.toThrow('".." segment');
});

it('creates parent directories and reads back text, bytes and base64', async () => {
  await fileStore.writeText('a/b/text', 'Kälte');
  await fileStore.writeBytes('c/d/bytes', new Uint8Array([1, 2, 3]));
  await fileStore.writeBase64('e/f/base64', 'AQID');

  expect(await fileStore.readText('a/b/text')).toBe('Kälte');
  expect(await fileStore.readBase64('c/d/bytes')).toBe('AQID');
  expect([...(await fileStore.readBytes('e/f/base64'))]).toEqual([1, 2, 3]);
  expect(await fileStore.getSizeBytes('e/f/base64')).toBe(3);
});

it('lists direct children, with size 0 for a directory', async () => {
  await fileStore.writeText('root/file', 'abc');
  await fileStore.writeText('root/child/nested', 'abcdef');

  expect(await fileStore.listDirectory('root')).toEqual([
    { name: 'file', isDirectory: false, sizeBytes: 3, modifiedAtMs: expect.any(Number) },
    { name: 'child', isDirectory: true, sizeBytes: 0, modifiedAtMs: expect.any(Number) },
  ]);
});

it('lists the names of direct children', async () => {
  await fileStore.writeText('root/file', 'abc');
  await fileStore.writeText('root/child/nested', 'abcdef');

  expect(await fileStore.listNames('root')).toEqual(['file', 'child']);
});

it('omits a file that is deleted while a large directory is being listed', async () => {
  for (let index = 0; index < 150; index += 1) await fileStore.writeText(`photos/${index}`, 'a');

  const listing = fileStore.listDirectory('photos');
  await fileStore.delete('photos/149');

  expect(await listing).toHaveLength(149);
});

it('treats a missing path as empty and as already deleted', async () => {
  expect(await fileStore.exists('missing')).toBe(false);
  expect(await fileStore.listDirectory('missing')).toEqual([]);
  await expect(fileStore.delete('missing')).resolves.toBeUndefined();
});

describe.each([
  ['copy', true],
  ['move', false],
])('%s', (operation, isSourceKept) => {
  beforeEach(() => fileStore.writeText('source/photo.jpg', 'photo'));

  it.each([
    ['source/photo.jpg', 'new/parent/renamed.jpg', 'new/parent/renamed.jpg'],
    ['source', 'new/parent/renamed', 'new/parent/renamed/photo.jpg'],
  ])('puts %s at the target path', async (sourcePath, targetPath, expectedPath) => {
    await fileStore[operation](sourcePath, targetPath);
    expect(await fileStore.readText(expectedPath)).toBe('photo');
    expect(await fileStore.exists(sourcePath)).toBe(isSourceKept);
  });

  it('refuses an existing target instead of nesting the directory in it', async () => {
    await fileStore.writeText('target/other.jpg', 'other');
    await expect(fileStore[operation]('source', 'target')).rejects.toThrow('already exists');
  });
});

it("deletes the cache directory without touching libraries' files", async () => {
  const libraryUri = writeLibraryFile('pending.jpg');
  await fileStore.writeText('cache/exports/a.pdf', 'pdf');

  await fileStore.delete('cache');

  expect(await fileStore.exists('cache/exports/a.pdf')).toBe(false);
  expect(new File(libraryUri).exists).toBe(true);
});
