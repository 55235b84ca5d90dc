import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Visit, VisitEntry } from '@/domain/visit';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { cancelVisit, finishVisit, openVisitEntry, skipVisitEntries } from '@/services/visits';
import { showChoice, showConfirm, showPrompt } from '@/stores/dialogStore';

const SKIP_REASONS = ['noAccess', 'inUse', 'outOfService', 'noTime', 'other'] as const;

export function useVisitActions({ id: visitId }: Visit) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useNavigation();

  async function askSkipReason(title: string) {
    const reason = await showChoice({
      title,
      message: t('visits.skip.message'),
      choices: SKIP_REASONS.map((value) => ({ value, label: t(`visits.skip.reasons.${value}`) })),
    });
    if (reason !== 'other') return reason && t(`visits.skip.reasons.${reason}`);
    const confirmLabel = t('visits.skip.confirm');
    return showPrompt({ title, label: t('visits.skip.reason'), confirmLabel });
  }

  const openEntry = useAction(async (entry: VisitEntry) => {
    const jobId = entry.jobId ?? (await openVisitEntry(context, visitId, entry.id));
    navigation.navigate('Job', { jobId });
  });

  const skipEntries = useAction(async (entries: VisitEntry[], title: string) => {
    const reason = await askSkipReason(title);
    const entryIds = entries.map(({ id }) => id);
    if (reason) await skipVisitEntries(context, visitId, entryIds, reason);
  });

  const finishUnsigned = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('visits.unsigned.title'),
      message: t('visits.unsigned.message'),
      confirmLabel: t('visits.unsigned.confirm'),
    });
    if (isConfirmed) await finishVisit(context, visitId, null);
  });

  const cancel = useAction(async () => {
    const isConfirmed = await showConfirm({
      title: t('visits.cancel.title'),
      message: t('visits.cancel.message'),
      confirmLabel: t('visits.cancel.confirm'),
      cancelLabel: t('visits.cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelVisit(context, visitId);
    navigation.goBack();
  });

  return { openEntry, skipEntries, finishUnsigned, cancel };
}
