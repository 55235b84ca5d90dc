import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/ToastHost';
import { countSystemDependents } from '@/database/deletionCounts';
import type { System } from '@/domain/system';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteSystem } from '@/services/deleteSystem';
import { showChoice } from '@/stores/dialogStore';

import { confirmDeletion } from '../customers/confirmDeletion';

export function SystemMenuButton({ system }: { system: System }) {
  const { id: systemId, customerId, label } = system;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();

  async function confirmAndDelete() {
    const counts = await countSystemDependents(context.database, systemId);
    if (!(await confirmDeletion(t, label, counts))) return;
    await deleteSystem(context, systemId);
    navigation.goBack();
    showToast(t('systems.deleted'));
  }

  const openMenu = useAction(async () => {
    const choice = await showChoice<'edit' | 'duplicate' | 'customer' | 'delete'>({
      title: label,
      choices: [
        { value: 'edit', label: t('systems.edit'), icon: 'create' },
        {
          value: 'duplicate',
          label: t('systems.duplicate'),
          description: t('systems.duplicateHint'),
          icon: 'duplicate',
        },
        { value: 'customer', label: t('systems.openCustomer'), icon: 'storefront' },
        { value: 'delete', label: t('systems.delete'), icon: 'trash', isDestructive: true },
      ],
    });
    if (choice === 'edit') navigation.navigate('SystemEditor', { customerId, systemId });
    if (choice === 'duplicate') {
      navigation.navigate('SystemEditor', { customerId, duplicatedSystemId: systemId });
    }
    if (choice === 'customer') navigation.navigate('Customer', { customerId }, { pop: true });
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
