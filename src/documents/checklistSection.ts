import { hasFault } from '@/domain/checklist';
import type { ChecklistItem } from '@/domain/job';

import { type Html, html, type HtmlContent } from './html';
import type { DocumentLocale } from './printableDocument';
import { renderTableSection } from './table';

type ItemOutcome = 'checked' | 'fault' | 'notApplicable';

/** Drawn, because a phone can replace a check mark or warning character with a coloured emoji. */
const MARK_SHAPES: Record<ItemOutcome, Html> = {
  checked: html`<path
    d="M2 8.5 6 12.5 14 3.5"
    fill="none"
    stroke="currentColor"
    stroke-width="2"
  />`,
  fault: html`<path
    d="M8 0 16 15H0ZM7 5v5.5h2V5ZM7 11.5v2h2v-2Z"
    fill="currentColor"
    fill-rule="evenodd"
  />`,
  notApplicable: html`<path d="M3 8h10" stroke="currentColor" stroke-width="1.5" />`,
};

function getOutcome(item: ChecklistItem): ItemOutcome {
  if (hasFault(item)) return 'fault';
  return item.status === 'checked' ? 'checked' : 'notApplicable';
}

/** `null` for a job without a checklist, which says nothing about faults. */
export function describeChecklist(
  checklist: ChecklistItem[],
  { t }: DocumentLocale,
): string | null {
  if (checklist.every((item) => getOutcome(item) === 'notApplicable')) return null;
  const count = checklist.filter(hasFault).length;
  return count === 0 ? t('documents.report.noFaults') : t('documents.report.faultCount', { count });
}

export function renderChecklist(checklist: ChecklistItem[], { t }: DocumentLocale): HtmlContent {
  const rows = checklist.map((item) => {
    const outcome = getOutcome(item);
    const mark = html`<svg class="mark" viewBox="0 0 16 16">${MARK_SHAPES[outcome]}</svg>`;
    const status = t(`documents.report.status.${outcome}`);
    if (outcome !== 'fault') return [mark, item.text, html`<p class="secondary">${status}</p>`];
    return [
      mark,
      html`<strong>${item.text}</strong>
        <p class="multiline">${item.faultNote.trim()}</p>`,
      html`<strong>${status}</strong>`,
    ];
  });
  return renderTableSection(t('documents.report.checklist'), {
    columns: [{ widthPercent: 3.2 }, {}, { widthPercent: 16, align: 'right' }],
    rows,
  });
}
