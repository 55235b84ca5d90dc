import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import { useDeleteMenuItem } from '@/components/useDeleteMenuItem';
import { countSystemDependents } from '@/database/deletionCounts';
import type { System } from '@/domain/system';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteSystem } from '@/services/deleteSystem';

import { confirmDeletion } from '../customers/confirmDeletion';

export function SystemMenuButton({ system }: { system: System }) {
  const { id: systemId, customerId, label } = system;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const deleteItem = useDeleteMenuItem({
    label: t('systems.delete'),
    requestConfirmation: async () =>
      confirmDeletion(t, label, await countSystemDependents(context.database, systemId)),
    deleteRecord: () => deleteSystem(context, systemId),
    successMessage: t('systems.deleted'),
  });
  return (
    <MenuButton
      title={label}
      items={[
        {
          label: t('systems.edit'),
          icon: 'create',
          onSelect: () => navigation.navigate('SystemEditor', { customerId, systemId }),
        },
        {
          label: t('systems.duplicate'),
          description: t('systems.duplicateHint'),
          icon: 'duplicate',
          onSelect: () =>
            navigation.navigate('SystemEditor', { customerId, duplicatedSystemId: systemId }),
        },
        {
          label: t('systems.openCustomer'),
          icon: 'storefront',
          onSelect: () => navigation.navigate('Customer', { customerId }, { pop: true }),
        },
        deleteItem,
      ]}
    />
  );
}
