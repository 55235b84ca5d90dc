import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ManualPhotosScreen() {
  return <Screen title="ManualPhotos">{null}</Screen>;
}
