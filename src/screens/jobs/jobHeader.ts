import type { JobSnapshot } from '@/domain/job';

export function buildJobHeader({ system, customer }: Pick<JobSnapshot, 'system' | 'customer'>) {
  return {
    title: system.label,
    // The refrigerant comes first, because a long customer name is truncated.
    subtitle: [system.refrigerantCode, customer.name].filter(Boolean).join(' · '),
  };
}
