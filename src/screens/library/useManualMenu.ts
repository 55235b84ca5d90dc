import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { renameManual } from '@/database/manuals';
import type { Manual } from '@/domain/manual';
import { type Action, useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deleteManual } from '@/services/deleteManual';
import { type Choice, showChoice, showConfirm, showPrompt } from '@/stores/dialogStore';

import { useIndexingRetry } from './useIndexingRetry';

export function useManualMenu(manual: Manual, onShowSystems: () => void): Action<[]> {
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

  return useAction(async () => {
    type MenuChoice = Choice<() => Promise<void> | void>;
    const retryChoice: MenuChoice = {
      value: retryAction.run,
      label: t('library.indexing.retry'),
      description: t('library.indexing.failed', { count: manual.failedPageCount }),
      icon: 'refresh',
    };
    const choices: MenuChoice[] = [
      { value: promptForTitle, label: t('common.rename'), icon: 'pencil' },
      { value: onShowSystems, label: t('library.systems.title'), icon: 'link' },
      ...(manual.failedPageCount > 0 ? [retryChoice] : []),
      { value: confirmDeletion, label: t('common.delete'), icon: 'trash', isDestructive: true },
    ];
    const runChoice = await showChoice({ title: manual.title, choices });
    await runChoice?.();
  });
}
