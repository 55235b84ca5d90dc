import type { Shell } from '@/device/shell';

/** Escape stands in for Android's back button. No other app can be opened. */
export function createBrowserShell(languageTag: string): Shell {
  const regionCode = languageTag.split('-')[1] ?? null;
  const isUnitedStates = regionCode === 'US';
  return {
    getLocale: () => ({
      languageTags: [languageTag],
      regionCode,
      currencyCode: isUnitedStates ? 'USD' : 'EUR',
      firstWeekday: isUnitedStates ? 0 : 1,
      uses24HourClock: !isUnitedStates,
    }),
    openDialer: async () => false,
    openDirections: async () => false,
    async openAppSettings() {},
    interceptBackButton(listener) {
      const handleKey = (event: KeyboardEvent) => event.key === 'Escape' && listener();
      window.addEventListener('keydown', handleKey);
      return () => window.removeEventListener('keydown', handleKey);
    },
    keepScreenAwake: () => () => {},
    setTheme() {},
    hideSplashScreen() {},
  };
}
