import type { JobKind } from '@/domain/job';
import type { IconName } from '@/theme';

export const JOB_KIND_ICONS: Record<JobKind, IconName> = {
  service: 'clipboard',
  repair: 'build',
  installation: 'hammer',
  leakRecheck: 'water',
};
