import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';

import { useBackupStatus } from './useBackupStatus';

export function BackupRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useBackupStatus();
  return (
    <ListRow
      icon={status?.isOverdue ? 'warning' : 'shield-checkmark'}
      tone={status?.isOverdue ? 'warning' : 'primary'}
      title={t('backup.title')}
      subtitle={status?.text}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
