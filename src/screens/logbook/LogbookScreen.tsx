import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function LogbookScreen() {
  return <Screen title="Logbook">{null}</Screen>;
}
