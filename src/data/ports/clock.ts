import { dayAt, type Today } from '@/domain/day';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  timeZone(): string;
}

export function todayOn(clock: Clock): Today {
  const timeZone = clock.timeZone();
  return { day: dayAt(clock.now(), timeZone), timeZone };
}
