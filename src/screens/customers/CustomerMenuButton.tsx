import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/ToastHost';
import { countCustomerDependents } from '@/database/deletionCounts';
import type { Customer } from '@/domain/customer';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteCustomer } from '@/services/deleteCustomer';
import { showChoice } from '@/stores/dialogStore';

import { confirmDeletion } from './confirmDeletion';

export function CustomerMenuButton({ customer }: { customer: Customer }) {
  const { id: customerId, name } = customer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();

  async function confirmAndDelete() {
    const counts = await countCustomerDependents(context.database, customerId);
    if (!(await confirmDeletion(t, name, counts))) return;
    await deleteCustomer(context, customerId);
    navigation.goBack();
    showToast(t('customers.deleted'));
  }

  const openMenu = useAction(async () => {
    const choice = await showChoice<'edit' | 'reminder' | 'delete'>({
      title: name,
      choices: [
        { value: 'edit', label: t('customers.edit'), icon: 'create' },
        { value: 'reminder', label: t('customers.addReminder'), icon: 'notifications' },
        { value: 'delete', label: t('customers.delete'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'edit') navigation.navigate('CustomerEditor', { customerId });
    if (choice === 'reminder') navigation.navigate('ReminderEditor', { customerId });
    if (choice === 'delete') await confirmAndDelete();
  });

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('common.moreActions')}
      variant="header"
      onPress={openMenu.run}
    />
  );
}
