import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';

import { NameplateTile } from './NameplateTile';

interface NameplateFieldProps {
  path: string | null;
  onPick(): void;
  onRemove(): void;
}

export function NameplateField({ path, onPick, onRemove }: NameplateFieldProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <NameplateTile path={path} isLoading={false} onAdd={onPick} />
      {path === null ? (
        <Stack grow>
          <AppText variant="bodyStrong">{t('systems.nameplate.photo')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('systems.nameplate.hint')}
          </AppText>
        </Stack>
      ) : (
        <Row gap="sm" justify="flex-end" style={{ flex: 1 }}>
          <IconButton icon="camera" label={t('systems.nameplate.replace')} onPress={onPick} />
          <IconButton
            icon="trash"
            label={t('systems.nameplate.remove')}
            color="danger"
            onPress={onRemove}
          />
        </Row>
      )}
    </Row>
  );
}
