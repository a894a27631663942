import { StoreUnreachable } from '@/data/ports/entitlementService';
import type { EntitlementContext, EntitlementService } from '@/data/ports/entitlementService';

export function openEntitlementService(context: EntitlementContext): Promise<EntitlementService> {
  void context;
  return Promise.reject(new StoreUnreachable());
}
