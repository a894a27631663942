import { createLocalService } from '@/data/billing/localService';
import type { EntitlementContext, EntitlementService } from '@/data/ports/entitlementService';

export function openEntitlementService(context: EntitlementContext): Promise<EntitlementService> {
  return Promise.resolve(createLocalService(context, () => navigator.onLine));
}
