import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { UNIT_PRESETS } from '@/domain/units';

import { exportArchiveBytes, PICKED_ARCHIVE_PATH } from '../../../../test/backupFixtures';
import {
  fillField,
  flushPendingWork,
  openTab,
  pressButton,
  restartApp,
} from '../../../../test/renderApp';
import { openTool } from '../../../../test/toolsScreen';
import { DP_PER_KELVIN } from './sliderModel';

function expectReadout(label, valueText) {
  expect(
    screen.getByRole('button', { name: new RegExp(`^${label}: ${valueText}`) }),
  ).toBeOnTheScreen();
}

async function typeValue(label, text) {
  await pressButton(new RegExp(`^${label}: `));
  await fillField(label, text);
  await pressButton('Done');
}

async function dragScale(scale, distanceK) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`${scale}Scale`), [
      { translationY: 0 },
      { translationY: 0 },
      { translationY: distanceK * DP_PER_KELVIN },
      { translationY: distanceK * DP_PER_KELVIN, velocityY: 0 },
    ]);
  });
  await flushPendingWork();
}

test('field case 1: R-410A at 26.0 bar absolute shows dew and bubble together', async () => {
  await openTool('P/T', { refrigerantCode: 'R-410A', pressureReference: 'absolute' });
  await typeValue('Pressure', '26.0');
  expectReadout('Dew point', '43.0 °C');
  expectReadout('Bubble point', '42.9 °C');
});

test('a pure fluid shows one temperature, and changing to it keeps the pressure', async () => {
  await openTool('P/T');
  await typeValue('Pressure', '1,92');
  await pressButton('R-134a');
  expectReadout('Pressure', '1.92 bar g');
  expectReadout('Saturation', '0.0 °C');
  expect(screen.queryByText('Dew point')).toBeNull();
});

test('a typed bubble point sets the pressure', async () => {
  await openTool('P/T');
  await typeValue('Bubble point', '34');
  expectReadout('Pressure', '15.2');
});

test('a typed temperature outside the table is refused with the range', async () => {
  await openTool('P/T', { refrigerantCode: 'R-744' });
  await pressButton(/^Saturation: /);
  await fillField('Saturation', '35');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from −56.0 to 30.0 °C.');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a pressure outside the table has no temperature, and the slider says why', async () => {
  await openTool('P/T', { refrigerantCode: 'R-744' });
  expectReadout('Saturation', 'Out of range');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /triple point/ });
});

test('a vacuum shows as inHg beside psig', async () => {
  await openTool('P/T', { refrigerantCode: 'R-134a', ...UNIT_PRESETS.imperial });
  await typeValue('Saturation', '-30.3');
  expectReadout('Pressure', '−4.9 psig, 10.0 inHg vacuum');
});

test('the step buttons follow the scale that was last used', async () => {
  await openTool('P/T');
  await pressButton('Raise pressure');
  expectReadout('Pressure', '2.65 bar g');
  await typeValue('Dew point', '-7.2');
  await pressButton('Lower temperature');
  expectReadout('Dew point', '−7.5 °C');
});

test('a screen reader adjusts the slider', async () => {
  await openTool('P/T');
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await flushPendingWork();
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Pressure 2.55/ });
});

test('a drag of the temperature scale lands on a detent, with a haptic', async () => {
  const { device } = await openTool('P/T');
  const playHaptic = jest.spyOn(device.feedback, 'playHaptic');
  await dragScale('temperature', 5);
  await waitFor(() => expectReadout('Dew point', '−5.0 °C'));
  expect(playHaptic).toHaveBeenCalledWith('selection');
});

test('a drag of the pressure scale lands on a round pressure', async () => {
  await openTool('P/T');
  await dragScale('pressure', -5);
  await waitFor(() => expectReadout('Pressure', '2.00 bar g'));
});

test('a drag re-renders no text but the readouts and the glide', async () => {
  await openTool('P/T');
  const listTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });
  // A render gives an element a new props object, even if its values are equal.
  const propsBeforeDrag = new Set(listTexts().map((text) => text.props));
  await dragScale('pressure', -5);
  await waitFor(() => expectReadout('Pressure', '2.00 bar g'));
  await flushPendingWork();

  const expectedTexts = [
    screen.getByText(/glide/i),
    ...screen
      .getAllByRole('button', { name: /^(Pressure|Dew point|Bubble point): / })
      .flatMap((readout) => within(readout).getAllByText(/./)),
  ];
  const otherRenderedTexts = listTexts().filter(
    (text) => !propsBeforeDrag.has(text.props) && !expectedTexts.includes(text),
  );
  expect(otherRenderedTexts.map((text) => text.props.children)).toEqual([]);
});

test('the slider and the favourites follow a restored backup', async () => {
  const oldPhone = await openTool('P/T', { refrigerantCode: 'R-407C' });
  await typeValue('Pressure', '4');
  await pressButton(/R-407C.*favourites/);
  screen.unmount();
  const archiveBytes = await exportArchiveBytes(oldPhone);

  const { device } = await openTool('P/T');
  await device.fileStore.writeBytes(PICKED_ARCHIVE_PATH, archiveBytes);
  jest
    .spyOn(device.documentPicker, 'pickDocument')
    .mockResolvedValue({ path: PICKED_ARCHIVE_PATH, name: 'Backup.zip', sizeBytes: 1 });
  await openTab('More');
  for (const name of [/^Backup/, 'Import backup', 'Replace all data', 'OK', 'Back'])
    await pressButton(name);
  await openTab('Tools');

  expectReadout('Pressure', '4.00 bar g');
  await pressButton('R-32');
  expect(screen.getByRole('button', { name: 'R-407C' })).toBeOnTheScreen();
});

test('the last state survives a restart', async () => {
  const context = await openTool('P/T', { refrigerantCode: 'R-32' });
  await typeValue('Saturation', '5');
  await restartApp(context);
  await openTab('Tools');
  expect(await screen.findByRole('button', { name: 'Raise temperature' })).toBeOnTheScreen();
  expectReadout('Saturation', '5.0 °C');
  expectReadout('Pressure', '8.50 bar g');
});
