import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function VisitScreen() {
  return <Screen title="Visit">{null}</Screen>;
}
