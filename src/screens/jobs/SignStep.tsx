import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import type { JobDetails } from '@/services/jobDetails';

import { JobSignatureCard } from './JobSignatureCard';
import type { DraftProps } from './useJobDraft';

export function SignStep({ details, draft, onChange }: DraftProps & { details: JobDetails }) {
  const { job, visit } = details;
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <TextField
          label={t('jobs.notes')}
          placeholder={t('jobs.notesPlaceholder')}
          value={draft.notes}
          onChangeText={(notes) => onChange({ notes })}
          maxLength={MAXIMUM_NOTE_LENGTH}
          multiline
        />
      </Card>
      {visit && !job.signaturePath ? (
        <Notice icon="create" message={t('visits.signsOnce')} />
      ) : (
        <JobSignatureCard job={job} />
      )}
    </>
  );
}
