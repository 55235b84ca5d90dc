import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Job } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { cancelJob } from '@/services/closeJob';
import { showConfirm } from '@/stores/dialogStore';

export function CancelJobButton({ job, onCancelled }: { job: Job; onCancelled(): void }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();
  const cancel = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('jobs.cancel.title'),
      message: t(job.earliestDate ? 'jobs.cancel.recheckMessage' : 'jobs.cancel.message'),
      confirmLabel: t('jobs.cancel.confirm'),
      cancelLabel: t('jobs.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelJob(context, job.id);
    onCancelled();
    navigation.goBack();
  });
  return <Button label={t('jobs.cancel.button')} variant="text" onPress={cancel.run} />;
}
