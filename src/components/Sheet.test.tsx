import { fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';

import { setLanguage } from '@/i18n';
import { fontAssets } from '@/theme/fontAssets';

import { TextField } from './fields/TextField';
import { Sheet } from './Sheet';

const { focus, isFocused, measureLayout } = TextInput.prototype;

function renderSheet(fieldProps = {}) {
  render(
    <Sheet title="Stock in" onClose={jest.fn()}>
      <TextField label="Quantity" {...fieldProps} />
    </Sheet>,
  );
  return screen.getByLabelText('Quantity');
}

beforeAll(() => loadAsync(fontAssets));

beforeEach(() => {
  jest.clearAllMocks();
  setLanguage('en');
});

describe('on Android, a field with autoFocus', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('stays unfocused while the sheet opens', () => {
    expect(renderSheet({ autoFocus: true })).toHaveProp('autoFocus', false);
    expect(focus).not.toHaveBeenCalled();
  });

  test('takes the focus once the sheet is shown', () => {
    renderSheet({ autoFocus: true });
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    expect(focus).toHaveBeenCalledTimes(1);
  });
});

test('the return key does not move the focus out of the sheet', () => {
  expect(renderSheet()).toHaveProp('returnKeyType', 'done');
});

test('the focused field scrolls into view when the keyboard shrinks the sheet', () => {
  fireEvent(renderSheet(), 'focus');
  isFocused.mockReturnValueOnce(true);
  measureLayout.mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 400, 358, 50));
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 182, animated: false });
});

test("the button above iOS's number pad is in the app's language", () => {
  setLanguage('de');
  expect(renderSheet()).toHaveProp('inputAccessoryViewButtonLabel', 'Fertig');
});
