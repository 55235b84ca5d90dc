import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { searchSystems } from '@/database/customerSearch';
import type { System } from '@/domain/system';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { SearchSheet } from '../customers/SearchSheet';
import { SystemRow } from './SystemRow';

interface SystemPickerProps {
  /** Omit it to list the systems of every customer. With it, the picker can also add a system. */
  customerId?: string;
  /** The parent unmounts the picker after either callback. */
  onSelect(system: System): void;
  onClose(): void;
}

export function SystemPicker({ customerId, onSelect, onClose }: SystemPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['systemSearch', customerId, searchText], (session, page) =>
    searchSystems(session, { query: searchText, customerId }, page),
  );
  const addButton = customerId ? (
    <Button
      label={t('systems.add')}
      icon="add"
      variant="secondary"
      onPress={() => {
        onClose();
        navigation.navigate('SystemEditor', { customerId });
      }}
    />
  ) : undefined;

  return (
    <SearchSheet
      title={t('systems.pickerTitle')}
      placeholder={t('systems.searchPlaceholder')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onClose={onClose}
      query={query}
      header={addButton}
      renderRow={(system) => (
        <SystemRow
          system={system}
          customerName={customerId ? undefined : system.customerName}
          onPress={() => onSelect(system)}
        />
      )}
      emptyState={
        <EmptyState
          icon="snow"
          title={t('systems.empty.title')}
          message={t(customerId ? 'systems.empty.message' : 'systems.empty.pickerMessage')}
        />
      }
    />
  );
}
