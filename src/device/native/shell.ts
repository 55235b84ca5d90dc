import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, BackHandler } from 'react-native';

import type { DeviceLocale, Shell } from '../shell';
import { buildDialerUrl, buildDirectionsUrl } from './externalUrls';

const MONDAY = 1;

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    currencyCode: locales[0].currencyCode,
    // The library counts from Sunday = 1.
    firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
    uses24HourClock: uses24hourClock,
  };
}

/** `canOpenURL` needs each scheme declared, whereas `openURL` rejects if no app handles it. */
async function openExternalUrl(url: string | null): Promise<boolean> {
  if (url === null) return false;
  return openURL(url).then(
    () => true,
    () => false,
  );
}

function keepScreenAwake(): () => void {
  // A tag per caller keeps one screen's release from ending another's request.
  const tag = randomUUID();
  // Android rejects both calls while no activity exists, when there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}

/** Holds the splash screen until `hideSplashScreen`, so it must be called before the first render. */
export function createShell(): Shell {
  void preventAutoHideAsync();
  return {
    getLocale,
    openDialer: (phoneNumber) => openExternalUrl(buildDialerUrl(phoneNumber)),
    openDirections: (address) => openExternalUrl(buildDirectionsUrl(address)),
    openAppSettings: () => openSettings(),
    interceptBackButton(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
    keepScreenAwake,
    setTheme: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    hideSplashScreen: () => hide(),
  };
}
