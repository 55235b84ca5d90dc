import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { listRecentReadings } from '@/database/logbook';
import { TREND_JOB_COUNT } from '@/domain/logbook';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormats } from '@/stores/profileStore';

import { StartJobButton } from '@/screens/jobs/StartJobButton';
import { TrendCard } from './TrendCard';
import { buildTrendSeries } from './trendSeries';

export function ReadingTrends({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useDatabaseQuery(['recentReadings', systemId], (session) =>
    listRecentReadings(session, systemId, TREND_JOB_COUNT),
  );
  return (
    <QueryContent query={query}>
      {(history) =>
        history.length === 0 ? (
          <EmptyState
            icon="analytics-outline"
            title={t('logbook.trend.emptyTitle')}
            message={t('logbook.trend.emptyMessage')}
          >
            <StartJobButton systemId={systemId} />
          </EmptyState>
        ) : (
          buildTrendSeries(history, formats).map((series) => (
            <TrendCard key={series.name} series={series} />
          ))
        )
      }
    </QueryContent>
  );
}
