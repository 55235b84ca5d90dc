import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Screen } from '@/components/Screen';
import { finalizeDraft } from '@/domain/jobClosing';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { QuoteFaultsButton } from '@/screens/quotes/QuoteFaultsButton';
import type { JobDetails } from '@/services/jobDetails';
import { removeJobSignature } from '@/services/jobFiles';
import { showConfirm } from '@/stores/dialogStore';

import { buildJobHeader } from './jobHeader';
import { JobRecordCards } from './JobRecordCards';
import { SignaturePreview } from './SignaturePreview';
import { useCloseJob } from './useCloseJob';

interface SignedJobViewProps {
  details: JobDetails;
  signaturePath: string;
}

/** An open job is read-only while it is signed, so that the report prints what was signed for. */
export function SignedJobView({ details, signaturePath }: SignedJobViewProps) {
  const { job, system, photos, parts, movements } = details;
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  const close = useAction(useCloseJob(details));

  const edit = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('jobs.signature.removeTitle'),
      message: t('jobs.signature.removeMessage'),
      confirmLabel: t('jobs.signature.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await removeJobSignature(context, job.id);
  });

  return (
    <Screen
      {...buildJobHeader(details)}
      footer={<Button label={t('jobs.close.button')} icon="checkmark-done" onPress={close.run} />}
    >
      <Card title={t('jobs.signature.title')}>
        <SignaturePreview path={signaturePath} signerName={job.signerName} />
        <AppText variant="caption" color="textSecondary">
          {t('jobs.errors.signed')}
        </AppText>
        <Columns>
          <Button
            label={t('jobs.signature.again')}
            variant="secondary"
            onPress={() => navigation.navigate('Signature', { ownerType: 'job', ownerId: job.id })}
          />
          <Button label={t('jobs.signature.editJob')} variant="secondary" onPress={edit.run} />
        </Columns>
      </Card>
      <QuoteFaultsButton job={job} />
      <JobRecordCards
        record={finalizeDraft(job, system.refrigerantCode)}
        photos={photos}
        parts={parts}
        movements={movements}
      />
    </Screen>
  );
}
