import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openURL } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { BackHandler } from 'react-native';

import '../../../test/nativeEnvironment';
import { createShell } from './shell';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', regionCode: 'CH', currencyCode: 'CHF' },
    { languageTag: 'it-IT', regionCode: 'IT', currencyCode: 'EUR' },
  ],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

it('reads the locale and counts weekdays from Sunday = 0', () => {
  expect(createShell().getLocale()).toEqual({
    languageTags: ['de-CH', 'it-IT'],
    regionCode: 'CH',
    currencyCode: 'CHF',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

it('opens the dialer', async () => {
  expect(await createShell().openDialer('555 0100')).toBe(true);
  expect(openURL).toHaveBeenCalledWith('tel:5550100');
});

it('opens nothing for text without a number', async () => {
  expect(await createShell().openDialer('none')).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

it('resolves false when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found'));
  expect(await createShell().openDirections('Via Roma 1')).toBe(false);
});

it('consumes the back button until released', () => {
  const remove = jest.fn();
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const listener = jest.fn();

  const release = createShell().interceptBackButton(listener);
  expect(addListener.mock.calls[0][1]()).toBe(true);
  release();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalled();
});

it("releases only the caller's keep-awake request", () => {
  const shell = createShell();
  const releaseFirst = shell.keepScreenAwake();
  shell.keepScreenAwake();
  releaseFirst();

  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

it('holds the splash screen until told to hide it', () => {
  const shell = createShell();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
  shell.hideSplashScreen();
  expect(hide).toHaveBeenCalled();
});
