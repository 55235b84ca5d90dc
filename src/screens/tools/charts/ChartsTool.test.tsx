import { screen } from '@testing-library/react-native';

import { UNIT_PRESETS } from '@/domain/units';

import { pressButton, pressControl } from '../../../../test/renderApp';
import { openTool, pickRefrigerant } from '../../../../test/toolsScreen';

async function compareWith(code) {
  await pressButton('Compare');
  await pickRefrigerant(code);
}

test('the table of one blend has dew and bubble columns', async () => {
  await openTool('Charts', { refrigerantCode: 'R-404A' });
  await pressControl('radio', 'Table');
  expect(screen.getByLabelText('−10.0 °C: Dew point 3.29, Bubble point 3.38')).toBeOnTheScreen();
});

test('the table uses imperial units, with vacuum in inHg', async () => {
  await openTool('Charts', { refrigerantCode: 'R-123', ...UNIT_PRESETS.imperial });
  await pressControl('radio', 'Table');
  expect(screen.getByLabelText('20.0 °F: R-123 22.9 inHg')).toBeOnTheScreen();
});

test('a comparison shows the chosen phase of each refrigerant', async () => {
  await openTool('Charts', { refrigerantCode: 'R-404A' });
  await compareWith('R-134a');
  await pressControl('radio', 'Table');
  await pressControl('radio', 'Bubble');
  expect(screen.getByLabelText('−10.0 °C: R-404A 3.38, R-134a 0.99')).toBeOnTheScreen();
});

test('a comparison holds at most three refrigerants', async () => {
  await openTool('Charts');
  await compareWith('R-134a');
  await compareWith('R-744');
  expect(screen.getByRole('img', { name: /R-448A, R-134a, R-744/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();

  await pressButton('Remove R-134a');
  expect(screen.getByRole('img', { name: /R-448A, R-744/ })).toBeOnTheScreen();
});
