import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { listManuals, MANUAL_PAGE_SIZE } from '@/database/manuals';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { SearchSheet } from '../customers/SearchSheet';
import { ManualRow } from './ManualRow';

interface ManualPickerProps {
  /** The parent unmounts the picker after either callback. */
  onSelect(manualId: string): void;
  onClose(): void;
}

export function ManualPicker({ onSelect, onClose }: ManualPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(
    ['manualPicker', searchText],
    (session, page) => listManuals(session, searchText, page),
    MANUAL_PAGE_SIZE,
  );

  function openLibrary() {
    onClose();
    navigation.navigate('Library');
  }

  return (
    <SearchSheet
      title={t('library.systems.linkManual')}
      placeholder={t('library.manualTitle')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onClose={onClose}
      query={query}
      renderRow={(manual) => <ManualRow manual={manual} onPress={() => onSelect(manual.id)} />}
      emptyState={
        <EmptyState
          icon="book"
          title={t('library.empty.title')}
          message={t('library.empty.message')}
        >
          <Button label={t('library.systems.openLibrary')} onPress={openLibrary} />
        </EmptyState>
      }
    />
  );
}
