import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function TodayScreen() {
  return (
    <Screen title="Today" isTab>
      {null}
    </Screen>
  );
}
