import { render, screen } from '@testing-library/react-native';

import { App } from './App';
import { pressButton, renderApp } from './test/renderApp';
import { createTestContext } from './test/testContext';

test('the app opens on Today, with five tabs', async () => {
  await renderApp(await createTestContext());
  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Today',
    'Customers',
    'Tools',
    'Parts',
    'More',
  ]);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('the app uses the stored language', async () => {
  await renderApp(await createTestContext({ language: 'de' }));
  expect(screen.getByRole('tab', { name: 'Kunden' })).toBeOnTheScreen();
});

test('a recreated activity keeps the open database connection', async () => {
  const { device } = await createTestContext();
  const openDatabase = jest.spyOn(device.sqlDriver, 'openDatabase');
  render(<App device={device} />);
  await screen.findByRole('tab', { name: 'Today' });
  screen.unmount();
  render(<App device={device} />);
  await screen.findByRole('tab', { name: 'Today' });
  expect(openDatabase).toHaveBeenCalledTimes(1);
});

describe('when the database cannot open', () => {
  beforeEach(async () => {
    const { device } = await createTestContext();
    jest.spyOn(device.sqlDriver, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    render(<App device={device} />);
  });

  test('the cause is shown', async () => {
    expect(await screen.findByText(/disk I\/O error/)).toBeOnTheScreen();
  });

  test('Retry opens the app', async () => {
    await pressButton('Retry');
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
