import { Platform } from 'react-native';

import { StoreUnreachable } from '@/data/ports/entitlementService';
import { openPhoneStore } from '@/device/billing/phoneStore';
import { FREE, PLANS } from '@/domain/entitlement';

import { FakeAccount } from './fakeAccount';
import { appleProduct, applePurchase, playProduct, playPurchase } from './fakePayloads';

// Only the bridge is replaced, so expo-iap's own JavaScript checks and reshapes every call.
const mockBridge = {
  addListener: () => ({ remove() {} }),
  initConnection: async () => true,
  fetchProducts: jest.fn(),
  getAvailableItems: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  get default() {
    return mockBridge;
  },
  getNativeModule: () => mockBridge,
  NATIVE_ERROR_CODES: {},
}));
jest.mock('expo-iap/build/onside', () => ({}));
jest.mock('expo-sqlite/kv-store', () => ({
  Storage: { getItem: async () => null, setItem: async () => {} },
}));

const account = new FakeAccount();
const sku = PLANS.yearly.productId;

function open(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  mockBridge.fetchProducts.mockResolvedValue([
    platform === 'ios' ? appleProduct('yearly') : playProduct('yearly', true),
  ]);
  mockBridge.getAvailableItems.mockResolvedValue([]);
  return openPhoneStore({ lastAnswer: () => FREE, trustedTime: () => account.now });
}

test('an iOS purchase reaches StoreKit by its product id and is finished', async () => {
  const service = open('ios');
  const purchase = applePurchase(account.open('yearly'));
  mockBridge.requestPurchase.mockResolvedValue(purchase);
  expect(await service.purchase('yearly')).toBe('purchased');
  expect(mockBridge.requestPurchase).toHaveBeenLastCalledWith({
    type: 'subs',
    request: { apple: { sku } },
  });
  expect(mockBridge.finishTransaction).toHaveBeenCalledWith(purchase, false);
});

test('a Play change of plan carries its offer and the old token, and is acknowledged', async () => {
  const service = open('android');
  const old = playPurchase({ ...account.open('weekly'), isFinished: true });
  const purchase = playPurchase(account.open('yearly'));
  mockBridge.getAvailableItems.mockResolvedValue([old]);
  mockBridge.requestPurchase.mockResolvedValue([purchase]);
  expect(await service.purchase('yearly')).toBe('purchased');
  expect(mockBridge.requestPurchase.mock.lastCall).toMatchObject([
    {
      type: 'subs',
      skus: [sku],
      subscriptionOffers: [{ sku, offerToken: 'yearly-base' }],
      purchaseToken: old.purchaseToken,
      subscriptionProductReplacementParams: { oldProductId: old.productId },
    },
  ]);
  expect(mockBridge.acknowledgePurchaseAndroid.mock.calls).toEqual([[purchase.purchaseToken]]);
});

test('the bridge’s error envelopes are read by their code', async () => {
  const service = open('ios');
  const rejectWith = (code: string) =>
    mockBridge.requestPurchase.mockRejectedValue(
      new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`),
    );
  rejectWith('user-cancelled');
  expect(await service.purchase('yearly')).toBe('cancelled');
  rejectWith('deferred-payment');
  expect(await service.purchase('yearly')).toBe('pending');
  rejectWith('network-error');
  await expect(service.purchase('yearly')).rejects.toThrow(StoreUnreachable);
});
