import type { System } from '@/domain/system';

// PLACEHOLDER
export function SystemPlanCard(_props: { system: System }) {
  return null;
}
