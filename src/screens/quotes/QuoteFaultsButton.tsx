import type { Job } from '@/domain/job';

// PLACEHOLDER
export function QuoteFaultsButton(_props: { job: Job }) {
  return null;
}
