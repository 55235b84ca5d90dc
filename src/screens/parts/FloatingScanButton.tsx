import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createStyles, radius, sizes, spacing } from '@/theme';

export function FloatingScanButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('parts.scan')} onPress={onPress} style={styles.button}>
      <Icon name="barcode-outline" color="onPrimary" />
      <AppText variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={1.5}>
        {t('parts.scan')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryAction,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
