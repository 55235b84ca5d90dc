import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorCard } from '@/components/ErrorCard';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { listOpenJobs } from '@/database/jobLists';
import { listOpenVisits } from '@/database/visits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { OpenJobRow } from './OpenJobRow';

const COLLAPSED_JOB_COUNT = 3;

/**
 * Without `customerId` it lists open visits too: a visit that lacks only its signature has no due
 * system, and so no customer group in Today.
 */
export function OpenJobsCard({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data, error, reload } = useDatabaseQuery(['openJobs', customerId], async (session) => ({
    jobs: await listOpenJobs(session, { customerId }),
    visits: customerId ? [] : await listOpenVisits(session),
  }));

  if (error) return <ErrorCard title={t('jobs.openJobs')} error={error} onRetry={reload} />;
  if (!data || data.jobs.length + data.visits.length === 0) return null;
  const shownJobs = isExpanded ? data.jobs : data.jobs.slice(0, COLLAPSED_JOB_COUNT);
  return (
    <ListCard title={t('jobs.openJobs')}>
      {data.visits.map(({ id, customerName }) => (
        <ListRow
          key={id}
          title={t('visits.title')}
          subtitle={customerName}
          icon="business"
          onPress={() => navigation.navigate('Visit', { visitId: id })}
        />
      ))}
      {shownJobs.map((job) => {
        const kind = t(`jobs.kind.${job.kind}`);
        const subtitle = customerId ? kind : `${job.customerName} · ${kind}`;
        return <OpenJobRow key={job.id} job={job} title={job.systemLabel} subtitle={subtitle} />;
      })}
      {shownJobs.length < data.jobs.length && (
        <Button
          label={t('jobs.history.showAll')}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
