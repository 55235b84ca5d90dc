import type { LeakCheckInput } from '@/domain/leakCheck';

// PLACEHOLDER
export function LeakCheckSummary(_props: { input: LeakCheckInput }) {
  return null;
}
