import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { listRemainingEntries } from '@/domain/visit';
import type { JobDetails } from '@/services/jobDetails';

import { RecheckNotice } from './RecheckNotice';

/** Why the job exists: its visit's progress, and a recheck that is waiting on the system. */
export function JobContextNotices({ details: { visit, recheck } }: { details: JobDetails }) {
  const { t } = useTranslation();
  return (
    <>
      {visit && (
        <Notice
          icon="business"
          message={t('visits.remainingNotice', {
            count: listRemainingEntries(visit.entries).length,
          })}
        />
      )}
      {recheck && <RecheckNotice recheck={recheck} />}
    </>
  );
}
