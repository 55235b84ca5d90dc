import { findAttachment, listAttachments } from '@/database/attachments';

import {
  acceptPdfs,
  addPhotoAttachment,
  listStoredPaths,
  writePickedFile,
} from '../../test/customersBuilders';
import { addCustomer, addSystem, createTestContext } from '../../test/testContext';
import {
  addPdfAttachment,
  addPhotoAttachments,
  deleteAttachment,
  updateAttachmentDetails,
} from './attachments';
import { shareStoredFile } from './shareStoredFile';

const DETAILS = { title: 'Roof', category: 'floorPlan' };
let context;
let owner;

function listOwnAttachments(category = null) {
  return listAttachments(context.database, owner, category, { offset: 0, limit: 50 });
}

async function addTwoPhotos() {
  const paths = [await writePickedFile(context), await writePickedFile(context)];
  return addPhotoAttachments(context, owner, paths, DETAILS);
}

async function addPdf() {
  const pdf = { path: await writePickedFile(context, '%PDF'), name: 'Plan.pdf', sizeBytes: 4 };
  return addPdfAttachment(context, owner, pdf, DETAILS);
}

beforeEach(async () => {
  context = await createTestContext();
  owner = { ownerType: 'customer', ownerId: await addCustomer(context) };
});

test('photos added together get numbered titles, newest first', async () => {
  await addTwoPhotos();
  expect(await listOwnAttachments()).toMatchObject([{ title: 'Roof (2)' }, { title: 'Roof (1)' }]);
});

test('a customer’s archive leaves out the files of its systems', async () => {
  const ownerId = await addSystem(context, { customerId: owner.ownerId });
  await addPhotoAttachment(context, { ownerType: 'system', ownerId });
  expect(await listOwnAttachments()).toEqual([]);
});

test('a changed category moves only that attachment', async () => {
  const [id] = await addTwoPhotos();
  await updateAttachmentDetails(context, [id], { title: 'March', category: 'invoice' });
  expect(await listOwnAttachments('invoice')).toMatchObject([{ id, title: 'March' }]);
});

test('a disk that fills during the second photo leaves no record and no partial file', async () => {
  const { imageConverter, fileStore } = context.device;
  const { convertImage } = imageConverter;
  jest
    .spyOn(imageConverter, 'convertImage')
    .mockImplementationOnce(convertImage)
    .mockImplementationOnce(async ({ targetPath }) => {
      await fileStore.writeText(targetPath, 'partial');
      throw new Error('ENOSPC');
    });
  await expect(addTwoPhotos()).rejects.toThrow('ENOSPC');
  expect(await listOwnAttachments()).toEqual([]);
  expect(await listStoredPaths(context)).toEqual([]);
});

test('a PDF is stored unchanged', async () => {
  acceptPdfs(context);
  await addPdf();
  const [{ path }] = await listOwnAttachments();
  expect(await context.device.fileStore.readText(path)).toBe('%PDF');
});

test('a password-protected PDF is accepted', async () => {
  jest
    .spyOn(context.device.pdfPages, 'openDocument')
    .mockResolvedValue({ status: 'passwordProtected' });
  await addPdf();
  expect(await listOwnAttachments()).toMatchObject([{ kind: 'pdf' }]);
});

test('a corrupt PDF is refused by name', async () => {
  await expect(addPdf()).rejects.toMatchObject({
    translationKey: 'archive.notPdf',
    values: { name: 'Plan.pdf' },
  });
  expect(await listStoredPaths(context)).toEqual([]);
});

test('deleting an attachment deletes its file', async () => {
  await deleteAttachment(context, await addPhotoAttachment(context, owner));
  expect(await listStoredPaths(context)).toEqual([]);
});

test.each([
  ['../Roof 1/2', 'Roof 1 2.jpg'],
  ['???', 'photo.jpg'],
])('the title "%s" is shared as %s', async (title, expectedName) => {
  const shareFile = jest.spyOn(context.device.sharing, 'shareFile');
  const id = await addPhotoAttachment(context, owner, { title });
  await shareStoredFile(context, await findAttachment(context.database, id));
  const [{ path }] = shareFile.mock.lastCall;
  expect(path.split('/').pop()).toBe(expectedName);
  expect(await context.device.fileStore.readText(path)).toBe('photo');
});
