import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { listLogbookEntries } from '@/database/logbook';
import type { LogbookSummary } from '@/domain/logbook';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { StartJobButton } from '@/screens/jobs/StartJobButton';
import { LogbookEntryRow } from './LogbookEntryRow';
import { LogbookOverview } from './LogbookOverview';

interface LogbookRecordsProps {
  systemId: string;
  summary: LogbookSummary;
}

export function LogbookRecords({ systemId, summary }: LogbookRecordsProps) {
  const { t } = useTranslation();
  const query = usePagedQuery(['logbookEntries', systemId], (session, page) =>
    listLogbookEntries(session, systemId, page),
  );
  return (
    <PagedList
      query={query}
      header={summary.entryCount > 0 ? <LogbookOverview summary={summary} /> : undefined}
      renderRow={(entry) => <LogbookEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="reader-outline"
          title={t('logbook.empty.title')}
          message={t('logbook.empty.message')}
        >
          <StartJobButton systemId={systemId} />
        </EmptyState>
      }
    />
  );
}
