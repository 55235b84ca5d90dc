import { fireEvent, screen } from '@testing-library/react-native';

import {
  acceptPdfs,
  addPhotoAttachment,
  listStoredPaths,
  writePickedFile,
} from '../../../test/customersBuilders';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { addCustomer, createTestContext } from '../../../test/testContext';

let context;
let owner;

async function openArchive() {
  await renderApp(context);
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
  await pressButton(/Photos and documents/);
}

async function addFrom(source) {
  await openArchive();
  await pressButton('Add photo or PDF');
  await pressButton(source);
}

async function prepareCameraPhoto() {
  jest
    .spyOn(context.device.photoPicker, 'takePhoto')
    .mockResolvedValue({ status: 'picked', paths: [await writePickedFile(context)] });
}

async function addPdf() {
  acceptPdfs(context);
  jest
    .spyOn(context.device.documentPicker, 'pickDocument')
    .mockResolvedValue({ path: await writePickedFile(context), name: 'Lease.PDF', sizeBytes: 5 });
  await addFrom(/Choose a PDF/);
}

beforeEach(async () => {
  context = await createTestContext();
  owner = { ownerType: 'customer', ownerId: await addCustomer(context) };
});

test('a camera photo is filed under its title and category', async () => {
  await prepareCameraPhoto();
  await addFrom(/Take a photo/);
  await fillField('Title', 'Plant room');
  await pressControl('radio', 'Floor plan');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /Plant room/ })).toHaveTextContent(/Floor plan/);
});

test('closing the details sheet keeps the photo', async () => {
  await prepareCameraPhoto();
  await addFrom(/Take a photo/);
  await pressButton('Close');
  expect(await screen.findByText('Photo')).toBeOnTheScreen();
});

test('a PDF takes its title from the file name', async () => {
  await addPdf();
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lease');
});

test('a PDF that cannot be shown says what to do', async () => {
  await addPdf();
  await pressButton('Save');
  await pressButton(/Lease/);
  fireEvent(await screen.findByTestId('pdf-viewer'), 'error', new Error('Password required'));
  expect(await screen.findByText(/Share it to open it in another app/)).toBeOnTheScreen();
});

test('a denied camera is explained and leads to Settings', async () => {
  jest.spyOn(context.device.photoPicker, 'takePhoto').mockResolvedValue({ status: 'denied' });
  const openAppSettings = jest.spyOn(context.device.shell, 'openAppSettings');
  await addFrom(/Take a photo/);
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});

test('a full disk shows an error and saves nothing', async () => {
  await prepareCameraPhoto();
  jest.spyOn(context.device.fileStore, 'getFreeBytes').mockResolvedValue(0);
  await addFrom(/Take a photo/);
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  await pressButton('OK');
  expect(screen.getByRole('heading', { name: 'No files yet' })).toBeOnTheScreen();
});

test('a photo taken while Android destroys the activity is saved at the next launch', async () => {
  const { photoPicker } = context.device;
  jest.spyOn(photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  jest
    .spyOn(photoPicker, 'getPendingPhotoPaths')
    .mockResolvedValue([await writePickedFile(context)]);
  await addFrom(/Take a photo/);
  await restartApp(context);
  expect(await screen.findByText('Photo')).toBeOnTheScreen();
  expect(await listStoredPaths(context)).toHaveLength(1);
});

test('a category filters the list', async () => {
  await addPhotoAttachment(context, owner);
  await addPhotoAttachment(context, owner, { title: 'March', category: 'invoice' });
  await openArchive();
  await pressControl('radio', 'Invoice');
  expect(await screen.findByText('March')).toBeOnTheScreen();
  expect(screen.queryByText('Condenser')).toBeNull();
});

describe('the viewer', () => {
  beforeEach(async () => {
    await addPhotoAttachment(context, owner);
    await openArchive();
    await pressButton(/Condenser/);
  });

  test('renames a file', async () => {
    await pressButton('More actions');
    await pressButton(/Rename/);
    await fillField('Title', 'Evaporator');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Evaporator' })).toBeOnTheScreen();
  });

  test('shares a file under its title', async () => {
    const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
    await pressButton('Share');
    await screen.findByRole('button', { name: 'Share', disabled: false });
    expect(shareFile).toHaveBeenCalledWith({
      path: expect.stringMatching(/\/Condenser\.jpg$/),
      mimeType: 'image/jpeg',
    });
  });

  test('deletes a file after a confirmation', async () => {
    await pressButton('More actions');
    await pressButton(/Delete file/);
    await pressButton('Delete');
    expect(await screen.findByRole('heading', { name: 'No files yet' })).toBeOnTheScreen();
    expect(await listStoredPaths(context)).toEqual([]);
  });
});
