import type { Customer } from '@/domain/customer';

// PLACEHOLDER
export function CustomerPicker(_props: { onSelect(customer: Customer): void; onClose(): void }) {
  return null;
}
