import type { Item } from '../item/item';
import { indexById, itemsWithIds } from '../item/lookup';
import { classicBalance, countByCategory, perCategory, wornBalance, type Balance } from './balance';
import type { CapsuleMaterial } from './scope';
import { searchCapsule } from './search';
import type { Look, Piece } from './selection';

/** With fewer logged days than this, a capsule would only repeat last week. */
export const MIN_CAPSULE_DAYS = 10;

export const CAPSULE_SIZES = [4, 6, 8, 10, 12, 15, 18, 21, 24, 28, 33, 40, 50] as const;
const USUAL_SIZE = 24;

export interface CapsuleWishes {
  size: number;
  pinnedIds: readonly string[];
  droppedIds: readonly string[];
}

export interface Proposal {
  itemIds: string[];
  balance: Balance;
}

type ItemPiece = Piece & { item: Item; wears: number };

/** The usual size, unless that is more than half of the wardrobe. */
export function startingSize(itemCount: number): number {
  const fitting = CAPSULE_SIZES.filter((size) => size <= Math.min(USUAL_SIZE, itemCount / 2));
  return fitting.at(-1) ?? CAPSULE_SIZES[0];
}

/** The size that a proposal has: room for every pin, and no more than there are pieces. */
export function reachableSize({ pool }: CapsuleMaterial, wishes: CapsuleWishes): number {
  const itemsById = indexById(pool);
  const inPool = (ids: readonly string[]): number =>
    itemsWithIds(itemsById, [...new Set(ids)]).length;
  const pins = inPool(wishes.pinnedIds.filter((id) => !wishes.droppedIds.includes(id)));
  return Math.min(pool.length - inPool(wishes.droppedIds), Math.max(wishes.size, pins));
}

export function hasEnoughHistory(material: CapsuleMaterial): boolean {
  return material.days.length >= MIN_CAPSULE_DAYS;
}

/** Merges the days with the same pieces. Those that need an unavailable piece are left out. */
function linkLooks(days: readonly (Piece | undefined)[][]): Look[] {
  const looks = new Map<string, Look>();
  for (const pieces of days) {
    if (!pieces.every((piece) => piece !== undefined)) continue;
    const key = pieces
      .map((piece) => piece.rank)
      .sort((a, b) => a - b)
      .join();
    const known = looks.get(key);
    if (known) known.days += 1;
    else {
      const look = { pieces, days: 1, missing: pieces.length };
      looks.set(key, look);
      for (const piece of pieces) piece.looks.push(look);
    }
  }
  return [...looks.values()];
}

export function proposeCapsule(material: CapsuleMaterial, wishes: CapsuleWishes): Proposal {
  const [pinnedIds, droppedIds] = [new Set(wishes.pinnedIds), new Set(wishes.droppedIds)];
  const byId = new Map<string, ItemPiece>();
  for (const item of material.pool) {
    const { id, category } = item;
    if (droppedIds.has(id)) continue;
    const pinned = pinnedIds.has(id);
    byId.set(id, { item, category, pinned, wears: 0, rank: 0, looks: [], covers: 0 });
  }
  const days = material.days.map((ids) => ids.map((id) => byId.get(id)));
  const wears = perCategory(() => 0);
  for (const piece of days.flat()) {
    if (piece === undefined) continue;
    piece.wears += 1;
    wears[piece.category] += 1;
  }

  const fromHistory = hasEnoughHistory(material);
  const ranked = [...byId.values()].sort(
    (a, b) =>
      (fromHistory ? b.wears - a.wears : 0) ||
      +b.item.favorite - +a.item.favorite ||
      b.wears - a.wears ||
      b.item.wearCount - a.item.wearCount,
  );
  ranked.forEach((piece, rank) => (piece.rank = rank));

  const pins = ranked.filter((piece) => piece.pinned);
  const stock = {
    size: reachableSize(material, wishes),
    available: countByCategory(ranked),
    pinned: countByCategory(pins),
  };
  const balance = fromHistory ? wornBalance(stock, wears) : classicBalance(stock);
  const chosen = new Set(
    searchCapsule(ranked, fromHistory ? linkLooks(days) : [], stock.size, balance),
  );
  return {
    itemIds: ranked.filter((piece) => chosen.has(piece)).map((piece) => piece.item.id),
    balance,
  };
}
