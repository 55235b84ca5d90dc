import type { System } from '@/domain/system';

// PLACEHOLDER
export function SystemPicker(_props: {
  customerId?: string;
  onSelect(system: System): void;
  onClose(): void;
}) {
  return null;
}
