import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { listOpenJobs } from '@/database/jobLists';
import { listOpenVisits } from '@/database/visits';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { OpenJobRow } from './OpenJobRow';

/**
 * Without `customerId` it lists open visits too: a visit that lacks only its signature has no due
 * system, and so no customer group in Today.
 */
export function OpenJobsCard({ customerId }: { customerId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, reload } = useDatabaseQuery(['openJobs', customerId], async (session) => ({
    jobs: await listOpenJobs(session, { customerId }),
    visits: customerId ? [] : await listOpenVisits(session),
  }));

  if (error) return <ErrorState error={error} onRetry={reload} />;
  if (!data || data.jobs.length + data.visits.length === 0) return null;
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
      {data.jobs.map((job) => {
        const kind = t(`jobs.kind.${job.kind}`);
        const subtitle = customerId ? kind : `${job.customerName} · ${kind}`;
        return <OpenJobRow key={job.id} job={job} title={job.systemLabel} subtitle={subtitle} />;
      })}
    </ListCard>
  );
}
