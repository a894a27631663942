import { usePathname } from 'expo-router';

import { useGuardOnChange } from '@/ui/tapGuard/useGuardOnChange';

/** A new screen never takes a tap that was meant for the one before it. */
export function RouteGuard(): null {
  useGuardOnChange(usePathname());
  return null;
}
