import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { isJobOpen } from '@/domain/job';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/routes';
import { type JobDetails, loadJobDetails } from '@/services/jobDetails';

import { ClosedJobView } from './ClosedJobView';
import { OpenJobView } from './OpenJobView';
import { SignedJobView } from './SignedJobView';

export function JobScreen({ route }: ScreenProps<'Job'>) {
  const { jobId } = route.params;
  const { t } = useTranslation();
  const query = useDatabaseQuery(['job', jobId], (session) => loadJobDetails(session, jobId));

  function renderJob(details: JobDetails) {
    const { job, system } = details;
    if (job.snapshot) return <ClosedJobView details={details} snapshot={job.snapshot} />;
    if (job.signaturePath)
      return <SignedJobView details={details} signaturePath={job.signaturePath} />;
    if (isJobOpen(job)) return <OpenJobView key={job.id} details={details} />;
    return (
      <Screen title={system.label}>
        <EmptyState
          icon="close-circle"
          tone="neutral"
          title={t('jobs.cancel.doneTitle')}
          message={t('jobs.errors.notOpen')}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title={t('jobs.title')} query={query}>
      {renderJob}
    </QueryScreen>
  );
}
