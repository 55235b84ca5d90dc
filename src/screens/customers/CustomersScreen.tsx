import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { NoMatchesState } from '@/components/NoMatchesState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { assertCanAddCustomers } from '@/database/customers';
import { searchCustomers } from '@/database/customerSearch';
import { useAction } from '@/hooks/useAction';
import { useCustomerCount } from '@/hooks/useCustomerCount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useIsPro } from '@/stores/profileStore';

import { CustomerRow } from './CustomerRow';
import { FreeLimitCard } from './FreeLimitCard';

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const isPro = useIsPro();
  const [searchText, setSearchText] = useState('');
  const customerCount = useCustomerCount();
  const query = usePagedQuery(['customers', searchText], (session, page) =>
    searchCustomers(session, searchText, page),
  );

  const addCustomer = useAction(async () => {
    await assertCanAddCustomers(database, 1);
    navigation.navigate('CustomerEditor', {});
  });

  const showsFreeLimit =
    !isPro && customerCount !== undefined && customerCount > 0 && searchText === '';
  const emptyState = (
    <EmptyState
      icon="people"
      title={t('customers.empty.title')}
      message={t('customers.empty.message')}
    >
      <Button label={t('customers.empty.action')} icon="add" onPress={addCustomer.run} />
      <Button
        label={t('customers.empty.import')}
        variant="text"
        onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'customers' })}
      />
    </EmptyState>
  );

  return (
    <Screen
      title={t('common.tabs.Customers')}
      isTab
      isScrollable={false}
      actions={
        <IconButton
          icon="add"
          label={t('customers.add')}
          variant="header"
          onPress={addCustomer.run}
        />
      }
      headerContent={
        (customerCount !== 0 || searchText !== '') && (
          <SearchField
            isOnHeader
            placeholder={t('customers.searchPlaceholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <PagedList
        query={query}
        header={showsFreeLimit ? <FreeLimitCard customerCount={customerCount} /> : undefined}
        renderRow={(customer) => <CustomerRow customer={customer} />}
        emptyState={searchText === '' ? emptyState : <NoMatchesState />}
      />
    </Screen>
  );
}
