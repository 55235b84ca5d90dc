import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { listOpenSystemJobs } from '@/database/jobs';
import { JOB_KINDS, type JobKind } from '@/domain/job';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { startJob } from '@/services/startJob';
import { type Choice, showChoice } from '@/stores/dialogStore';

import { JOB_KIND_ICONS } from './jobKindIcons';

type StartChoice = Choice<{ kind: JobKind; jobId?: string }>;

export function StartJobButton({ systemId }: { systemId: string }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();

  const start = useAction(async () => {
    const openJobs = await listOpenSystemJobs(context.database, systemId);
    const resumeChoices = openJobs
      .filter((job) => job.status === 'inProgress')
      .map(({ id, kind }): StartChoice => ({
        value: { kind, jobId: id },
        label: t('jobs.start.resume'),
        description: t(`jobs.kind.${kind}`),
        icon: 'play',
      }));
    const kindChoices = JOB_KINDS.map((kind): StartChoice => ({
      value: { kind },
      label: t(`jobs.kind.${kind}`),
      description: t(`jobs.kindHint.${kind}`),
      icon: JOB_KIND_ICONS[kind],
    }));
    const choice = await showChoice({
      title: t('jobs.start.kind'),
      choices: [...resumeChoices, ...kindChoices],
    });
    if (!choice) return;
    const jobId = choice.jobId ?? (await startJob(context, { systemId, kind: choice.kind }));
    navigation.navigate('Job', { jobId });
  });

  return <Button label={t('jobs.start.button')} icon="play" onPress={start.run} />;
}
