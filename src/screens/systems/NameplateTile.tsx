import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, useTheme } from '@/theme';

const TILE_SIZE = 72;

interface NameplateTileProps {
  path: string | null;
  isLoading: boolean;
  onAdd(): void;
}

/** Opens the nameplate photo, or asks for one if there is none. */
export function NameplateTile({ path, isLoading, onAdd }: NameplateTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useTheme();

  if (path === null) {
    return (
      <Touchable aria-label={t('systems.nameplate.add')} onPress={onAdd} style={styles.tile}>
        {isLoading ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="camera-outline" size={26} color="primary" />
        )}
      </Touchable>
    );
  }
  const title = t('systems.nameplate.title');
  return (
    <Touchable
      aria-label={t('systems.nameplate.view')}
      onPress={() => navigation.navigate('FileViewer', { path, kind: 'photo', title })}
    >
      <Thumbnail path={path} size={TILE_SIZE} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
}));
