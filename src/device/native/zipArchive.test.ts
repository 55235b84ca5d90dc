import { listContents, unzip, zip } from 'react-native-zip-archive';

import '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createZipArchive } from './zipArchive';

jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const fileStore = createFileStore();
const zipArchive = createZipArchive();

it('zips with decoded plain paths', async () => {
  await zipArchive.createArchive('staging', 'Kälte 2027.zip');
  expect(zip).toHaveBeenCalledWith('/mock/document/staging', '/mock/document/Kälte 2027.zip', {
    compressionLevel: 1,
  });
});

it('removes an existing archive, to which Android would add', async () => {
  await fileStore.writeText('backup.zip', 'old');
  await zipArchive.createArchive('staging', 'backup.zip');
  expect(await fileStore.exists('backup.zip')).toBe(false);
});

it('lists entries with their uncompressed size', async () => {
  listContents.mockResolvedValueOnce([
    { path: 'files/a.jpg', size: 90, compressedSize: 10, isDirectory: false },
  ]);
  expect(await zipArchive.listEntries('backup.zip')).toEqual([
    { name: 'files/a.jpg', isDirectory: false, uncompressedBytes: 90 },
  ]);
});

it.each([[['manifest.json']], [undefined]])('extracts the entries %j', async (entries) => {
  await zipArchive.extractArchive('backup.zip', 'staging', entries);
  expect(unzip).toHaveBeenCalledWith('/mock/document/backup.zip', '/mock/document/staging', {
    entries,
  });
});

it('extracts nothing for an empty selection', async () => {
  await zipArchive.extractArchive('backup.zip', 'staging', []);
  expect(unzip).not.toHaveBeenCalled();
});
