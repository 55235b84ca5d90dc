import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { useServiceContext } from '@/hooks/useServiceContext';
import { createStyles, radius, spacing } from '@/theme';

export function BusinessLogo({ path, size }: { path: string | null; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServiceContext().device;
  if (!path) return <IconBox icon="business" size={size} />;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Image
        source={fileStore.getUri(path)}
        accessible
        accessibilityLabel={t('settings.business.logo')}
        contentFit="contain"
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  image: { flex: 1 },
}));
