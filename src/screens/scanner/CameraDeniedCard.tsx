import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';

export function CameraDeniedCard({ onTypeCode }: { onTypeCode(): void }) {
  const { t } = useTranslation();
  const { shell } = useServiceContext().device;
  const openSettings = useAction(() => shell.openAppSettings());
  return (
    <Card>
      <Row>
        <IconBox icon="videocam-off" tone="warning" size={48} />
        <Stack grow>
          <AppText variant="cardTitle" role="heading">
            {t('scanner.denied.title')}
          </AppText>
        </Stack>
      </Row>
      <AppText color="textSecondary">{t('scanner.denied.message')}</AppText>
      <Stack gap="sm">
        <Button label={t('common.openSettings')} onPress={openSettings.run} />
        <Button
          label={t('scanner.typeCode')}
          icon="keypad-outline"
          variant="secondary"
          onPress={onTypeCode}
        />
      </Stack>
    </Card>
  );
}
