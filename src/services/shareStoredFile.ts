import { buildFileName } from '@/documents/fileName';
import type { AttachmentKind } from '@/domain/attachment';

import type { ServiceContext } from './serviceContext';
import { assertFreeSpace, createTemporaryPath } from './storedFiles';

const FILE_TYPES = {
  photo: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

/** Shares a copy named after `title`, because the stored name is a UUID. */
export async function shareStoredFile(
  context: ServiceContext,
  { path, kind, title }: { path: string; kind: AttachmentKind; title: string },
): Promise<void> {
  const { fileStore, sharing } = context.device;
  const { extension, mimeType } = FILE_TYPES[kind];
  const titledName = buildFileName([title], extension);
  // A title of reserved characters alone would give a hidden file.
  const fileName = titledName.startsWith('.') ? `${kind}.${extension}` : titledName;
  const copyPath = createTemporaryPath(context, fileName);
  await assertFreeSpace(fileStore, await fileStore.getSizeBytes(path));
  await fileStore.copy(path, copyPath);
  await sharing.shareFile({ path: copyPath, mimeType });
}
