import { screen } from '@testing-library/react-native';

import { openCustomer, seedJob } from '../../../test/jobScreenSteps';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import { addCustomer } from '../../../test/testContext';

test('an edited template is the checklist of the next job', async () => {
  const { context } = await seedJob();
  await renderApp(context);
  await openTab('More');
  await pressButton(/Checklist/);
  await pressButton(/Repair/);
  await fillField('Item 1', 'Isolate the supply');
  await pressButton('Item 1: move or remove');
  await pressButton(/Move down/);
  await pressButton('Save');
  await screen.findByText('3 items · Edited');

  await restartApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressControl('radio', 'Repair');
  await pressButton('Start job');
  const checkboxes = await screen.findAllByRole('checkbox', { name: /^(Carry|Isolate)/ });
  expect(checkboxes[1]).toHaveAccessibleName('Isolate the supply');
});

test('the fourth customer opens the paywall from New job', async () => {
  const { context } = await seedJob();
  for (const name of ['Hotel', 'Bakery']) await addCustomer(context, { name });
  await renderApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressButton('Add customer');
  expect(await screen.findByRole('button', { name: /Restore/ })).toBeOnTheScreen();
});

test('New job returns from the editors with the added customer and system', async () => {
  const { context } = await seedJob();
  await renderApp(context);
  await openCustomer();
  await pressButton('New job');
  await pressButton('Add system');
  await fillField('Name', 'Ice machine');
  await pressButton(/^Save/);
  expect(await screen.findByRole('button', { name: 'System: Ice machine' })).toBeOnTheScreen();

  await pressButton('Add customer');
  await fillField('Name', 'Hotel Belvedere');
  await pressButton(/^Save/);
  await screen.findByText('New system');
  await fillField('Name', 'Roof chiller');
  await pressButton(/^Save/);
  await pressButton('Start job');
  expect(await screen.findByRole('heading', { name: 'Roof chiller' })).toBeOnTheScreen();
});
