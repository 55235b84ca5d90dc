import { randomUUID } from 'node:crypto';

import { addPhotoAttachments } from '@/services/attachments';
import { FILES_DIRECTORY } from '@/services/storedFiles';

/** A file in the cache, as a picker leaves it. */
export async function writePickedFile({ device }, content = 'photo') {
  const path = `cache/picked/${randomUUID()}`;
  await device.fileStore.writeText(path, content);
  return path;
}

export async function addPhotoAttachment(context, owner, details = {}) {
  const [id] = await addPhotoAttachments(context, owner, [await writePickedFile(context)], {
    title: 'Condenser',
    category: 'other',
    ...details,
  });
  return id;
}

export async function listStoredPaths({ device }) {
  const entries = await device.fileStore.listDirectory(FILES_DIRECTORY);
  return entries.map(({ name }) => `${FILES_DIRECTORY}/${name}`).sort();
}

/** Makes the fake PDF reader accept every file. */
export function acceptPdfs({ device }) {
  jest
    .spyOn(device.pdfPages, 'openDocument')
    .mockResolvedValue({ status: 'opened', document: { pageCount: 1, async close() {} } });
}
