import { useTranslation } from 'react-i18next';

import { useServiceContext } from '@/hooks/useServiceContext';

import { showToast } from './ToastHost';

/** Returns a function that puts text on the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServiceContext().device;
  return async (text) => {
    await sharing.copyText(text);
    showToast(t('common.copied'));
  };
}
