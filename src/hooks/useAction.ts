import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProRequiredError } from '@/domain/proPolicy';
import type { Translate } from '@/i18n';
import { describeError } from '@/i18n/errors';
import { showAlert } from '@/stores/dialogStore';

import { useRequirePro } from './useRequirePro';

export interface Action<Arguments extends unknown[]> {
  run(...actionArguments: Arguments): void;
  isRunning: boolean;
}

export function showErrorAlert(error: unknown, t: Translate): Promise<void> {
  return showAlert({
    title: t('common.errors.actionTitle'),
    message: describeError(error, t),
    icon: 'alert-circle',
    tone: 'danger',
  });
}

/**
 * Wraps what a button does. A tap while it runs is ignored and a failure is shown.
 * A `ProRequiredError` opens the paywall, and a purchase runs the action again.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const requirePro = useRequirePro();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function runWithPaywall(actionArguments: Arguments) {
    try {
      await action(...actionArguments);
    } catch (error) {
      if (!(error instanceof ProRequiredError)) throw error;
      if (await requirePro(error.feature)) await action(...actionArguments);
    }
  }

  function run(...actionArguments: Arguments) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void runWithPaywall(actionArguments)
      .catch((error: unknown) => void showErrorAlert(error, t))
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
