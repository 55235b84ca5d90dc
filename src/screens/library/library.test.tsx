import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addIndexedManual,
  addPhotoManual,
  createLibraryContext,
} from '../../../test/libraryBuilders';
import { UNREADABLE, writePickedPdf, writePickedPhotos } from '../../../test/libraryFakes';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { addSystem } from '../../../test/testContext';

const SEARCH_LABEL = 'Word, fault code or part number';

let context;
beforeEach(async () => {
  context = await createLibraryContext();
});

async function navigateToLibrary() {
  await openTab('More');
  await pressButton(/^Manuals/);
}

async function launchLibrary() {
  await renderApp(context);
  await navigateToLibrary();
}

async function launchManual(pageTexts = ['Index', 'Fan motor', 'Receiver']) {
  await addIndexedManual(context, pageTexts);
  await launchLibrary();
  await pressButton(/Service manual/);
}

async function scriptPhotoPicker(pageTexts) {
  const paths = await writePickedPhotos(context, pageTexts);
  jest
    .spyOn(context.device.photoPicker, 'pickPhotos')
    .mockResolvedValueOnce({ status: 'picked', paths });
}

async function launchPhotoImport(pageTexts) {
  await scriptPhotoPicker(pageTexts);
  await launchLibrary();
  await pressButton('Add a manual');
  await pressButton('Choose from photos');
}

async function importPdf(pages, options) {
  const pickedPdf = await writePickedPdf(context, pages, options);
  jest.spyOn(context.device.documentPicker, 'pickDocument').mockResolvedValueOnce(pickedPdf);
  await launchLibrary();
  await pressButton('Add a manual');
  await pressButton('Import a PDF');
}

async function chooseFromMenu(name) {
  await pressButton('More actions');
  await pressButton(name);
}

/** The fake photos hold their text. */
async function readShownPhoto(pageNumber) {
  const { uri } = [(await screen.findByLabelText(`Page ${pageNumber}`)).props.source].flat()[0];
  return context.device.fileStore.readText(uri.slice(uri.lastIndexOf('files/')));
}

const getPdfPageNumber = () => screen.getByTestId('pdf-viewer').props.pageNumber;

test('acceptance check 10: a word on page 2 of a photographed manual opens page 2', async () => {
  await launchPhotoImport(['Safety notes', 'Crankcase heater wiring', 'Spare parts']);
  await fillField('Title', 'Old chiller');
  await pressButton('Save');

  await fillField(SEARCH_LABEL, 'crankcase');
  await pressButton('Crankcase heater wiring');

  expect(await screen.findByRole('button', { name: 'Page 2 of 3' })).toBeOnTheScreen();
  expect(await readShownPhoto(2)).toBe('Crankcase heater wiring');
});

test('photos are saved in the order in which the user moved, removed and added them', async () => {
  await launchPhotoImport(['Second', 'Blurred', 'First']);
  await pressButton('Remove page 2');
  await pressButton('Move page 2 up');
  await scriptPhotoPicker(['Third']);
  await pressButton('Add photos');
  await fillField('Title', 'Old chiller');
  await pressButton('Save');

  await pressButton('Old chiller');
  expect(await readShownPhoto(1)).toBe('First');
  await pressButton('Next page');
  expect(await readShownPhoto(2)).toBe('Second');
  await pressButton('Next page');
  expect(await readShownPhoto(3)).toBe('Third');
});

test('photos need a title, and are not discarded without a question', async () => {
  await launchPhotoImport(['First']);
  await pressButton('Save');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an imported PDF shows its progress until every page is read', async () => {
  let finishRecognition;
  jest
    .spyOn(context.device.textRecognizer, 'recognizeText')
    .mockResolvedValueOnce('')
    .mockReturnValueOnce(new Promise((resolve) => (finishRecognition = resolve)));
  await importPdf(['Index', ''], { name: 'CU-240_manual.pdf' });

  expect(await screen.findByLabelText('Preparing search: 1 of 2')).toBeOnTheScreen();
  finishRecognition('Receiver');
  await waitFor(() => expect(screen.queryAllByLabelText(/Preparing search/).length).toBe(0));
  expect(screen.getByText('CU-240 manual')).toBeOnTheScreen();
});

test.each([
  ['passwordProtected', /protected by a password/],
  ['corrupt', /damaged or is not a PDF/],
])('a %s PDF is refused with its cause', async (status, message) => {
  await importPdf([], { status });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a page that is not searchable says so, and a retry makes it searchable', async () => {
  await addPhotoManual(context, [UNREADABLE]);
  await launchLibrary();
  await pressButton(/1 page not searchable/);
  await screen.findByText('This page is not searchable');

  jest.spyOn(context.device.textRecognizer, 'recognizeText').mockResolvedValue('Receiver');
  await pressButton('Retry');
  await pressButton('Search this manual');
  await fillField(SEARCH_LABEL, 'receiver');
  expect(await screen.findByRole('button', { name: 'Receiver' })).toBeOnTheScreen();
});

test('the search finds a manual by its title', async () => {
  await addIndexedManual(context, ['Index'], 'Nordfrost CU-240');
  await addIndexedManual(context, ['Index'], 'Aerotherm AC-180');
  await launchLibrary();
  await fillField(SEARCH_LABEL, 'cu240');
  expect(await screen.findByText('Nordfrost CU-240')).toBeOnTheScreen();
  expect(screen.queryByText('Aerotherm AC-180')).toBeNull();
});

test('further title matches are one tap away', async () => {
  for (const model of ['A', 'B', 'C'])
    await addIndexedManual(context, ['Index'], `Nordfrost ${model}`);
  await launchLibrary();
  await fillField(SEARCH_LABEL, 'nordfrost');
  await pressButton('More manuals');
  expect(screen.getByText('Nordfrost C')).toBeOnTheScreen();
});

test('a result of the search within a manual turns to its page', async () => {
  await launchManual();
  await pressButton('Search this manual');
  await fillField(SEARCH_LABEL, 'receiver');
  await pressButton('Receiver');
  expect(getPdfPageNumber()).toBe(3);
});

test('going to a page accepts only a page of the manual', async () => {
  await launchManual();
  await pressButton('Page 1 of 3');
  await fillField('Page number', '4');
  await pressButton('Show page');
  expect(screen.getByText('Enter a value from 1 to 3.')).toBeOnTheScreen();
  await fillField('Page number', '2');
  await pressButton('Show page');
  expect(getPdfPageNumber()).toBe(2);
});

test('a manual reopens at the last page after a restart', async () => {
  await launchManual();
  fireEvent(screen.getByTestId('pdf-viewer'), 'pageChange', 3, 3);
  await flushPendingWork();
  await pressButton('Back');
  await restartApp(context);
  await navigateToLibrary();
  await pressButton(/Service manual/);
  expect(await screen.findByRole('button', { name: 'Page 3 of 3' })).toBeOnTheScreen();
  expect(getPdfPageNumber()).toBe(3);
});

test('the screen stays awake only while a manual is open', async () => {
  const release = jest.fn();
  const keepScreenAwake = jest
    .spyOn(context.device.shell, 'keepScreenAwake')
    .mockReturnValue(release);
  await launchManual();
  await waitFor(() => expect(keepScreenAwake).toHaveBeenCalledTimes(1));
  expect(release).not.toHaveBeenCalled();
  await pressButton('Back');
  expect(release).toHaveBeenCalledTimes(1);
});

test('a PDF that cannot be shown says so', async () => {
  await launchManual();
  fireEvent(screen.getByTestId('pdf-viewer'), 'error', new Error('Load failed'));
  expect(await screen.findByText(/missing or damaged/)).toBeOnTheScreen();
});

test('a renamed manual has its new title in the list', async () => {
  await launchManual();
  await chooseFromMenu('Rename');
  await fillField('Title', 'Cold room unit');
  await pressButton('Save');
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Cold room unit' })).toBeOnTheScreen();
});

test('deleting the last manual returns to the empty library', async () => {
  await launchManual();
  await chooseFromMenu('Delete');
  await pressButton('Delete');
  expect(await screen.findByText('No manuals yet')).toBeOnTheScreen();
});

test('a system is linked and unlinked from the manual', async () => {
  await addSystem(context);
  await launchManual();
  await chooseFromMenu('Linked systems');
  await pressButton('Link a system');
  await pressButton(/Cold room/);
  await pressButton('Unlink Cold room');
  await waitFor(() => expect(screen.queryAllByText('Cold room').length).toBe(0));
});

test('a manual linked from a system opens from there', async () => {
  await addSystem(context);
  await addIndexedManual(context, ['Index']);
  await renderApp(context);
  await openTab('Customers');
  await pressButton(/Macelleria Conti/);
  await pressButton(/Cold room/);
  await pressButton(/Link a manual/);
  await pressButton(/Service manual/);
  await screen.findByRole('button', { name: 'Unlink Service manual' });
  await pressButton('Service manual');
  expect(await screen.findByRole('button', { name: 'Page 1 of 1' })).toBeOnTheScreen();
});
