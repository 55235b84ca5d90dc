import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function NewJobScreen() {
  return <Screen title="NewJob">{null}</Screen>;
}
