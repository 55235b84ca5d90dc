import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function MoreScreen() {
  return (
    <Screen title="More" isTab>
      {null}
    </Screen>
  );
}
