import { useTranslation } from 'react-i18next';

import { getBackupState } from '@/database/backup';
import { isBackupOverdue } from '@/domain/backup';
import { toCalendarDate } from '@/domain/calendarDate';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useToday';
import { useFormats } from '@/stores/profileStore';

/** `null` while it loads. */
export function useBackupStatus(): { text: string; hasExport: boolean; isOverdue: boolean } | null {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  const { data: state } = useDatabaseQuery(['backupState', today], getBackupState);
  if (!state) return null;
  return {
    text: state.lastExportAt
      ? t('backup.lastExport', { date: formatDate(toCalendarDate(new Date(state.lastExportAt))) })
      : t('backup.neverExported'),
    hasExport: state.lastExportAt !== null,
    isOverdue: isBackupOverdue(state, today),
  };
}
