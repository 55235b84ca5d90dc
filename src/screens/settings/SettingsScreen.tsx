import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
