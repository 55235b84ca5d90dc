import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { usePhotoPicker } from '@/components/usePhotoPicker';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { removeLogo, saveLogo } from '@/services/saveLogo';
import { useProfile } from '@/stores/profileStore';

import { BusinessLogo } from './BusinessLogo';

export function LogoCard() {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { logoPath } = useProfile();
  const { pickPhotos } = usePhotoPicker();
  const removeAction = useAction(() => removeLogo(context));
  const chooseAction = useAction(async () => {
    const [sourcePath] = await pickPhotos({ source: 'library', selectionLimit: 1 });
    if (sourcePath) await saveLogo(context, sourcePath);
  });

  return (
    <Card>
      <Row>
        <BusinessLogo path={logoPath} size={72} />
        <Stack grow>
          <AppText variant="cardTitle" role="heading">
            {t('settings.business.logo')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('settings.business.logoHint')}
          </AppText>
        </Stack>
      </Row>
      <Columns>
        <Button
          label={t('settings.business.chooseLogo')}
          variant="secondary"
          icon="image-outline"
          isLoading={chooseAction.isRunning}
          onPress={chooseAction.run}
        />
        {logoPath !== null && (
          <Button label={t('common.remove')} variant="dangerSecondary" onPress={removeAction.run} />
        )}
      </Columns>
    </Card>
  );
}
