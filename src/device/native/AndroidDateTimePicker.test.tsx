import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const createPicker = (props) => (
  <AndroidDateTimePicker
    mode="date"
    value={new Date(2027, 0, 10)}
    onConfirm={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('opens once across renders and confirms to the latest callback', () => {
  const onConfirm = jest.fn();
  const { rerender } = render(createPicker());
  rerender(createPicker({ onConfirm }));

  getDialogOptions().onValueChange({}, new Date(2027, 1, 2));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 1, 2));
});

it.each(['onDismiss', 'onError'])("dismisses on the dialog's %s", (callbackName) => {
  const onDismiss = jest.fn();
  render(createPicker({ onDismiss }));
  getDialogOptions()[callbackName]();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when unmounted', () => {
  render(createPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
