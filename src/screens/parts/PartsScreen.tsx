import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function PartsScreen() {
  return (
    <Screen title="Parts" isTab>
      {null}
    </Screen>
  );
}
