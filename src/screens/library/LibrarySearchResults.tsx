import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { SectionTitle } from '@/components/SectionTitle';
import { listManuals } from '@/database/manuals';
import { PAGE_SIZE } from '@/database/records';
import { splitSearchTerms } from '@/domain/searchText';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { ManualRow } from './ManualRow';
import { PageResultList } from './PageResultList';

/** More would push the page results under the keyboard. */
const COLLAPSED_MANUAL_COUNT = 2;

interface LibrarySearchResultsProps {
  searchText: string;
  onOpen(manualId: string, pageNumber?: number): void;
}

/** The manuals whose title matches, then the matching pages of all manuals. */
export function LibrarySearchResults({ searchText, onOpen }: LibrarySearchResultsProps) {
  const { t } = useTranslation();
  const { data: manuals = [] } = useDatabaseQuery(['manualTitles', searchText], async (session) =>
    splitSearchTerms(searchText).length === 0
      ? []
      : listManuals(session, searchText, { offset: 0, limit: PAGE_SIZE }),
  );
  const [expandedSearchText, setExpandedSearchText] = useState<string>();
  const shownManuals =
    expandedSearchText === searchText ? manuals : manuals.slice(0, COLLAPSED_MANUAL_COUNT);
  const titleMatches = (
    <>
      <SectionTitle title={t('library.title')} />
      <ListCard>
        {shownManuals.map((manual) => (
          <ManualRow key={manual.id} manual={manual} onPress={() => onOpen(manual.id)} />
        ))}
        {shownManuals.length < manuals.length && (
          <Button
            label={t('library.search.moreManuals')}
            variant="text"
            onPress={() => setExpandedSearchText(searchText)}
          />
        )}
      </ListCard>
    </>
  );
  return (
    <PageResultList
      search={{ query: searchText }}
      otherResults={manuals.length > 0 ? titleMatches : undefined}
      onSelect={({ manualId, pageNumber }) => onOpen(manualId, pageNumber)}
    />
  );
}
