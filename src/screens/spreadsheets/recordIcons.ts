import type { ExportKind } from '@/services/spreadsheets/exportSpreadsheet';
import type { IconName } from '@/theme';

export const RECORD_ICONS: Record<ExportKind, IconName> = {
  customers: 'people',
  systems: 'snow',
  parts: 'cube',
  jobs: 'construct',
};
