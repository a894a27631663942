import {
  DayTaken,
  deleteOutfit,
  logOutfit,
  moveOutfit,
  type WhenTaken,
} from '@/data/outfits/commands';
import { readWornOutfits } from '@/data/outfits/reads';
import type { Store } from '@/data/store';
import type { Day } from '@/domain/day';
import { isActive, type Item } from '@/domain/item';
import { idsOf } from '@/domain/itemLookup';
import type { Outfit, WornOutfit } from '@/domain/outfit';
import { firstFreeDay, isDayLocked } from '@/domain/plan';
import { countOf } from '@/domain/text';
import { ask } from '@/ui/dialog/ask';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { useIsPremium } from './entitlement';
import { useFormat } from './locale';
import { todayNow, useToday } from './today';
import { requestUnlock } from './unlock';
import { useCommand, type Command } from './useCommand';
import { useRead, type ReadOptions } from './useRead';

/** The outfits between two days. Those that the plan locks are not even read. */
export function useWornOutfits(
  from: Day,
  to: Day,
  options?: ReadOptions,
): WornOutfit[] | undefined {
  const today = useToday().day;
  const start = isDayLocked(from, today, useIsPremium()) ? firstFreeDay(today) : from;
  return useRead(['worn', start, to], (db) => readWornOutfits(db, start, to), options);
}

/** Gives a function that goes on to a day, by way of the paywall if the plan locks it. */
export function useOpenDay(open: (day: Day) => void): (day: Day) => Promise<void> {
  const today = useToday().day;
  const isPremium = useIsPremium();
  return async (day) => {
    if (!isDayLocked(day, today, isPremium) || (await requestUnlock('history'))) open(day);
  };
}

/** Each gives true once it is saved, and has shown any failure. */
interface OutfitCommands extends Omit<Command, 'run'> {
  /** Asks before it touches a day that has an outfit. */
  log: (outfit: Outfit) => Promise<boolean>;
  edit: (outfit: Outfit) => Promise<boolean>;
  move: (from: Day, to: Day) => Promise<boolean>;
  remove: (day: Day) => Promise<boolean>;
  /** Logs those still in the wardrobe and says so. Gives the day, or null. */
  wearToday: (items: readonly Item[]) => Promise<Day | null>;
}

export function useOutfitCommands(shownFields?: readonly string[]): OutfitCommands {
  const { run, busy, fields } = useCommand(shownFields);
  const format = useFormat();
  const today = useToday().day;

  async function askingIfTaken(write: (whenTaken: WhenTaken) => Promise<void>): Promise<boolean> {
    try {
      await write('ask');
    } catch (error) {
      if (!(error instanceof DayTaken)) throw error;
      const { date, itemIds } = error.outfit;
      const choice = await ask({
        title: `${format.recentDay(date, today)} already has an outfit`,
        message: `It has ${countOf(itemIds.length, 'item')}. If you changed clothes, you can keep both.`,
        choices: ['Replace', 'Add to it'],
      });
      if (choice === null) return false;
      await write(choice === 'Replace' ? 'replace' : 'add');
    }
    haptics.success();
    return true;
  }

  async function save(
    write: (store: Store, whenTaken: WhenTaken) => Promise<void>,
  ): Promise<boolean> {
    const outcome = await run((store) => askingIfTaken((whenTaken) => write(store, whenTaken)));
    return outcome.ok && outcome.value;
  }

  const log = (outfit: Outfit): Promise<boolean> =>
    save((store, whenTaken) => logOutfit(store, outfit, whenTaken));

  async function wearToday(items: readonly Item[]): Promise<Day | null> {
    const date = todayNow().day;
    const itemIds = idsOf(items.filter(isActive));
    if (!(await log({ date, note: '', itemIds }))) return null;
    const leftOut = items.length - itemIds.length;
    toast(`Logged for today${leftOut ? `, without ${countOf(leftOut, 'archived item')}` : ''}`);
    return date;
  }

  return {
    busy,
    fields,
    log,
    wearToday,
    edit: (outfit) => save((store) => logOutfit(store, outfit, 'replace')),
    move: (from, to) => save((store, whenTaken) => moveOutfit(store, from, to, whenTaken)),
    remove: (day) => save((store) => deleteOutfit(store, day)),
  };
}
