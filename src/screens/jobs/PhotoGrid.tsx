import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import type { JobPhoto } from '@/domain/job';
import { createStyles, radius, sizes, spacing } from '@/theme';

const THUMBNAIL_SIZE = 102;

interface PhotoGridProps {
  photos: JobPhoto[];
  /** Omit for a closed job. */
  onRemove?(photo: JobPhoto): void;
}

export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Row gap="sm" wrap>
      {photos.map((photo, index) => {
        const { id, kind, path } = photo;
        const title = t('jobs.photos.name', { kind: t(`jobs.photos.${kind}`), number: index + 1 });
        return (
          <View key={id}>
            <Touchable
              aria-label={title}
              onPress={() => navigation.navigate('FileViewer', { path, kind: 'photo', title })}
            >
              <Thumbnail path={path} size={THUMBNAIL_SIZE} />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('jobs.photos.remove', { name: title })}
                onPress={() => onRemove(photo)}
                style={styles.removeTarget}
              >
                <View style={styles.removeMark}>
                  <Icon name="close" size={16} color="onHeader" />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
