import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { setLanguage } from '@/i18n';
import { darkTheme, ThemeContext } from '@/theme';

import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

const INITIAL_DATE = new Date(2027, 0, 10);
const LATER_DATE = new Date(2027, 1, 2);
const onConfirm = jest.fn();
const onDismiss = jest.fn();
const getPickerProps = () => DateTimePicker.mock.lastCall[0];
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function renderPicker(props, language = 'en') {
  setLanguage(language);
  render(
    <ThemeContext value={darkTheme}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 34, left: 0 }}>
        <IosDateTimePicker
          mode="date"
          value={INITIAL_DATE}
          onConfirm={onConfirm}
          onDismiss={onDismiss}
          {...props}
        />
      </SafeAreaInsetsContext>
    </ThemeContext>,
  );
}

beforeEach(() => jest.clearAllMocks());

it('confirms the selected date on Done', () => {
  renderPicker();
  act(() => getPickerProps().onValueChange({}, LATER_DATE));
  pressButton('Done');
  expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
});

it('discards the selection on Cancel', () => {
  renderPicker();
  act(() => getPickerProps().onValueChange({}, LATER_DATE));
  pressButton('Cancel');
  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('confirms the date shown when the initial value is out of range', () => {
  renderPicker({ minimumDate: LATER_DATE });
  pressButton('Done');
  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

it("follows the app's theme and language", () => {
  renderPicker({}, 'de');
  expect(getPickerProps()).toMatchObject({ themeVariant: 'dark', locale: 'de' });
});

it("keeps the phone's regional formats when the app is in the phone's language", () => {
  renderPicker();
  expect(getPickerProps().locale).toBeUndefined();
});
