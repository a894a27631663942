import type { EntitlementContext, EntitlementService } from '@/data/ports/entitlementService';

export async function openEntitlementService(
  context: EntitlementContext,
): Promise<EntitlementService> {
  // expo-iap is large, and the first screen needs only the cached entitlement.
  const { openPhoneStore } = await import('./phoneStore');
  return openPhoneStore(context);
}
