import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function ToolsScreen() {
  return (
    <Screen title="Tools" isTab>
      {null}
    </Screen>
  );
}
