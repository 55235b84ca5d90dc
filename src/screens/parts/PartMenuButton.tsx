import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/MenuButton';
import { showDeleteConfirm, useDeleteMenuItem } from '@/components/useDeleteMenuItem';
import { deletePart } from '@/database/parts';
import type { Part } from '@/domain/part';
import { useServiceContext } from '@/hooks/useServiceContext';

export function PartMenuButton({ part }: { part: Part }) {
  const { id: partId, name } = part;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServiceContext();
  const deleteItem = useDeleteMenuItem({
    label: t('parts.deletion.label'),
    requestConfirmation: () =>
      showDeleteConfirm(t, t('parts.deletion.title', { name }), t('parts.deletion.message')),
    deleteRecord: () => deletePart(database, partId),
    successMessage: t('parts.deletion.deleted'),
  });
  return (
    <MenuButton
      title={name}
      items={[
        {
          label: t('common.edit'),
          icon: 'create',
          onSelect: () => navigation.navigate('PartEditor', { partId }),
        },
        deleteItem,
      ]}
    />
  );
}
