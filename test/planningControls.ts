import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork, pressButton } from './renderApp';

/** Opens a date or time field and confirms `localTime` in its picker. */
export async function pickDateTime(fieldName, localTime) {
  await pressButton(fieldName);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(localTime));
  await flushPendingWork();
}
