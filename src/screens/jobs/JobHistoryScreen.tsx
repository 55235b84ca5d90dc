import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { listClosedJobs } from '@/database/jobLists';
import { findSystem } from '@/database/systems';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/routes';

import { ClosedJobRow } from './ClosedJobRow';
import { StartJobButton } from './StartJobButton';

export function JobHistoryScreen({ route }: ScreenProps<'JobHistory'>) {
  const { systemId } = route.params;
  const { t } = useTranslation();
  const { data: system } = useDatabaseQuery(['jobHistorySystem', systemId], (session) =>
    findSystem(session, systemId),
  );
  const query = usePagedQuery(['jobHistory', systemId], (session, page) =>
    listClosedJobs(session, systemId, page),
  );
  return (
    <Screen title={t('jobs.history.title')} subtitle={system?.label} isScrollable={false}>
      <PagedList
        query={query}
        renderRow={(job) => <ClosedJobRow job={job} />}
        emptyState={
          <EmptyState
            icon="clipboard"
            title={t('jobs.history.emptyTitle')}
            message={t('jobs.history.emptyMessage')}
          >
            <StartJobButton systemId={systemId} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
