import type { ScreenProps } from '@/routes';

import { JobScanner } from './JobScanner';
import { StockScanner } from './StockScanner';

export function ScannerScreen({ navigation, route: { params } }: ScreenProps<'Scanner'>) {
  if (params.mode === 'job') return <JobScanner jobId={params.jobId} />;
  return (
    <StockScanner mode={params.mode} onChangeMode={(mode) => navigation.setParams({ mode })} />
  );
}
