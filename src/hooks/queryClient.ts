import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';

import type { Database, Session } from '@/database/connection';
import { findReadTables, isAnyTableChanged, type TableChange } from '@/database/tableNames';

/** The first element of every database query's key. Other queries ignore commits. */
export const DATABASE_KEY = 'database';

/** A loaded value with the tables that its queries read. */
export interface TrackedValue<Value> {
  value: Value;
  tableNames: string[];
}

export async function loadTrackedValue<Value>(
  database: Database,
  load: (session: Session) => Promise<Value>,
): Promise<TrackedValue<Value>> {
  const tableNames: string[] = [];
  const value = await load({
    ...database,
    queryRows(sql, parameters) {
      tableNames.push(...findReadTables(sql));
      return database.queryRows(sql, parameters);
    },
  });
  return { value, tableNames };
}

function isQueryOutdated(query: Query, change: TableChange): boolean {
  const data = query.state.data as
    TrackedValue<unknown> | InfiniteData<TrackedValue<unknown>> | undefined;
  if (!data || query.state.fetchStatus === 'fetching') return true;
  const loads = 'pages' in data ? data.pages : [data];
  return loads.some(({ tableNames }) => isAnyTableChanged(change, tableNames));
}

/** A client that reloads each mounted query after a commit to a table that it read. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Nothing outlives its screen, so an editor never starts from an old value.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
  database.subscribeToChanges((change) => {
    const outdatedQueries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [DATABASE_KEY], predicate: (query) => isQueryOutdated(query, change) });
    const filters = { predicate: (query: Query) => outdatedQueries.includes(query) };
    // Invalidation alone would keep a first load that started before the commit.
    void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
  });
  return queryClient;
}
