import { TEMPORARY_DIRECTORY } from '@/device/fileStore';

import type { ServiceContext } from './serviceContext';
import { createTemporaryPath } from './storedFiles';

const THUMBNAIL_LONG_EDGE_PX = 320;

/**
 * The path of a JPEG of the first page, which is reused until a launch sweeps the temporary files.
 * Gives `null` if the PDF cannot be opened.
 */
export async function renderPdfThumbnail(
  context: ServiceContext,
  pdfPath: string,
): Promise<string | null> {
  const { fileStore, pdfPages } = context.device;
  const thumbnailPath = `${TEMPORARY_DIRECTORY}/${pdfPath.split('/').pop()}.jpg`;
  if (await fileStore.exists(thumbnailPath)) return thumbnailPath;

  const result = await pdfPages.openDocument(pdfPath);
  if (result.status !== 'opened') return null;
  // A failed render must not leave a partial file at thumbnailPath.
  const targetPath = createTemporaryPath(context, 'thumbnail.jpg');
  try {
    await result.document.renderPageImage({
      pageNumber: 1,
      longEdgePx: THUMBNAIL_LONG_EDGE_PX,
      targetPath,
    });
  } finally {
    await result.document.close();
  }
  await fileStore.move(targetPath, thumbnailPath);
  return thumbnailPath;
}
