import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { SwitchField } from '@/components/fields/SwitchField';
import { updateOpenJob } from '@/database/jobs';
import type { Job } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { removeJobSignature } from '@/services/jobFiles';
import { showConfirm } from '@/stores/dialogStore';

import { SignaturePreview } from './SignaturePreview';

export function JobSignatureCard({ job }: { job: Job }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  const openSignature = () =>
    navigation.navigate('Signature', { ownerType: 'job', ownerId: job.id });

  const setUnavailable = useAction((isCustomerUnavailable: boolean) =>
    context.database.runTransaction((session) =>
      updateOpenJob(session, job.id, { isCustomerUnavailable }),
    ),
  );

  const remove = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('jobs.signature.removeTitle'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeJobSignature(context, job.id);
  });

  if (job.signaturePath) {
    return (
      <Card title={t('jobs.signature.title')}>
        <SignaturePreview path={job.signaturePath} signerName={job.signerName} />
        <Columns>
          <Button label={t('jobs.signature.again')} variant="secondary" onPress={openSignature} />
          <Button label={t('common.remove')} variant="dangerSecondary" onPress={remove.run} />
        </Columns>
      </Card>
    );
  }
  return (
    <Card title={t('jobs.signature.title')}>
      <Button
        label={t('jobs.signature.collect')}
        icon="create"
        variant="secondary"
        onPress={openSignature}
      />
      <SwitchField
        label={t('jobs.signature.unavailable')}
        value={job.isCustomerUnavailable}
        onChange={setUnavailable.run}
      />
    </Card>
  );
}
