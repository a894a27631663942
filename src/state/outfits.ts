import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import {
  DayTaken,
  deleteOutfit,
  editOutfit,
  logOutfit,
  moveOutfit,
  undoDayChanges,
  type WhenTaken,
} from '@/data/outfits/commands';
import type { DayChange } from '@/data/outfits/dayEntry';
import { logDraft } from '@/data/outfits/draft';
import type { Store } from '@/data/store';
import { isDayLocked } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import type { Outfit } from '@/domain/outfit/outfit';
import type { Plan } from '@/domain/outfit/plan';
import { sentences } from '@/text/lists';
import { ask } from '@/ui/dialog/ask';
import { haptics } from '@/ui/haptics';

import { useIsPremium } from './entitlement';
import { useFormat } from './locale';
import { todayNow, useToday } from './today';
import { requestUnlock } from './unlock';
import { useCommand, type Command } from './useCommand';
import { useUndo } from './useUndo';

/** Gives a function that goes on to a day, by way of the paywall if the plan locks it. */
export function useOpenDay(open: (day: Day) => void): (day: Day) => Promise<void> {
  const today = useToday().day;
  const isPremium = useIsPremium();
  return useCallback(
    async (day) => {
      if (!isDayLocked(day, today, isPremium) || (await requestUnlock('history'))) open(day);
    },
    [open, today, isPremium],
  );
}

/** Each gives true once it is saved, with Undo on offer, and has shown any failure. */
interface OutfitCommands extends Omit<Command, 'run'> {
  /** Saves the Log's draft. It asks before it touches a day that has an outfit. */
  log: (outfit: Outfit) => Promise<boolean>;
  /** Logs it for its day, and asks as `log` does. */
  wearPlan: (plan: Plan) => Promise<boolean>;
  edit: (outfit: Outfit) => Promise<boolean>;
  move: (outfit: Outfit, to: Day) => Promise<boolean>;
  remove: (day: Day) => Promise<boolean>;
  /** Logs those still in the wardrobe and says so. Gives the day, or null. */
  wearToday: (items: readonly Item[]) => Promise<Day | null>;
  /** Puts one more item in today's latest change of clothes, without asking. */
  addToToday: (item: Item) => Promise<boolean>;
}

type Write = (store: Store, whenTaken: WhenTaken) => Promise<DayChange[]>;

export function useOutfitCommands(shownFields?: readonly string[]): OutfitCommands {
  const { run, busy, fields } = useCommand(shownFields);
  const offerUndo = useUndo();
  const format = useFormat();
  const today = useToday().day;

  function loggedFor(date: Day): string {
    const day = format.day(date, 'long');
    return date === today ? t`Logged for today` : t`Logged for ${day}`;
  }

  function movedTo(date: Day): string {
    const day = format.day(date, 'long');
    return date === today ? t`Moved to today` : t`Moved to ${day}`;
  }

  function askAbout({ date, note, itemIds }: Outfit, newNote: string): Promise<WhenTaken | null> {
    const day = format.recentDay(date, today);
    const count = itemIds.length;
    const losesNote = note !== '' && note !== newNote.trim();
    return ask({
      title: t`${day} already has an outfit`,
      message: sentences(
        plural(count, { one: 'It has # item.', other: 'It has # items.' }),
        losesNote && t`Replacing it also erases its note, “${note}”.`,
        t`If you changed clothes, you can keep both.`,
      ),
      choices: [
        { id: 'replace', label: t`Replace` },
        { id: 'add', label: t`Add to it` },
      ],
    });
  }

  async function save(write: Write, done: string, newNote = ''): Promise<boolean> {
    const outcome = await run((store) =>
      write(store, 'ask').catch(async (error: unknown) => {
        if (!(error instanceof DayTaken)) throw error;
        const whenTaken = await askAbout(error.outfit, newNote);
        return whenTaken && write(store, whenTaken);
      }),
    );
    const changes = outcome.ok && outcome.value;
    if (!changes) return false;
    haptics.success();
    offerUndo(done, (store) => undoDayChanges(store, changes));
    return true;
  }

  const forToday = (items: readonly Item[]): Outfit => ({
    date: todayNow().day,
    note: '',
    itemIds: idsOf(items),
  });

  async function wearToday(items: readonly Item[]): Promise<Day | null> {
    const outfit = forToday(items.filter(isActive));
    const leftOut = items.length - outfit.itemIds.length;
    const done =
      leftOut === 0
        ? t`Logged for today`
        : plural(leftOut, {
            one: 'Logged for today, without # archived item',
            other: 'Logged for today, without # archived items',
          });
    const isSaved = await save((store, whenTaken) => logOutfit(store, outfit, whenTaken), done);
    return isSaved ? outfit.date : null;
  }

  return {
    busy,
    fields,
    wearToday,
    addToToday: (item) =>
      save((store) => logOutfit(store, forToday([item]), 'join'), t`Logged for today`),
    log: (outfit) =>
      save(
        (store, whenTaken) => logDraft(store, outfit, whenTaken),
        loggedFor(outfit.date),
        outfit.note,
      ),
    wearPlan: (plan) =>
      save(
        (store, whenTaken) => logOutfit(store, plan, whenTaken),
        loggedFor(plan.date),
        plan.note,
      ),
    edit: (outfit) => save((store) => editOutfit(store, outfit), t`Outfit changed`),
    move: ({ date, note }, to) =>
      save((store, whenTaken) => moveOutfit(store, date, to, whenTaken), movedTo(to), note),
    remove: (day) => save((store) => deleteOutfit(store, day), t`Outfit deleted`),
  };
}
