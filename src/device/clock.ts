import { getCalendars } from 'expo-localization';

import type { Clock } from '@/data/ports/clock';

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes's `Date` keeps the old time zone after travel; the system's calendar does not.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
