import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { Notice } from '@/components/Notice';
import { MAXIMUM_NOTE_LENGTH } from '@/domain/textLimits';
import { QuoteFaultsButton } from '@/screens/quotes/QuoteFaultsButton';

import type { StepProps } from './stepProps';

export function SignStep({ details, draft, onChange, onSign }: StepProps & { onSign(): void }) {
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
      {visit ? (
        <Notice icon="create" message={t('visits.signsOnce')} />
      ) : (
        <Card title={t('jobs.signature.title')}>
          <Button
            label={t('jobs.signature.collect')}
            icon="create"
            variant="secondary"
            onPress={onSign}
          />
          <SwitchField
            label={t('jobs.signature.unavailable')}
            value={draft.isCustomerUnavailable}
            onChange={(isCustomerUnavailable) => onChange({ isCustomerUnavailable })}
          />
        </Card>
      )}
      <QuoteFaultsButton job={job} />
    </>
  );
}
