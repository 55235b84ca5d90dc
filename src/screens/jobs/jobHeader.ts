import type { JobSnapshot } from '@/domain/job';

export function buildJobHeader({ system, customer }: Pick<JobSnapshot, 'system' | 'customer'>) {
  return {
    title: system.label,
    subtitle: [customer.name, system.refrigerantCode].filter(Boolean).join(' · '),
  };
}
