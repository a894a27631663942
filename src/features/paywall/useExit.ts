import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { isPremiumNow, useIsPremium } from '@/state/entitlement';
import { settleUnlock } from '@/state/unlock';
import { goBack } from '@/ui/Screen';

/**
 * Takes the paywall away once it has done its job, which the result is called to say. Premium
 * arriving by itself counts too: an approval, or a purchase that outlasted Cancel.
 */
export function useExit(): () => void {
  const isPremium = useIsPremium();
  const [openedPremium] = useState(isPremium);
  const [isDone, setDone] = useState(false);
  const leaves = useIsFocused() && (isDone || (isPremium && !openedPremium));
  const hasLeft = useRef(false);

  useEffect(() => {
    if (!leaves || hasLeft.current) return;
    hasLeft.current = true;
    goBack();
  }, [leaves]);

  // Only when the paywall is gone may the waiting command run, since it may navigate.
  useEffect(() => () => settleUnlock(hasLeft.current || isPremiumNow()), []);

  return () => setDone(true);
}
