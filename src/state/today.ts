import { AppState } from 'react-native';

import { todayOn } from '@/data/ports/clock';
import { clock } from '@/device/clock';
import type { Today } from '@/domain/day';
import { createSignal, useSignal } from '@/ui/signal';

import { queryClient } from './queryClient';

const CHECK_EVERY_MS = 5000;
const today = createSignal(todayOn(clock));

function refresh(): void {
  const now = todayOn(clock);
  if (now.day === today.get().day && now.timeZone === today.get().timeZone) return;
  today.set(now);
  // "Last worn" depends on the day.
  void queryClient.invalidateQueries();
}

/** Follows midnight, travel and a return from the background, until the result is called. */
export function followClock(): () => void {
  const listener = AppState.addEventListener('change', refresh);
  const timer = setInterval(refresh, CHECK_EVERY_MS);
  return () => {
    listener.remove();
    clearInterval(timer);
  };
}

export function useToday(): Today {
  return useSignal(today);
}

/** For the moment of a tap, when even a few seconds' lag would log the wrong day. */
export function todayNow(): Today {
  refresh();
  return today.get();
}
