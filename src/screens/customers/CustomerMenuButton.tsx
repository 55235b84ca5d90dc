import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import { useDeleteMenuItem } from '@/components/useDeleteMenuItem';
import { countCustomerDependents } from '@/database/deletionCounts';
import type { Customer } from '@/domain/customer';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteCustomer } from '@/services/deleteCustomer';

import { confirmDeletion } from './confirmDeletion';

export function CustomerMenuButton({ customer }: { customer: Customer }) {
  const { id: customerId, name } = customer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const deleteItem = useDeleteMenuItem({
    label: t('customers.delete'),
    requestConfirmation: async () =>
      confirmDeletion(t, name, await countCustomerDependents(context.database, customerId)),
    deleteRecord: () => deleteCustomer(context, customerId),
    successMessage: t('customers.deleted'),
  });
  return (
    <MenuButton
      title={name}
      items={[
        {
          label: t('customers.edit'),
          icon: 'create',
          onSelect: () => navigation.navigate('CustomerEditor', { customerId }),
        },
        {
          label: t('customers.addReminder'),
          icon: 'notifications',
          onSelect: () => navigation.navigate('ReminderEditor', { customerId }),
        },
        deleteItem,
      ]}
    />
  );
}
