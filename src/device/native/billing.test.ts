import { AppState } from 'react-native';

import { StoreBilling } from '../../../modules/store-billing';
import { setPlatform } from '../../../test/nativeEnvironment';
import { createBilling } from './billing';

jest.mock('../../../modules/store-billing', () => ({ StoreBilling: {} }));

const PURCHASED = { state: 'purchased' };
const PENDING = { state: 'pending', unacknowledgedToken: 'unpaid' };
const REVOKED = { state: 'revoked' };
const UNVERIFIED = { state: 'unverified' };
const UNACKNOWLEDGED = { state: 'purchased', unacknowledgedToken: 'paid' };

const createResponse = (response, ...purchases) => ({ response, purchases });
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
let billing;

beforeEach(() => {
  Object.assign(StoreBilling, {
    queryPrice: jest.fn(async () => ({ response: 'ok', displayPrice: '49,99 €' })),
    queryPurchases: jest.fn(async () => createResponse('ok')),
    purchaseProduct: jest.fn(),
    getAppAcquisition: jest.fn(),
    syncPurchases: jest.fn(async () => 'ok'),
    acknowledgePurchase: jest.fn(async () => 'ok'),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  billing = createBilling();
});

describe('getPrice', () => {
  it.each([
    [
      { response: 'ok', displayPrice: '$49' },
      { status: 'available', displayPrice: '$49' },
    ],
    [{ response: 'ok', displayPrice: null }, { status: 'failed' }],
    [{ response: 'networkError' }, { status: 'offline' }],
    [{ response: 'error' }, { status: 'failed' }],
  ])('maps %j to %j', async (response, expected) => {
    StoreBilling.queryPrice.mockResolvedValue(response);
    expect(await billing.getPrice()).toEqual(expected);
  });
});

describe('buy', () => {
  it.each([
    [createResponse('ok', PURCHASED), 'purchased'],
    [createResponse('ok', PENDING), 'pending'],
    [createResponse('pending'), 'pending'],
    [createResponse('ok', UNVERIFIED), 'failed'],
    [createResponse('ok'), 'failed'],
    [createResponse('cancelled'), 'cancelled'],
    [createResponse('networkError'), 'offline'],
    [createResponse('serviceUnavailable'), 'offline'],
    [createResponse('serviceDisconnected'), 'offline'],
    [createResponse('error'), 'failed'],
  ])('maps %j to %s', async (response, expected) => {
    StoreBilling.purchaseProduct.mockResolvedValue(response);
    expect(await billing.buy()).toBe(expected);
  });

  it.each([
    [PURCHASED, 'purchased'],
    [PENDING, 'pending'],
  ])('looks up an already owned product and maps %j to %s', async (purchase, expected) => {
    StoreBilling.purchaseProduct.mockResolvedValue(createResponse('alreadyOwned'));
    StoreBilling.queryPurchases.mockResolvedValue(createResponse('ok', purchase));
    expect(await billing.buy()).toBe(expected);
  });

  it('acknowledges a paid purchase and never a pending one', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue(createResponse('ok', PENDING, UNACKNOWLEDGED));
    await billing.buy();
    expect(StoreBilling.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  it('grants a paid purchase whose acknowledgement fails', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue(createResponse('ok', UNACKNOWLEDGED));
    StoreBilling.acknowledgePurchase.mockRejectedValue(new Error('disconnected'));
    expect(await billing.buy()).toBe('purchased');
  });

  it('runs one purchase flow at a time', async () => {
    StoreBilling.purchaseProduct.mockResolvedValue(createResponse('cancelled'));
    await Promise.all([billing.buy(), billing.buy()]);
    expect(StoreBilling.purchaseProduct).toHaveBeenCalledTimes(1);
    await billing.buy();
    expect(StoreBilling.purchaseProduct).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  it.each([
    ['ok', createResponse('ok', REVOKED, PURCHASED), 'purchased'],
    ['networkError', createResponse('ok', PURCHASED), 'purchased'],
    ['ok', createResponse('ok', PENDING), 'pending'],
    ['ok', createResponse('ok', REVOKED), 'notOwned'],
    ['ok', createResponse('ok'), 'notOwned'],
    ['cancelled', createResponse('ok'), 'cancelled'],
    ['networkError', createResponse('ok'), 'offline'],
    ['ok', createResponse('error'), 'failed'],
  ])('maps the sync response %s and %j to %s', async (syncResponse, response, expected) => {
    StoreBilling.syncPurchases.mockResolvedValue(syncResponse);
    StoreBilling.queryPurchases.mockResolvedValue(response);
    expect(await billing.restore()).toBe(expected);
  });

  it("does not trust Google Play's empty cache while offline", async () => {
    setPlatform('android');
    StoreBilling.queryPrice.mockResolvedValue({ response: 'serviceUnavailable' });
    expect(await billing.restore()).toBe('offline');
  });
});

describe('getOriginalPurchaseInfo', () => {
  it.each([
    ['ios', 'Production', 'productionReceipt'],
    ['ios', 'Sandbox', 'sandboxReceipt'],
    ['ios', 'Xcode', 'sandboxReceipt'],
    ['android', undefined, 'installTime'],
  ])('labels %s in the environment %s as %s', async (platform, environment, source) => {
    setPlatform(platform);
    StoreBilling.getAppAcquisition.mockResolvedValue({
      acquiredAtMs: Date.UTC(2013, 7, 1),
      environment,
    });
    expect(await billing.getOriginalPurchaseInfo()).toEqual({
      acquiredAt: '2013-08-01T00:00:00.000Z',
      source,
    });
  });
});

it.each([
  ['getPrice', 'queryPrice', { status: 'failed' }],
  ['buy', 'purchaseProduct', 'failed'],
  ['restore', 'syncPurchases', 'failed'],
  ['getOriginalPurchaseInfo', 'getAppAcquisition', null],
])('%s resolves when the native %s rejects', async (method, nativeMethod, expected) => {
  StoreBilling[nativeMethod].mockRejectedValue(new Error('native failure'));
  expect(await billing[method]()).toEqual(expected);
});

describe('subscribeToEntitlement', () => {
  const listener = jest.fn();

  it.each([
    [createResponse('ok', PURCHASED), ['purchased']],
    [createResponse('ok', REVOKED), ['revoked']],
    [createResponse('ok', REVOKED, PURCHASED), ['purchased']],
    [createResponse('ok', PENDING), []],
    [createResponse('ok', UNVERIFIED), []],
    [createResponse('ok'), []],
    [createResponse('networkError'), []],
  ])('maps %j to the events %j without a sign-in prompt', async (response, expected) => {
    StoreBilling.queryPurchases.mockResolvedValue(response);
    billing.subscribeToEntitlement(listener);
    await flushPromises();
    expect(listener.mock.calls.flat()).toEqual(expected);
    expect(StoreBilling.syncPurchases).not.toHaveBeenCalled();
  });

  it.each([
    ['a store update', () => StoreBilling.addListener.mock.calls[0][1]()],
    ['a return to the foreground', () => AppState.addEventListener.mock.calls[0][1]('active')],
  ])('reports and acknowledges a later payment on %s', async (_trigger, emitEvent) => {
    billing.subscribeToEntitlement(listener);
    await flushPromises();
    StoreBilling.queryPurchases.mockResolvedValue(createResponse('ok', UNACKNOWLEDGED));

    emitEvent();
    await flushPromises();

    expect(listener.mock.calls).toEqual([['purchased']]);
    expect(StoreBilling.acknowledgePurchase).toHaveBeenCalledWith('paid');
  });

  it('reports nothing after unsubscribing', async () => {
    StoreBilling.queryPurchases.mockResolvedValue(createResponse('ok', PURCHASED));
    billing.subscribeToEntitlement(listener)();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});
