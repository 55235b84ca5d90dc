import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import type { TabRoutes } from '@/routes';
import { CustomersScreen } from '@/screens/customers/CustomersScreen';
import { PartsScreen } from '@/screens/parts/PartsScreen';
import { MoreScreen } from '@/screens/settings/MoreScreen';
import { TodayScreen } from '@/screens/today/TodayScreen';
import { ToolsScreen } from '@/screens/tools/ToolsScreen';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary isTab>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Customers" getComponent={() => CustomersScreen} />
      <Tab.Screen name="Tools" getComponent={() => ToolsScreen} />
      <Tab.Screen name="Parts" getComponent={() => PartsScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
