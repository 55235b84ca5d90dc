import { Screen } from '@/components/Screen';

// PLACEHOLDER
export function BackupScreen() {
  return <Screen title="Backup">{null}</Screen>;
}
