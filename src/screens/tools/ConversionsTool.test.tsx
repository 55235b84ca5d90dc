import { screen } from '@testing-library/react-native';

import { fillField } from '../../../test/renderApp';
import { openTool } from '../../../test/toolsScreen';

beforeEach(() => openTool('Convert'));

test.each([
  ['Pressure', 'psi', '100', { bar: '6.8948', kPa: '689.48', MPa: '0.68948', inHg: '203.6' }],
  ['Temperature', '°F', '-40', { '°C': '−40', K: '233.15' }],
  ['Temperature difference', 'K', '6', { '°F': '10.8' }],
  ['Mass', 'lb', '2,5', { kg: '1.134', g: '1134', oz: '40' }],
])('%s typed in %s fills in the other units', async (quantity, symbol, text, expected) => {
  await fillField(`${quantity}, ${symbol}`, text);
  for (const [otherSymbol, value] of Object.entries(expected)) {
    expect(screen.getByLabelText(`${quantity}, ${otherSymbol}`)).toHaveDisplayValue(value);
  }
});

test('text that is not one number empties the other units and says why', async () => {
  await fillField('Mass, kg', '1.000,5');
  expect(screen.getByLabelText('Mass, lb')).toHaveDisplayValue('');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter one number/);
});

test('a temperature below absolute zero is flagged', async () => {
  await fillField('Temperature, °C', '-300');
  expect(screen.getByText('This is below absolute zero.')).toBeOnTheScreen();
});
