import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SpreadsheetImportScreen() {
  return <Screen title="SpreadsheetImport">{null}</Screen>;
}
