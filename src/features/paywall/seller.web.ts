import { msg } from '@lingui/core/macro';

import type { SellerFacts } from './sellerFacts';

export const SELLER: SellerFacts = {
  smallPrint: msg`On a phone, the App Store or Google Play bills and renews the subscription. Here nothing is billed, so a plan simply runs out. Cancel in Settings, under Manage subscription.`,
  warning: msg`This is a test store. It takes no payment.`,
  knowsExpiry: true,
};
