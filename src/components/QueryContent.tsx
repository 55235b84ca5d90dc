import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '@/hooks/useDatabaseQuery';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

export interface QueryContentProps<Value> {
  query: QueryState<Value | null>;
  children(data: Value): ReactNode;
}

/** Shows the loading, error and deleted (`null`) states of a query, or else its data. */
export function QueryContent<Value>({ query, children }: QueryContentProps<Value>) {
  const { t } = useTranslation();
  if (query.error) return <ErrorState error={query.error} onRetry={query.reload} />;
  if (query.data === undefined) return <Skeleton />;
  if (query.data === null) {
    return (
      <EmptyState
        icon="trash-outline"
        tone="neutral"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      />
    );
  }
  return children(query.data);
}
