import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listStockShortages } from '@/database/jobParts';
import { toCalendarDate } from '@/domain/calendarDate';
import { listDoneAtOptions } from '@/domain/jobClosing';
import { findNextEntry, type Visit } from '@/domain/visit';
import { useServiceContext } from '@/hooks/useServiceContext';
import { closeJob } from '@/services/closeJob';
import type { JobDetails } from '@/services/jobDetails';
import { openVisitEntry } from '@/services/visits';
import { showAlert, showChoice, showConfirm } from '@/stores/dialogStore';
import { useFormats } from '@/stores/profileStore';

/** Gives a function that asks the closing questions, closes the job and continues its visit. */
export function useCloseJob({ job, visit }: JobDetails): () => Promise<void> {
  const { t } = useTranslation();
  const { formatDate, formatDayTitle, formatQuantity } = useFormats();
  const context = useServiceContext();
  const navigation = useNavigation();

  async function confirmShortages() {
    const shortages = await listStockShortages(context.database, job.id);
    if (shortages.length === 0) return true;
    const lines = shortages.map(
      ({ name, remainingQty }) => `${name}: ${formatQuantity(remainingQty)}`,
    );
    return showConfirm({
      title: t('jobs.close.shortageTitle'),
      message: [t('jobs.close.shortageMessage'), ...lines].join('\n'),
      icon: 'cube',
      tone: 'warning',
      confirmLabel: t('jobs.close.shortageConfirm'),
    });
  }

  async function confirmDoneAt(options: Date[]): Promise<Date | null> {
    const isUnsigned = !visit && !job.signaturePath && !job.isCustomerUnavailable;
    const message = t(isUnsigned ? 'jobs.close.unsignedMessage' : 'jobs.close.message');
    if (options.length > 1) {
      return showChoice({
        title: t('jobs.close.dateTitle'),
        message,
        choices: options.map((instant, index) => ({
          value: instant,
          label: formatDayTitle(toCalendarDate(instant)),
          description: t(index === 0 ? 'jobs.close.startDay' : 'jobs.close.today'),
          icon: 'calendar',
        })),
      });
    }
    const hasNextEntry = visit && findNextEntry(visit.entries, job.id);
    const isConfirmed = await showConfirm({
      title: t('jobs.close.title'),
      message,
      icon: 'checkmark-done',
      tone: 'success',
      confirmLabel: t(hasNextEntry ? 'visits.closeAndContinue' : 'jobs.close.confirm'),
    });
    return (isConfirmed && options[0]) || null;
  }

  async function continueVisit({ id: visitId, entries }: Visit) {
    const nextEntry = findNextEntry(entries, job.id);
    const jobId = nextEntry && (await openVisitEntry(context, visitId, nextEntry.id));
    navigation.dispatch(
      jobId ? StackActions.replace('Job', { jobId }) : StackActions.popTo('Visit', { visitId }),
    );
  }

  return async () => {
    const doneAtOptions = listDoneAtOptions(job, new Date());
    if (doneAtOptions.length === 0 && job.earliestDate) {
      return showAlert({
        title: t('jobs.recheck.tooEarlyTitle'),
        message: t('jobs.recheck.tooEarlyMessage', { date: formatDate(job.earliestDate) }),
        icon: 'time',
        tone: 'warning',
      });
    }
    if (!(await confirmShortages())) return;
    const doneAt = await confirmDoneAt(doneAtOptions);
    if (!doneAt) return;
    await closeJob(context, job.id, doneAt);
    context.device.feedback.playHaptic('success');
    if (visit) await continueVisit(visit);
  };
}
