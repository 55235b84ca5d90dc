import type { JobDraft } from '@/domain/job';
import type { JobDetails } from '@/services/jobDetails';

export interface StepProps {
  details: JobDetails;
  draft: JobDraft;
  onChange(changes: Partial<JobDraft>): void;
}
