import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuButton, type MenuItem } from '@/components/MenuButton';
import { renameManual } from '@/database/manuals';
import type { Manual } from '@/domain/manual';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteManual } from '@/services/deleteManual';
import { showConfirm, showPrompt } from '@/stores/dialogStore';

import { useIndexingRetry } from './useIndexingRetry';

interface ManualMenuButtonProps {
  manual: Manual;
  onShowSystems(): void;
}

export function ManualMenuButton({ manual, onShowSystems }: ManualMenuButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useServiceContext();
  const retryAction = useIndexingRetry(manual.id);

  async function promptForTitle() {
    const title = await showPrompt({
      title: t('common.rename'),
      label: t('library.manualTitle'),
      confirmLabel: t('common.save'),
      initialText: manual.title,
    });
    if (title !== null) await renameManual(context.database, manual.id, title);
  }

  async function confirmDeletion() {
    const isConfirmed = await showConfirm({
      title: t('library.delete.title'),
      message: t('library.delete.message', { title: manual.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteManual(context, manual.id);
    navigation.goBack();
  }

  const retryItem: MenuItem = {
    label: t('library.indexing.retry'),
    description: t('library.indexing.failed', { count: manual.failedPageCount }),
    icon: 'refresh',
    onSelect: retryAction.run,
  };
  const items: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil', onSelect: promptForTitle },
    { label: t('library.systems.title'), icon: 'link', onSelect: onShowSystems },
    ...(manual.failedPageCount > 0 ? [retryItem] : []),
    { label: t('common.delete'), icon: 'trash', isDestructive: true, onSelect: confirmDeletion },
  ];
  return <MenuButton title={manual.title} items={items} />;
}
