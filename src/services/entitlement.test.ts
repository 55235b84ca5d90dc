import { getProfile } from '@/database/profile';

import { EARLY_PURCHASE } from '../../dev/standIns/fakeBilling';
import { createTestContext } from '../../test/testContext';
import { applyEntitlementEvent, buyPro, restorePro, unlockLegacyPro } from './entitlement';

async function createStoreContext(storeState, proSource = 'none') {
  const context = await createTestContext({ proSource });
  Object.assign(context.device.billing.state, storeState);
  return context;
}

async function getProSource({ database }) {
  return (await getProfile(database)).proSource;
}

test.each([
  ['purchased', 'purchase'],
  ['pending', 'none'],
  ['cancelled', 'none'],
  ['offline', 'none'],
  ['failed', 'none'],
])('a purchase that ends as %s gives proSource=%s', async (outcome, expected) => {
  const context = await createStoreContext({ outcome });
  await buyPro(context);
  expect(await getProSource(context)).toBe(expected);
});

test.each([
  ['an owned purchase', { isOwned: true }, 'purchase'],
  ['no purchase', {}, 'none'],
  ['an early purchase of the app', { originalPurchase: EARLY_PURCHASE }, 'legacy'],
])('restoring with %s', async (_name, storeState, expected) => {
  const context = await createStoreContext(storeState);
  await restorePro(context);
  expect(await getProSource(context)).toBe(expected);
});

test.each([{ outcome: 'offline' }, { outcome: 'failed' }, { isOwned: false }])(
  'restoring with %j never removes Pro',
  async (storeState) => {
    const context = await createStoreContext(storeState, 'purchase');
    await restorePro(context);
    expect(await getProSource(context)).toBe('purchase');
  },
);

test.each([
  ['productionReceipt', '2026-12-31T23:59:00.000Z', 'legacy'],
  ['productionReceipt', '2027-01-01T00:00:00.000Z', 'none'],
  ['sandboxReceipt', '2013-08-01T07:00:00.000Z', 'none'],
  ['installTime', '2026-06-01T09:00:00.000Z', 'legacy'],
  ['installTime', '1970-01-01T00:00:00.000Z', 'none'],
])('a %s of %s gives proSource=%s', async (source, acquiredAt, expected) => {
  const context = await createStoreContext({ originalPurchase: { source, acquiredAt } });
  await unlockLegacyPro(context);
  expect(await getProSource(context)).toBe(expected);
});

test.each([
  ['purchase', 'none'],
  ['legacy', 'legacy'],
])('a refund turns proSource=%s into %s', async (proSource, expected) => {
  const context = await createStoreContext({}, proSource);
  await applyEntitlementEvent(context, 'revoked');
  expect(await getProSource(context)).toBe(expected);
});
