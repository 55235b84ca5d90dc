import { screen } from '@testing-library/react-native';

import { getTranslator } from '@/i18n';

import { fillField, openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { createTestContext, setCurrentTime } from '../../../test/testContext';
import { openPicker, openTool, searchPicker, selectTool } from '../../../test/toolsScreen';

async function assessCharge(refrigerantCode, charge, profileChanges = {}) {
  await openTool('F-gas', { refrigerantCode, ...profileChanges });
  await fillField('Charge', charge);
}

test.each([
  ['10', '39.2 t', '12 months'],
  ['13', '51.0 t', '6 months'],
])(
  'acceptance check 3: %s kg of R-404A is %s and is checked every %s',
  async (charge, tonnes, interval) => {
    await assessCharge('R-404A', charge);
    expect(screen.getByText(tonnes)).toBeOnTheScreen();
    expect(screen.getByText(interval)).toBeOnTheScreen();
  },
);

test.each([
  ['10', '24 months'],
  ['13', '12 months'],
])(
  'acceptance check 4: with leak detection %s kg of R-404A is checked every %s',
  async (charge, interval) => {
    await assessCharge('R-404A', charge);
    await pressControl('switch', 'Leak detection system');
    expect(screen.getByText(interval)).toBeOnTheScreen();
  },
);

test.each([
  ['en', '2.1 t'],
  ['de', '2,1 t'],
])('field case 9: in %s a comma and a point both give 1.5 kg', async (language, tonnes) => {
  const t = getTranslator(language);
  await renderApp(await createTestContext({ language }));
  await openTab(t('common.tabs.Tools'));
  await selectTool(t('tools.names.fgas'));
  for (const charge of ['1,5', '1.5']) {
    await fillField(t('fgas.charge'), charge);
    expect(screen.getByText(tonnes)).toBeOnTheScreen();
  }
});

test('a charge in pounds is converted', async () => {
  await assessCharge('R-404A', '22.05', { massUnit: 'lb' });
  expect(screen.getByText('39.2 t')).toBeOnTheScreen();
});

test('the HFO rule is named when it decides', async () => {
  await assessCharge('R-513A', '50');
  expect(screen.getByText(/Decided by 28 kg of HFO/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'From 10 kg' })).toBeOnTheScreen();
});

test('the start of the next band is rounded up', async () => {
  await assessCharge('R-32', '5');
  expect(screen.getByText('From 7.41 kg, the check is every 12 months.')).toBeOnTheScreen();
});

test('a hermetically sealed unit in a residential building is exempt', async () => {
  await assessCharge('R-404A', '2.6');
  await pressControl('switch', 'Hermetically sealed');
  await pressControl('switch', 'In a residential building');
  expect(screen.getByText('No statutory leak check')).toBeOnTheScreen();
});

test('a charge over the limit is refused at the field', async () => {
  await assessCharge('R-404A', '10001');
  expect(screen.getByRole('alert')).toHaveTextContent(/from 0 to 10,000/);
  expect(screen.getByText('Cannot calculate')).toBeOnTheScreen();
});

test('an unlisted refrigerant is assessed from its typed GWP', async () => {
  await openTool('F-gas');
  await openPicker();
  await searchPicker('R-428A');
  await pressButton('Other refrigerant');
  await fillField('GWP', '3607');
  await fillField('Charge', '20');
  expect(screen.getByText('6 months')).toBeOnTheScreen();
});

test('each servicing ban shows its scope and the last day for reclaimed gas', async () => {
  setCurrentTime('2027-01-11T12:00:00');
  await openTool('F-gas', { refrigerantCode: 'R-404A' });
  expect(screen.getByText('Refrigeration')).toBeOnTheScreen();
  expect(screen.getByText(/since 1 Jan 2025.*until 31 Dec 2029/)).toBeOnTheScreen();
  expect(screen.getByText('Air conditioning and heat pumps')).toBeOnTheScreen();
  expect(screen.getByText(/since 1 Jan 2026.*until 31 Dec 2031/)).toBeOnTheScreen();
});
