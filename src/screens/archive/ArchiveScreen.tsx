import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ArchiveScreen() {
  return <Screen title="Archive">{null}</Screen>;
}
