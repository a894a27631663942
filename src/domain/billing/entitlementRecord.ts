import { MS_PER_DAY } from '../day';
import { addPeriods, FREE, holdsAt, SUBSCRIPTIONS, type Entitlement } from './entitlement';

/** The store's last answer, with a reckoning of time that turning the clock back does not undo. */
export interface EntitlementRecord extends Entitlement {
  lastCheckedAt: number;
  /** The device clock's last reading. */
  clockTime: number;
  /** The time that expiry is judged by. It is `clockTime` unless the clock has gone back. */
  trustedTime: number;
}

export const NO_RECORD: EntitlementRecord = {
  ...FREE,
  lastCheckedAt: 0,
  clockTime: 0,
  trustedTime: 0,
};

/** Only forward steps count, and a clock that has caught up again is believed. */
export function withClockAt(record: EntitlementRecord, clockTime: number): EntitlementRecord {
  const trustedTime =
    clockTime >= record.trustedTime
      ? clockTime
      : record.trustedTime + Math.max(0, clockTime - record.clockTime);
  return { ...record, clockTime, trustedTime };
}

/**
 * A clock that once ran ahead leaves the reckoning ahead too. So it starts afresh with a new
 * subscription, and when the store vouches for a plan that the reckoning has ended.
 */
function trustedTimeAfter(record: EntitlementRecord, answer: Entitlement): number {
  const { plan, expiresAt, trialActive } = answer;
  if (plan === 'none' || expiresAt === null) return record.clockTime;
  if (record.isPremium && holdsAt(answer, record.trustedTime)) return record.trustedTime;
  const periodStart = trialActive
    ? expiresAt - SUBSCRIPTIONS[plan].trialDays * MS_PER_DAY
    : addPeriods(expiresAt, plan, -1);
  return Math.max(record.clockTime, periodStart);
}

export function withAnswer(record: EntitlementRecord, answer: Entitlement): EntitlementRecord {
  return {
    ...record,
    ...answer,
    lastCheckedAt: record.clockTime,
    trustedTime: trustedTimeAfter(record, answer),
  };
}

// Checked by hand because this runs at launch, where arktype is not loaded.
function isRecord(value: Partial<Record<keyof EntitlementRecord, unknown>>): boolean {
  const times = [value.expiresAt ?? 0, value.lastCheckedAt, value.clockTime, value.trustedTime];
  const plans: unknown[] = value.isPremium === true ? ['weekly', 'yearly'] : ['none'];
  return (
    typeof value.isPremium === 'boolean' &&
    typeof value.trialActive === 'boolean' &&
    plans.includes(value.plan) &&
    times.every(Number.isFinite)
  );
}

/** A missing or damaged record counts as none: the store will answer again. */
export function parseRecord(text: string | null): EntitlementRecord {
  try {
    const record = { ...NO_RECORD, ...(JSON.parse(text ?? '{}') as object) };
    return isRecord(record) ? record : NO_RECORD;
  } catch {
    return NO_RECORD;
  }
}
