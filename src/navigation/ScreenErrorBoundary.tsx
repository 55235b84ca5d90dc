import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';

/** Keeps one screen's crash from blanking the app. */
export function ScreenErrorBoundary({ isTab, children }: { isTab?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <ErrorBoundary
      renderFallback={(error, retry) => (
        <Screen title="Coldwright" isTab={isTab}>
          <ErrorState title={t('common.errors.crashTitle')} error={error} onRetry={retry} />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
