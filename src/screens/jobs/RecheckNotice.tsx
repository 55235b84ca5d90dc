import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import type { Job } from '@/domain/job';
import { useFormats } from '@/stores/profileStore';

export function RecheckNotice({ recheck: { earliestDate, scheduledFor } }: { recheck: Job }) {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  if (!earliestDate) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      title={t('jobs.kind.leakRecheck')}
      message={t('jobs.recheck.window', {
        earliestDate: formatDate(earliestDate),
        latestDate: formatDate(scheduledFor),
      })}
    />
  );
}
