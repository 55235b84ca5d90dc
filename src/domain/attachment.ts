import { MAXIMUM_LINE_LENGTH } from './textLimits';

export const ATTACHMENT_CATEGORIES = [
  'contract',
  'fgasRegister',
  'certificate',
  'floorPlan',
  'invoice',
  'other',
] as const;

export const MAXIMUM_PHOTOS_PER_PICK = 20;

export type AttachmentCategory = (typeof ATTACHMENT_CATEGORIES)[number];
export type AttachmentKind = 'photo' | 'pdf';

export interface AttachmentOwner {
  ownerType: 'customer' | 'system';
  ownerId: string;
}

export interface AttachmentDetails {
  title: string;
  category: AttachmentCategory;
}

export interface Attachment extends AttachmentDetails {
  id: string;
  kind: AttachmentKind;
  path: string;
  createdAt: string;
}

/** The title of the file at `index` among `fileCount` files that were added together. */
export function buildNumberedTitle(title: string, index: number, fileCount: number): string {
  return fileCount === 1 ? title : `${title} (${index + 1})`;
}

/** The name without `.pdf`, or `null` if nothing else remains. */
export function buildTitleFromFileName(fileName: string): string | null {
  return (
    fileName
      .replace(/\.pdf$/i, '')
      .slice(0, MAXIMUM_LINE_LENGTH)
      .trim() || null
  );
}
