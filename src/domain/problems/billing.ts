export type BillingProblem =
  | { code: 'past-free-limits' }
  | { code: 'store-unreachable' }
  | { code: 'nothing-on-sale' }
  | { code: 'purchase-restore-canceled' };
