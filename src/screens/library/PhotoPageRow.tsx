import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

const THUMBNAIL_SIZE = 76;

interface PhotoPageRowProps {
  path: string;
  pageNumber: number;
  isLast: boolean;
  onMove(offset: -1 | 1): void;
  onRemove(): void;
}

export function PhotoPageRow({ path, pageNumber, isLast, onMove, onRemove }: PhotoPageRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('library.page', { pageNumber });
  return (
    <Row style={{ paddingVertical: spacing.md }}>
      <Touchable
        aria-label={t('library.photos.view', { pageNumber })}
        onPress={() => navigation.navigate('FileViewer', { path, kind: 'photo', title })}
      >
        <Thumbnail path={path} size={THUMBNAIL_SIZE} />
      </Touchable>
      <Stack grow gap="xs">
        <AppText variant="bodyStrong">{title}</AppText>
        <Row gap="sm">
          <IconButton
            icon="arrow-up"
            label={t('library.photos.moveUp', { pageNumber })}
            disabled={pageNumber === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('library.photos.moveDown', { pageNumber })}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <Row justify="flex-end" style={{ flex: 1 }}>
            <IconButton
              icon="trash-outline"
              label={t('library.photos.remove', { pageNumber })}
              variant="plain"
              color="danger"
              onPress={onRemove}
            />
          </Row>
        </Row>
      </Stack>
    </Row>
  );
}
