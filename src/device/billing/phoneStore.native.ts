import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  latestTransactionIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { EntitlementContext, EntitlementService } from '@/data/ports/entitlementService';

import { keyValueStore } from '../database/keyValueStore';
import { appStore } from './appStore';
import { googlePlay } from './googlePlay';
import type { Iap } from './storefront';
import { createStoreService } from './storeService';

const iap: Iap = {
  deepLinkToSubscriptions,
  fetchProducts,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  isEligibleForIntroOfferIOS,
  latestTransactionIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
};

export function openPhoneStore(context: EntitlementContext): EntitlementService {
  const storefront =
    Platform.OS === 'ios'
      ? appStore(iap, context)
      : googlePlay(iap, context, keyValueStore, Constants.expoConfig?.android?.package);
  return createStoreService(iap, storefront, context);
}
