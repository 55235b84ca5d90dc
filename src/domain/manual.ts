import { MAXIMUM_LINE_LENGTH } from './textLimits';

export const MAXIMUM_PDF_MEGABYTES = 1000;
export const MAXIMUM_PDF_PAGE_COUNT = 5000;
export const MAXIMUM_PHOTO_PAGE_COUNT = 200;

export interface Manual {
  id: string;
  title: string;
  /** `null` for a photographed manual. */
  pdfPath: string | null;
  pageCount: number;
  lastPageNumber: number;
  pendingPageCount: number;
  failedPageCount: number;
}

/** A readable title for a file such as `CU-240_service_manual.pdf`. It may be empty. */
export function deriveManualTitle(fileName: string): string {
  return fileName
    .replace(/\.pdf$/i, '')
    .replace(/(?:_|%20|\s)+/g, ' ')
    .slice(0, MAXIMUM_LINE_LENGTH)
    .trim();
}
