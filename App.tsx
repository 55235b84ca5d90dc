import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import type { DeviceAdapters } from '@/device/deviceAdapters';
import { ServiceContextProvider } from '@/hooks/useServiceContext';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupErrorScreen } from '@/screens/startup/StartupErrorScreen';
import { useThemeChoice } from '@/stores/profileStore';
import { darkTheme, lightTheme, ThemeContext } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

export function App({ device }: { device: DeviceAdapters }) {
  const startup = useStartup(device);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const themeChoice = useThemeChoice();
  const systemScheme = useColorScheme();
  const isDark = (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => device.shell.setTheme(themeChoice), [device, themeChoice]);
  useEffect(() => {
    if (!isLoading) device.shell.hideSplashScreen();
  }, [device, isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={isDark ? darkTheme : lightTheme}>
            {startup.status === 'failed' ? (
              <StartupErrorScreen error={startup.error} onRetry={startup.retry} />
            ) : (
              <ErrorBoundary
                renderFallback={(error, retry) => (
                  <StartupErrorScreen error={error} onRetry={retry} />
                )}
              >
                <ServiceContextProvider value={startup.context}>
                  <QueryClientProvider client={startup.queryClient}>
                    <StatusBar style="light" />
                    <RootNavigator />
                  </QueryClientProvider>
                </ServiceContextProvider>
              </ErrorBoundary>
            )}
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
