import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { setPlatform, writeLibraryFile } from '../../../test/nativeEnvironment';
import { createDocumentPicker } from './documentPicker';
import { createFileStore } from './fileStore';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const fileStore = createFileStore();
const pickDocument = () => createDocumentPicker().pickDocument({ mimeTypes: ['*/*'] });
let sourceUri;

beforeEach(() => {
  sourceUri = writeLibraryFile('generated', 'manual');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: sourceUri, name: '50% load.PDF' }] });
});

it("stores the file under a generated name and returns the user's name", async () => {
  const picked = await pickDocument();
  expect(picked).toEqual({
    path: expect.stringMatching(/^cache\/temporary\/[0-9a-f-]{36}\/picked\.pdf$/),
    name: '50% load.PDF',
    sizeBytes: 6,
  });
  expect(await fileStore.readText(picked.path)).toBe('manual');
});

it("copies the user's original on Android, off the UI thread", async () => {
  setPlatform('android');
  await pickDocument();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: ['*/*'], copyToCacheDirectory: false });
  expect(new File(sourceUri).exists).toBe(true);
});

it('leaves no partial file when the copy fails', async () => {
  setPlatform('android');
  jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async (target) => {
    target.write('man');
    throw new Error('ENOSPC');
  });
  await expect(pickDocument()).rejects.toThrow('ENOSPC');
  expect(await fileStore.listDirectory('cache/temporary')).toEqual([]);
});

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});
