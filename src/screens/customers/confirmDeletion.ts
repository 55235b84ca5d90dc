import { showDeleteConfirm } from '@/components/useDeleteMenuItem';
import type { DeletionCounts } from '@/database/deletionCounts';
import type { Translate } from '@/i18n';

const RECORD_KINDS = ['systems', 'plans', 'jobs', 'quotes', 'files'] as const;

/** Asks before deleting the record called `name`, and lists what goes with it. */
export function confirmDeletion(
  t: Translate,
  name: string,
  counts: Partial<DeletionCounts> = {},
): Promise<boolean> {
  const lines = RECORD_KINDS.filter((kind) => counts[kind]).map(
    (kind) => `• ${t(`customers.deletion.counts.${kind}`, { count: counts[kind] })}`,
  );
  const paragraphs = [
    lines.length > 0 && [t('customers.deletion.alsoDeletes'), ...lines].join('\n'),
    counts.fgasRecords && t('customers.deletion.retention', { count: counts.fgasRecords }),
    t('customers.deletion.isPermanent'),
  ];
  const message = paragraphs.filter(Boolean).join('\n\n');
  return showDeleteConfirm(t, t('customers.deletion.title', { name }), message);
}
