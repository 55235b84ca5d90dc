import { screen } from '@testing-library/react-native';

import { EARLY_PURCHASE } from '../../../dev/standIns/fakeBilling';
import { openTab, pressButton, renderApp } from '../../../test/renderApp';
import { createTestContext } from '../../../test/testContext';

const BUY_LABEL = 'Buy for €39.99';

async function openMore(storeState, profile = {}) {
  const context = await createTestContext(profile);
  Object.assign(context.device.billing.state, storeState);
  await renderApp(context);
  await openTab('More');
  return context.device.billing;
}

async function openPaywall(storeState = {}) {
  const billing = await openMore(storeState);
  await pressButton(/Get Pro/);
  return billing;
}

test.each([
  ['purchased', 'Pro is unlocked'],
  ['pending', 'Payment pending'],
  ['failed', 'The store refused'],
])('a purchase that ends as %s shows "%s"', async (outcome, expectedText) => {
  await openPaywall({ outcome });
  await pressButton(BUY_LABEL);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a cancelled purchase leaves the offer as it was', async () => {
  await openPaywall({ outcome: 'cancelled' });
  await pressButton(BUY_LABEL);
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  expect(screen.queryByText(/refused|pending|unlocked/)).toBeNull();
});

test('without a network the paywall says "Connect to buy"', async () => {
  await openPaywall({ outcome: 'offline' });
  expect(await screen.findByText('Connect to buy')).toBeOnTheScreen();
});

test('Retry shows the price once the network is back', async () => {
  const billing = await openPaywall({ outcome: 'offline' });
  billing.state.outcome = 'purchased';
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('a pending purchase unlocks Pro when the store confirms it', async () => {
  const billing = await openPaywall({ outcome: 'pending' });
  await pressButton(BUY_LABEL);
  billing.emitEntitlement('purchased');
  expect(await screen.findByText('Pro is unlocked')).toBeOnTheScreen();
});

test('Restore in More unlocks an owned purchase', async () => {
  await openMore({ isOwned: true });
  await pressButton('Restore purchase');
  await pressButton('OK');
  expect(await screen.findByText('Purchased. Thank you.')).toBeOnTheScreen();
});

test('an early buyer gets Pro at launch', async () => {
  await openMore({ originalPurchase: EARLY_PURCHASE });
  expect(await screen.findByText(/you bought the app early/)).toBeOnTheScreen();
});

test('a store that never answers does not delay launch or remove Pro', async () => {
  const context = await createTestContext({ isPro: true });
  jest
    .spyOn(context.device.billing, 'getOriginalPurchaseInfo')
    .mockReturnValue(new Promise(() => {}));
  await renderApp(context);
  await openTab('More');
  expect(screen.getByText('Purchased. Thank you.')).toBeOnTheScreen();
});
