import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import type { TabRoutes } from '@/routes';
import { usePendingCount } from '@/screens/today/usePendingCount';
import { createStyles, radius, spacing } from '@/theme';

import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const pendingCount = usePendingCount();
  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            badgeCount={route.name === 'Today' ? pendingCount : 0}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
