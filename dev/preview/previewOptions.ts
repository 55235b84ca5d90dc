import type { PurchaseResult } from '@/device/billing';

/** The query parameters of the preview. docs/development.md lists them. */
export interface PreviewOptions {
  /** Set only when the stored data is to be replaced. */
  data: 'demo' | 'empty' | null;
  tier: 'free' | 'pro';
  languageTag: string;
  billing: PurchaseResult | 'legacy' | 'owned';
  deniedPermissions: string[];
  failure: 'database' | 'diskFull' | 'readError' | 'readPending' | null;
  /** The table whose reads `readError` and `readPending` affect. */
  table: string;
}

export function readPreviewOptions(): PreviewOptions {
  const url = new URL(location.href);
  const parameters = url.searchParams;
  const options = {
    data: parameters.get('data'),
    tier: parameters.get('tier') ?? (parameters.get('data') === 'empty' ? 'free' : 'pro'),
    languageTag: parameters.get('language') ?? navigator.language,
    billing: parameters.get('billing') ?? 'purchased',
    deniedPermissions: parameters.get('deny')?.split(',') ?? [],
    failure: parameters.get('failure'),
    table: parameters.get('table') ?? 'customers',
  } as PreviewOptions;
  // A reload is a restart of the app, so it must not replace the data again.
  parameters.delete('data');
  history.replaceState(null, '', url);
  return options;
}
