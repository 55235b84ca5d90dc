import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { TabRoutes } from '@/routes';
import { createStyles, type IconName, radius, spacing, useTheme } from '@/theme';

const TAB_ICONS = {
  Today: 'today',
  Customers: 'people',
  Tools: 'speedometer',
  Parts: 'cube',
  More: 'ellipsis-horizontal-circle',
} as const satisfies Record<keyof TabRoutes, IconName>;

const MAXIMUM_BADGE_COUNT = 99;

interface TabButtonProps {
  name: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  onPress(): void;
}

export function TabButton({ name, isSelected, badgeCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'primary' : 'textSecondary';
  const icon = TAB_ICONS[name];

  return (
    <View style={styles.slot}>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        accessibilityHint={
          badgeCount > 0 ? t('common.pendingCount', { count: badgeCount }) : undefined
        }
        onPress={onPress}
        style={styles.tab}
      >
        <View style={styles.iconSlot}>
          {name === 'Tools' ? (
            <View style={styles.raisedRing}>
              <LinearGradient
                colors={[colors.headerEnd, colors.accent]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.raisedButton}
              >
                <Icon name={icon} size={28} color="onHeader" />
              </LinearGradient>
            </View>
          ) : (
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
          )}
        </View>
        <AppText
          variant="badge"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="badge" color="onPrimary" maxFontSizeMultiplier={1}>
            {badgeCount > MAXIMUM_BADGE_COUNT ? `${MAXIMUM_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { flex: 1 },
  tab: { alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.xs },
  // Tight enough for the longest label, French "Aujourd’hui", at 320 dp.
  label: { letterSpacing: -0.45 },
  iconSlot: { width: 64, height: 28, alignItems: 'center', justifyContent: 'center' },
  raisedRing: {
    position: 'absolute',
    bottom: -2,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  raisedButton: {
    width: 54,
    height: 54,
    borderRadius: 27,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    pointerEvents: 'none',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
}));
