import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setLanguage } from '@/i18n';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

let shouldThrow;

function UnstableScreen() {
  if (shouldThrow) throw new Error('injected render failure');
  return <Text>Content</Text>;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  setLanguage('en');
  shouldThrow = true;
  render(
    <NavigationContainer>
      <ScreenErrorBoundary>
        <UnstableScreen />
      </ScreenErrorBoundary>
    </NavigationContainer>,
  );
});

test('a crashed screen shows its cause', () => {
  expect(screen.getByText(/injected render failure/)).toBeOnTheScreen();
});

test('Retry renders the screen again', () => {
  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
