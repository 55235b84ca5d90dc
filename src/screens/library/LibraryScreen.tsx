import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { listManuals, MANUAL_PAGE_SIZE } from '@/database/manuals';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/routes';

import { LibrarySearchResults } from './LibrarySearchResults';
import { ManualRow } from './ManualRow';
import { useManualImport } from './useManualImport';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const manualsQuery = usePagedQuery(
    ['manuals'],
    (session, page) => listManuals(session, '', page),
    MANUAL_PAGE_SIZE,
  );
  const importAction = useManualImport();
  const hasManuals = Boolean(manualsQuery.data?.length);
  const isEmpty = manualsQuery.data?.length === 0;
  const isSearching = !isEmpty && searchText.trim() !== '';

  function openManual(manualId: string, pageNumber?: number) {
    navigation.navigate('Manual', { manualId, pageNumber });
  }

  const importButton = (
    <Button
      label={t('library.import.title')}
      icon="add"
      isLoading={importAction.isRunning}
      onPress={importAction.run}
    />
  );
  return (
    <Screen
      title={t('library.title')}
      isScrollable={false}
      headerContent={
        !isEmpty && (
          <SearchField
            placeholder={t('library.search.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
            isOnHeader
          />
        )
      }
      footer={hasManuals && !isSearching && importButton}
    >
      {isSearching ? (
        <LibrarySearchResults searchText={searchText} onOpen={openManual} />
      ) : (
        <PagedList
          query={manualsQuery}
          renderRow={(manual) => (
            <ManualRow manual={manual} onPress={() => openManual(manual.id)} />
          )}
          emptyState={
            <EmptyState
              icon="book"
              title={t('library.empty.title')}
              message={t('library.empty.message')}
            >
              {importButton}
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}
