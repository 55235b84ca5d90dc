import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { searchCustomers } from '@/database/customerSearch';
import type { Customer } from '@/domain/customer';
import { usePagedQuery } from '@/hooks/usePagedQuery';

import { CustomerAvatar } from './CustomerAvatar';
import { SearchSheet } from './SearchSheet';

interface CustomerPickerProps {
  /** The parent unmounts the picker after either callback. */
  onSelect(customer: Customer): void;
  onClose(): void;
}

export function CustomerPicker({ onSelect, onClose }: CustomerPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['customers', searchText], (session, page) =>
    searchCustomers(session, searchText, page),
  );

  function addCustomer() {
    onClose();
    navigation.navigate('CustomerEditor', {});
  }

  return (
    <SearchSheet
      title={t('customers.pickerTitle')}
      placeholder={t('customers.searchPlaceholder')}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      onClose={onClose}
      query={query}
      renderRow={(customer) => (
        <ListRow
          title={customer.name}
          subtitle={customer.address}
          leading={<CustomerAvatar name={customer.name} />}
          trailing={null}
          onPress={() => onSelect(customer)}
        />
      )}
      emptyState={
        <EmptyState
          icon="people"
          title={t('customers.empty.title')}
          message={t('customers.empty.message')}
        >
          <Button label={t('customers.empty.action')} icon="add" onPress={addCustomer} />
        </EmptyState>
      }
    />
  );
}
