// Whether items are in the wardrobe, and how they left it.
import type { ArchiveReason } from '@/domain/item/choices';
import { checkChanges } from '@/domain/item/input';
import type { Sale } from '@/domain/item/item';

import type { Sql } from '../ports/database';
import { list } from '../sql';
import type { Store, Transaction } from '../store';
import { changeItems } from './commands';
import { readPatches, writePatches, type Patch } from './patches';

const STANDING_COLUMNS = [
  ...['status', 'archive_reason', 'archived_on', 'sale_cents', 'sale_currency'],
  ...['availability', 'away_since', 'stored_in'],
];

/** An item's id, with the columns that say where it is or how it left. */
export type Standing = Patch;

export function readStandings(db: Sql, ids: readonly string[]): Promise<Standing[]> {
  return readPatches(db, 'items', ids, STANDING_COLUMNS);
}

/** By item id. Null takes a sale price away. */
export type Sales = ReadonlyMap<string, Sale | null>;

/** Skips an item that is not archived as sold. */
async function putSales(tx: Transaction, sales: Sales): Promise<void> {
  if (sales.size === 0) return;
  for (const sale of sales.values()) {
    if (sale) checkChanges({ priceCents: sale.cents, currency: sale.currency }, tx.today.day);
  }
  await tx.run(
    `UPDATE items SET sale_cents = value ->> 'cents', sale_currency = value ->> 'currency', updated_at = ?
     FROM json_each(?) WHERE items.id = value ->> 'id' AND archive_reason = 'sold'`,
    [tx.now, list([...sales].map(([id, sale]) => ({ id, ...sale })))],
  );
}

export function setSalePrices(store: Store, sales: Sales): Promise<void> {
  return store.write((tx) => putSales(tx, sales));
}

async function setStanding(
  tx: Transaction,
  ids: readonly string[],
  reason: ArchiveReason | null,
): Promise<Standing[]> {
  const before = await readStandings(tx, ids);
  await changeItems(tx, ids, {
    status: reason === null ? 'active' : 'archived',
    archive_reason: reason,
    archived_on: reason && tx.today.day,
    sale_cents: null,
    sale_currency: null,
    availability: 'at-hand',
    away_since: null,
  });
  return before;
}

// Both give how the items stood before, for `restoreStandings`.

export function archiveItems(
  store: Store,
  ids: readonly string[],
  reason: ArchiveReason,
  sales: Sales = new Map(),
): Promise<Standing[]> {
  return store.write(async (tx) => {
    const before = await setStanding(tx, ids, reason);
    await putSales(tx, sales);
    return before;
  });
}

export function returnToWardrobe(store: Store, ids: readonly string[]): Promise<Standing[]> {
  return store.write((tx) => setStanding(tx, ids, null));
}

/** An item deleted in the meantime is skipped. */
export function restoreStandings(store: Store, standings: readonly Standing[]): Promise<void> {
  return store.write((tx) =>
    writePatches(
      tx,
      'items',
      standings.map((one) => ({ ...one, updated_at: tx.now })),
    ),
  );
}
