import { screen } from '@testing-library/react-native';

import { openTab, pressButton, restartApp } from '../../../test/renderApp';
import { openPicker, openTool, searchPicker } from '../../../test/toolsScreen';

test('a refrigerant found by name shows its safety class and GWP', async () => {
  await openTool('P/T');
  await openPicker();
  await searchPicker('propane');
  await pressButton('R-290');
  expect(screen.getByLabelText('Safety class A3')).toBeOnTheScreen();
  expect(screen.getByText('GWP 0.02')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  await openTool('P/T');
  await openPicker();
  await searchPicker('R-999');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('favourites survive a restart', async () => {
  const context = await openTool('P/T');
  await openPicker();
  await pressButton('Remove R-32 from favourites');
  await searchPicker('co2');
  await pressButton('Add R-744 to favourites');

  await restartApp(context);
  await openTab('Tools');
  expect(await screen.findByRole('button', { name: 'R-744' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'R-32' })).toBeNull();
});
