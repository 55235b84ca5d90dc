import type { JobPhoto } from '@/domain/job';

import { renderColumns, renderSection } from './blocks';
import { embedImage, type Html, html, type HtmlContent } from './html';
import type { DocumentLocale } from './printableDocument';

/** Each before photo beside the after photo of the same index, then the rest two to a row. */
export function arrangePhotoRows(photos: JobPhoto[]): JobPhoto[][] {
  const before = photos.filter(({ kind }) => kind === 'before');
  const after = photos.filter(({ kind }) => kind === 'after');
  const pairCount = Math.min(before.length, after.length);
  const ordered = [
    ...before
      .slice(0, pairCount)
      .flatMap((photo, index) => [photo, ...after.slice(index, index + 1)]),
    ...before.slice(pairCount),
    ...after.slice(pairCount),
  ];
  return Array.from({ length: Math.ceil(ordered.length / 2) }, (_, rowIndex) =>
    ordered.slice(rowIndex * 2, rowIndex * 2 + 2),
  );
}

function renderPhoto({ kind, path }: JobPhoto, { t }: DocumentLocale): Html {
  const label = t(`documents.report.photoKind.${kind}`);
  return html`<table>
      <tr>
        <td class="photo-frame">${embedImage({ path, kind: 'photo', label })}</td>
      </tr>
    </table>
    <p class="label photo-caption">${label}</p>`;
}

export function renderPhotoRows(photoRows: JobPhoto[][], locale: DocumentLocale): HtmlContent {
  const [firstRow, ...otherRows] = photoRows.map((photos) => {
    const [left, right] = photos.map((photo) => renderPhoto(photo, locale));
    return html`<div class="photo-row unbreakable">${renderColumns([left, right])}</div>`;
  });
  // The heading shares an unbreakable section with the first row.
  return firstRow && [renderSection(locale.t('documents.report.photos'), firstRow), otherRows];
}
