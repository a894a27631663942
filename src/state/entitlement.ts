/** Resolves once the cached entitlement is known. It never waits for the store. */
export function startEntitlement(): Promise<void> {
  return Promise.resolve();
}

export function isPremiumNow(): boolean {
  return false;
}

export function useIsPremium(): boolean {
  return false;
}
