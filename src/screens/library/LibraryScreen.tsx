import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function LibraryScreen() {
  return <Screen title="Library">{null}</Screen>;
}
