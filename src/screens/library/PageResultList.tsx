import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NoMatchesState } from '@/components/NoMatchesState';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { SectionTitle } from '@/components/SectionTitle';
import { Stack } from '@/components/Stack';
import { countPages } from '@/database/manualPages';
import {
  type PageResult,
  type PageSearch,
  RESULT_PAGE_SIZE,
  searchPages,
} from '@/database/manualSearch';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { PageResultRow } from './PageResultRow';

interface PageResultListProps {
  search: PageSearch;
  /** Shown above the pages. */
  otherResults?: ReactElement;
  onSelect(result: PageResult): void;
}

export function PageResultList({ search, otherResults, onSelect }: PageResultListProps) {
  const { t } = useTranslation();
  // Each result carries its query, because the previous results stay while the next ones load.
  const resultsQuery = usePagedQuery(
    ['manualPages', search],
    async (session, page) =>
      (await searchPages(session, search, page)).map((result) => ({
        ...result,
        query: search.query,
      })),
    RESULT_PAGE_SIZE,
  );
  const { data: pageCounts = { pending: 0, failed: 0 } } = useDatabaseQuery(
    ['unsearchablePages', search.manualId],
    async (session) => ({
      pending: await countPages(session, 'pending', search.manualId),
      failed: await countPages(session, 'failed', search.manualId),
    }),
  );
  const hasPages = Boolean(resultsQuery.data?.length);
  const isPendingNoticeShown = pageCounts.pending > 0;
  const isFailedNoticeShown = pageCounts.failed > 0 && resultsQuery.data?.length === 0;
  const isRankingLimited = resultsQuery.data?.[0]?.isRankingLimited;
  const hasHeader = isPendingNoticeShown || isFailedNoticeShown || isRankingLimited || otherResults;

  const header = (
    <Stack gap="md">
      {isPendingNoticeShown && (
        <Notice
          icon="hourglass"
          message={t('library.search.pending', { count: pageCounts.pending })}
        />
      )}
      {isFailedNoticeShown && (
        <Notice tone="warning" message={t('library.search.failed', { count: pageCounts.failed })} />
      )}
      {otherResults}
      {otherResults && hasPages && <SectionTitle title={t('library.pages')} />}
      {isRankingLimited && (
        <AppText variant="caption" color="textSecondary">
          {t('library.search.rankingLimited')}
        </AppText>
      )}
    </Stack>
  );
  return (
    <PagedList
      // New results start at the top, where the best ones are.
      key={resultsQuery.data?.[0]?.query}
      query={resultsQuery}
      header={hasHeader ? header : undefined}
      renderRow={(result) => (
        <PageResultRow
          result={result}
          query={result.query}
          isManualTitleShown={search.manualId === undefined}
          onPress={() => onSelect(result)}
        />
      )}
      emptyState={otherResults ? <Stack /> : <NoMatchesState />}
    />
  );
}
