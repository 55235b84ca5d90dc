import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SpreadsheetsScreen() {
  return <Screen title="Spreadsheets">{null}</Screen>;
}
