import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { BACKUP_PROMPT_AFTER_DAYS } from '@/domain/backup';

import { useBackupStatus } from './useBackupStatus';

/** Renders nothing unless a backup is overdue. */
export function BackupPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useBackupStatus()?.isOverdue) return null;
  return (
    <ListCard>
      <ListRow
        icon="shield-half"
        tone="warning"
        title={t('backup.prompt.title')}
        subtitle={t('backup.prompt.message', { dayCount: BACKUP_PROMPT_AFTER_DAYS })}
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
