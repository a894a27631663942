import type { Day } from '@/domain/day';
import { InvalidInput, UserError } from '@/domain/errors';
import { isActive, itemName } from '@/domain/item';
import { NOTE_LENGTH, type Outfit } from '@/domain/outfit';
import { checkOutfit } from '@/domain/outfitInput';
import { characterCount } from '@/domain/text';

import { readItems } from '../items/reads';
import { requireOpenDay } from '../limits';
import { insertRows } from '../sql';
import type { Store, Transaction } from '../store';
import { readOutfit } from './reads';

/** What to do when the day has an outfit already. `ask` throws `DayTaken`. */
export type WhenTaken = 'ask' | 'replace' | 'add';

export class DayTaken extends UserError {
  constructor(readonly outfit: Outfit) {
    super('That day already has an outfit.');
  }
}

function joined(first: Outfit, second: Outfit): Outfit {
  const note = [...new Set([first.note, second.note])].filter((text) => text !== '').join(' · ');
  if (characterCount(note) > NOTE_LENGTH) {
    throw new InvalidInput({
      note: `Together the two notes are over ${NOTE_LENGTH} characters. Shorten one first.`,
    });
  }
  return { date: first.date, note, itemIds: [...first.itemIds, ...second.itemIds] };
}

/** Archived items may stay in the outfit that has them, or move with it, but join no other. */
async function requireWearable(tx: Transaction, ids: string[], worn: string[]): Promise<void> {
  const items = await readItems(tx, ids);
  if (items.length < ids.length) throw new UserError('One of those items has been deleted.');
  const archived = items.find((item) => !isActive(item) && !worn.includes(item.id));
  if (archived) {
    throw new InvalidInput({ itemIds: `${itemName(archived)} is no longer in your wardrobe.` });
  }
}

async function dropOutfit(tx: Transaction, day: Day): Promise<void> {
  requireOpenDay(tx, day);
  await tx.run('DELETE FROM outfits WHERE date = ?', [day]);
}

async function putOutfit(
  tx: Transaction,
  input: Outfit,
  whenTaken: WhenTaken,
  movedIds: string[] = [],
): Promise<void> {
  const wanted = checkOutfit(input);
  const before = await readOutfit(tx, wanted.date);
  // An outfit already there lies in the future only through travel, and stays editable.
  if (before === null && wanted.date > tx.today.day) {
    throw new InvalidInput({ date: 'An outfit cannot be logged for a future day.' });
  }
  await dropOutfit(tx, wanted.date);
  if (before && whenTaken === 'ask') throw new DayTaken(before);

  const outfit = before && whenTaken === 'add' ? joined(before, wanted) : wanted;
  const itemIds = [...new Set(outfit.itemIds)];
  await requireWearable(tx, itemIds, [...(before?.itemIds ?? []), ...movedIds]);
  const id = tx.newId();
  await insertRows(tx, 'outfits', [
    { id, date: outfit.date, note: outfit.note, created_at: tx.now },
  ]);
  await insertRows(
    tx,
    'outfit_items',
    itemIds.map((itemId) => ({ outfit_id: id, item_id: itemId })),
  );
}

export function logOutfit(store: Store, outfit: Outfit, whenTaken: WhenTaken): Promise<void> {
  return store.write((tx) => putOutfit(tx, outfit, whenTaken));
}

export function moveOutfit(store: Store, from: Day, to: Day, whenTaken: WhenTaken): Promise<void> {
  return store.write(async (tx) => {
    const outfit = await readOutfit(tx, from);
    if (outfit === null) throw new UserError('That outfit has been deleted.');
    if (from === to) return;
    await dropOutfit(tx, from);
    await putOutfit(tx, { ...outfit, date: to }, whenTaken, outfit.itemIds);
  });
}

export function deleteOutfit(store: Store, day: Day): Promise<void> {
  return store.write((tx) => dropOutfit(tx, day));
}
