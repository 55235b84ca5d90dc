import { useNavigation } from '@react-navigation/native';

import type { Translate } from '@/i18n';
import { showConfirm } from '@/stores/dialogStore';

import type { MenuItem } from './MenuButton';
import { showToast } from './ToastHost';

export function showDeleteConfirm(t: Translate, title: string, message: string): Promise<boolean> {
  return showConfirm({
    title,
    message,
    icon: 'trash',
    tone: 'danger',
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}

interface DeleteMenuItemOptions {
  label: string;
  requestConfirmation(): Promise<boolean>;
  deleteRecord(): Promise<void>;
  successMessage: string;
}

/** A menu item that asks, deletes the screen's record and closes the screen. */
export function useDeleteMenuItem(options: DeleteMenuItemOptions): MenuItem {
  const { label, requestConfirmation, deleteRecord, successMessage } = options;
  const navigation = useNavigation();

  async function confirmAndDelete() {
    if (!(await requestConfirmation())) return;
    await deleteRecord();
    navigation.goBack();
    showToast(successMessage);
  }

  return { label, icon: 'trash', isDestructive: true, onSelect: confirmAndDelete };
}
