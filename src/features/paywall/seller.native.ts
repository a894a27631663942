import { msg } from '@lingui/core/macro';
import { Platform } from 'react-native';

import type { SellerFacts } from './sellerFacts';

const APP_STORE: SellerFacts = {
  smallPrint: msg`Your Apple Account is charged when you confirm, or when a free trial ends. The subscription renews unless you cancel at least 24 hours before the trial or period ends. Cancel in Settings, under Manage subscription, or in your App Store account.`,
  warning: null,
  knowsExpiry: true,
};

const GOOGLE_PLAY: SellerFacts = {
  smallPrint: msg`Your Google Play account is charged when you confirm, or when a free trial ends. The subscription renews unless you cancel before the trial or period ends. Cancel in Settings, under Manage subscription, or in Google Play’s subscriptions.`,
  warning: null,
  knowsExpiry: false,
};

export const SELLER = Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY;
