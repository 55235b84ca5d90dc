import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/useDatabaseQuery';

import { ErrorCard } from './ErrorCard';
import { Skeleton } from './Skeleton';

interface QueryCardProps<Value> {
  title: string;
  query: QueryState<Value>;
  children(data: Value): ReactNode;
}

/** `QueryContent` for one card among others: `children` renders the card. */
export function QueryCard<Value>({ title, query, children }: QueryCardProps<Value>) {
  if (query.error) return <ErrorCard title={title} error={query.error} onRetry={query.reload} />;
  return query.data === undefined ? <Skeleton rowCount={1} /> : children(query.data);
}
