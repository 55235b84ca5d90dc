import { QueryContent, type QueryContentProps } from './QueryContent';
import { Screen } from './Screen';

/**
 * `QueryContent` for a screen whose header depends on its data: `children` renders the `Screen`.
 * Once loaded it stays mounted, so a failed reload cannot discard a form.
 */
export function QueryScreen<Value>({
  title,
  query,
  children,
}: QueryContentProps<Value> & { title: string }) {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
