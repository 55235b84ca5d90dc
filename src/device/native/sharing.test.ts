import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { CACHE_URI, createCodedError } from '../../../test/nativeEnvironment';
import { createFileStore } from './fileStore';
import { createSharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { path: 'cache/backup.zip', mimeType: 'application/zip' };
const fileStore = createFileStore();
const sharing = createSharing();
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
const pickedDirectory = new Directory(Paths.document, 'picked');
const readPickedFiles = () =>
  Object.fromEntries(pickedDirectory.list().map((file) => [file.name, file.textSync()]));

beforeEach(async () => {
  await fileStore.writeText(BACKUP.path, 'new');
  pickedDirectory.create();
  pickDirectory.mockResolvedValue(pickedDirectory);
});

it('shares a file URI with its MIME type', async () => {
  await sharing.shareFile(BACKUP);
  expect(shareAsync).toHaveBeenCalledWith(`${CACHE_URI}/cache/backup.zip`, {
    mimeType: 'application/zip',
  });
});

it('shares and copies text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await sharing.shareText('SN 1');
  await sharing.copyText('SN 2');
  expect(share).toHaveBeenCalledWith({ message: 'SN 1' });
  expect(setStringAsync).toHaveBeenCalledWith('SN 2');
});

it('saves a copy in the picked directory', async () => {
  expect(await sharing.saveFileToDirectory(BACKUP)).toBe(true);
  expect(readPickedFiles()).toEqual({ 'backup.zip': 'new' });
});

it('numbers the copy instead of overwriting an earlier backup', async () => {
  new File(pickedDirectory, 'backup.zip').write('old');
  await sharing.saveFileToDirectory(BACKUP);

  expect(readPickedFiles()).toEqual({ 'backup.zip': 'old', 'backup (2).zip': 'new' });
  expect(await fileStore.readText(BACKUP.path)).toBe('new');
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'reports %s as a cancellation',
  async (code) => {
    pickDirectory.mockRejectedValueOnce(createCodedError(code));
    expect(await sharing.saveFileToDirectory(BACKUP)).toBe(false);
  },
);

it('rejects on any other picker error', async () => {
  pickDirectory.mockRejectedValueOnce(createCodedError('ERR_UNEXPECTED'));
  await expect(sharing.saveFileToDirectory(BACKUP)).rejects.toThrow('ERR_UNEXPECTED');
});
