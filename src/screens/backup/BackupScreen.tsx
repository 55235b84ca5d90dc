import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';

import { useBackupActions } from './useBackupActions';
import { useBackupStatus } from './useBackupStatus';

export function BackupScreen() {
  const { t } = useTranslation();
  const status = useBackupStatus();
  const { exportAction, restoreAction } = useBackupActions();
  const isCurrent = status?.hasExport && !status.isOverdue;

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <Button
          label={t('backup.export.action')}
          icon="download-outline"
          onPress={exportAction.run}
        />
      }
    >
      <Card>
        <Row>
          <IconBox
            icon={isCurrent ? 'shield-checkmark' : 'shield-half'}
            tone={isCurrent ? 'success' : 'warning'}
            size={48}
          />
          <Stack grow>
            <AppText variant="cardTitle" role="heading">
              {t('backup.export.title')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {status?.text}
            </AppText>
          </Stack>
        </Row>
        <AppText color="textSecondary">{t('backup.export.description')}</AppText>
        <Notice icon="lock-open" message={t('backup.export.privacy')} />
      </Card>
      <Card title={t('backup.restore.title')}>
        <AppText color="textSecondary">{t('backup.restore.description')}</AppText>
        <Button
          label={t('backup.restore.action')}
          variant="secondary"
          icon="folder-open-outline"
          onPress={restoreAction.run}
        />
      </Card>
    </Screen>
  );
}
