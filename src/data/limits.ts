import { isDayLocked, LimitError, roomFor, type PremiumFeature } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';

import { countRows } from './sql';
import type { Transaction } from './store';

// Commands ask these inside their transaction, so nothing on screen can get around a limit.

export async function roomLeft(tx: Transaction, limit: 'items' | 'tags'): Promise<number> {
  return roomFor(limit, await countRows(tx, limit), tx.isPremium);
}

export async function requireRoom(
  tx: Transaction,
  limit: 'items' | 'tags',
  count: number,
): Promise<void> {
  if (count > (await roomLeft(tx, limit))) throw new LimitError(limit);
}

export function requireOpenDay(tx: Transaction, day: Day): void {
  if (isDayLocked(day, tx.today.day, tx.isPremium)) throw new LimitError('history');
}

export function requirePremium(tx: Transaction, feature: PremiumFeature): void {
  if (!tx.isPremium) throw new LimitError(feature);
}
