import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ToastHost';
import { COUNTED_RECORDS } from '@/domain/backup';
import { toCalendarDate } from '@/domain/calendarDate';
import { FREE_CUSTOMER_LIMIT } from '@/domain/proPolicy';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { deliverBackup, exportBackup } from '@/services/backup/exportBackup';
import { discardStagedBackup, restoreBackup } from '@/services/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@/services/backup/stageBackup';
import { runWithProgress, showAlert, showChoice, showConfirm } from '@/stores/dialogStore';
import { useFormats, useIsPro } from '@/stores/profileStore';

export function useBackupActions() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const formats = useFormats();
  const isPro = useIsPro();
  const { documentPicker, fileStore, shell } = context.device;

  /** A locked screen would suspend the app in the middle of a long copy. */
  function runAwake<Result>(...progressArguments: Parameters<typeof runWithProgress<Result>>) {
    const allowSleep = shell.keepScreenAwake();
    return runWithProgress(...progressArguments).finally(allowSleep);
  }

  function describeBackup({ createdAt, counts, fileSizes }: StagedBackup) {
    const instant = new Date(createdAt);
    const contents = [
      ...COUNTED_RECORDS.map((name) => t(`backup.counts.${name}`, { count: counts[name] })),
      t('backup.counts.files', { count: fileSizes.size }),
    ];
    const paragraphs = [
      t('backup.restore.summary', {
        date: formats.formatDate(toCalendarDate(instant)),
        time: formats.formatTime(instant),
        contents: contents.join(', '),
      }),
      t('backup.restore.warning'),
    ];
    if (!isPro && counts.customers > FREE_CUSTOMER_LIMIT)
      paragraphs.push(t('backup.restore.freeTier'));
    return paragraphs.join('\n\n');
  }

  const exportAction = useAction(async () => {
    const destination = await showChoice({
      title: t('backup.export.destinationTitle'),
      choices: [
        {
          value: 'directory' as const,
          label: t('backup.export.saveToDirectory'),
          description: t('backup.export.saveToDirectoryHint'),
          icon: 'folder-open',
        },
        {
          value: 'shareSheet' as const,
          label: t('common.share'),
          description: t('backup.export.shareHint'),
          icon: 'share-social',
        },
      ],
    });
    if (!destination) return;
    const isDelivered = await runAwake(t('backup.export.progress'), async (reportProgress) =>
      deliverBackup(context, await exportBackup(context, reportProgress), destination),
    );
    if (isDelivered && destination === 'directory') showToast(t('backup.export.saved'));
  });

  const restoreAction = useAction(async () => {
    const staged = await runAwake(t('backup.restore.checking'), async () => {
      // Providers label a zip in several ways, so the content decides.
      const picked = await documentPicker.pickDocument({ mimeTypes: ['*/*'] });
      return (
        picked && stageBackup(context, picked.path).finally(() => fileStore.delete(picked.path))
      );
    });
    if (!staged) return;
    const isConfirmed = await showConfirm({
      title: t('backup.restore.confirmTitle'),
      message: describeBackup(staged),
      confirmLabel: t('backup.restore.confirm'),
      icon: 'swap-horizontal',
      tone: 'warning',
      isDestructive: true,
    });
    if (!isConfirmed) return discardStagedBackup(context, staged);
    await runAwake(t('backup.restore.progress'), (reportProgress) =>
      restoreBackup(context, staged, reportProgress),
    );
    await showAlert({
      title: t('backup.restore.doneTitle'),
      message: t('backup.restore.doneMessage'),
      icon: 'checkmark-circle',
      tone: 'success',
    });
  });

  return { exportAction, restoreAction };
}
