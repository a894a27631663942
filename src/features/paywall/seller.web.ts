import type { SellerFacts } from './sellerFacts';

export const SELLER: SellerFacts = {
  smallPrint:
    'On a phone, the App Store or Google Play bills and renews the subscription. Here nothing is billed, so a plan simply runs out. Cancel in Settings, under Manage subscription.',
  warning: 'This is a test store. It takes no payment.',
  knowsExpiry: true,
};
