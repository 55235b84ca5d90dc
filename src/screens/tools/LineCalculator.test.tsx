import { screen } from '@testing-library/react-native';

import { UNIT_PRESETS } from '@/domain/units';
import { lightTheme } from '@/theme';

import { fillField, pressButton, pressControl } from '../../../test/renderApp';
import { openTool, selectTool } from '../../../test/toolsScreen';

const { imperial } = UNIT_PRESETS;

async function calculateSuperheat(options, pressure, temperature = '') {
  await openTool('Superheat', options);
  await fillField('Pressure (LP)', pressure);
  await fillField('Suction line', temperature);
}

test('acceptance check 2: R-404A with dew at −10 °C and suction at −4 °C has 6.0 K of superheat', async () => {
  await calculateSuperheat({ refrigerantCode: 'R-404A' }, '3.294', '-4');
  expect(screen.getByText('Dew −10.0 °C')).toBeOnTheScreen();
  expect(screen.getByText('6.0 K')).toBeOnTheScreen();
});

test('field case 2: negative subcooling is red and asks to check the readings', async () => {
  await openTool('Subcooling', { refrigerantCode: 'R-448A', ...imperial });
  await fillField('Pressure (HP)', '272.9');
  await fillField('Liquid line', '108.5');
  expect(screen.getByText('−0.5 °F')).toHaveStyle({ color: lightTheme.colors.danger });
  expect(screen.getByText('Check readings')).toBeOnTheScreen();
});

test('field case 3: the superheat of a blend uses its dew curve', async () => {
  await calculateSuperheat({ refrigerantCode: 'R-407C' }, '4.0', '8.0');
  expect(screen.getByText('5.6 K')).toBeOnTheScreen();
});

describe('field case 4: altitude', () => {
  test('is not mentioned at sea level', async () => {
    await calculateSuperheat({ refrigerantCode: 'R-404A', ...imperial }, '16');
    expect(screen.getByText('Dew −20.0 °F')).toBeOnTheScreen();
    expect(screen.queryByText(/altitude/)).toBeNull();
  });

  test('corrects a gauge pressure, visibly', async () => {
    await calculateSuperheat({ refrigerantCode: 'R-404A', ...imperial, altitudeM: 1828.8 }, '16');
    expect(screen.getByText('Dew −24.4 °F')).toBeOnTheScreen();
    expect(screen.getByText('Corrected for 6,000 ft altitude')).toBeOnTheScreen();
  });
});

test.each([
  ['gauge', 'bar g', 'Dew −10.0 °C'],
  ['absolute', 'bar abs', 'Dew −17.5 °C'],
])('field case 5: 3.294 bar read as %s', async (pressureReference, symbol, expected) => {
  await calculateSuperheat({ refrigerantCode: 'R-404A', pressureReference }, '3.294');
  expect(screen.getByText(symbol)).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('field case 6: a vacuum is typed in inHg', async () => {
  await openTool('Superheat', { refrigerantCode: 'R-134a', ...imperial });
  await pressControl('switch', 'Vacuum in inHg');
  await fillField('Pressure (LP)', '10');
  expect(screen.getByText('Saturation −30.3 °F')).toBeOnTheScreen();
});

test('field case 6: −1.2 bar gauge is out of range and has no result', async () => {
  await calculateSuperheat({}, '-1.2', '5');
  expect(screen.getByText('Out of range')).toBeOnTheScreen();
  expect(screen.getByText('–')).toBeOnTheScreen();
});

test('field case 7: 6.0 K of superheat is 10.8 °F', async () => {
  await calculateSuperheat({ refrigerantCode: 'R-404A', temperatureUnit: 'F' }, '3.294', '24.8');
  expect(screen.getByText('10.8 °F')).toBeOnTheScreen();
});

test('field case 8: the ± key gives a negative temperature', async () => {
  await calculateSuperheat({ refrigerantCode: 'R-404A' }, '3.294', '4');
  await pressButton('Change sign of Suction line');
  expect(screen.getByText('6.0 K')).toBeOnTheScreen();
});

test('a difference that rounds to zero has no warning', async () => {
  await calculateSuperheat({ refrigerantCode: 'R-404A' }, '3.294', '-10.02');
  expect(screen.getByText('0.0 K')).toBeOnTheScreen();
  expect(screen.queryByText('Check readings')).toBeNull();
});

test('readings stay while another tool is open', async () => {
  await calculateSuperheat({}, '2.6', '-3.5');
  await selectTool('Subcooling');
  expect(screen.getByLabelText('Pressure (HP)')).toHaveDisplayValue('');
  await selectTool('Superheat');
  expect(screen.getByText('6.4 K')).toBeOnTheScreen();
});
