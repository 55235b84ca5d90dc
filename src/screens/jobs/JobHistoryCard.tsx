import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListCard } from '@/components/ListCard';
import { QueryCard } from '@/components/QueryCard';
import { listClosedJobs, listOpenJobs } from '@/database/jobLists';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ClosedJobRow } from './ClosedJobRow';
import { OpenJobRow } from './OpenJobRow';

const RECENT_JOB_COUNT = 3;

export function JobHistoryCard({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDatabaseQuery(['recentJobs', systemId], async (session) => ({
    openJobs: await listOpenJobs(session, { systemId }),
    closedJobs: await listClosedJobs(session, systemId, { offset: 0, limit: RECENT_JOB_COUNT + 1 }),
  }));

  return (
    <QueryCard title={t('jobs.history.title')} query={query}>
      {({ openJobs, closedJobs }) =>
        openJobs.length + closedJobs.length === 0 ? (
          <Card title={t('jobs.history.title')}>
            <AppText color="textSecondary">{t('jobs.history.emptyMessage')}</AppText>
          </Card>
        ) : (
          <ListCard title={t('jobs.history.title')}>
            {openJobs.map((job) => (
              <OpenJobRow key={job.id} job={job} title={t(`jobs.kind.${job.kind}`)} />
            ))}
            {closedJobs.slice(0, RECENT_JOB_COUNT).map((job) => (
              <ClosedJobRow key={job.id} job={job} />
            ))}
            {closedJobs.length > RECENT_JOB_COUNT && (
              <Button
                label={t('jobs.history.showAll')}
                variant="text"
                onPress={() => navigation.navigate('JobHistory', { systemId })}
              />
            )}
          </ListCard>
        )
      }
    </QueryCard>
  );
}
