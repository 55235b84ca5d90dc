import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { DialogHost } from '@/components/dialogs/DialogHost';
import { ToastHost } from '@/components/ToastHost';
import { useIsDialogOpen } from '@/stores/dialogStore';
import { useTheme } from '@/theme';

import { BackgroundTasks } from './BackgroundTasks';
import { RootStack } from './RootStack';

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const isDialogOpen = useIsDialogOpen();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      {/* Not collapsable: changing aria-hidden must not re-parent the native screens. */}
      <View style={{ flex: 1 }} aria-hidden={isDialogOpen} collapsable={false}>
        <RootStack />
      </View>
      <ToastHost />
      <DialogHost />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
