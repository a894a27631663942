import { daysBetween, monthOf, type Month } from '../day';
import type { Color } from '../item/choices';
import type { Item } from '../item/item';
import { colorHarmony } from '../outfit/colorHarmony';
import type { Habits } from './habits';
import type { Suggestion } from './suggest';

const OFTEN = 3;
const WEEKDAY_SHARE = 0.4;
const SAME_SEASON_DAYS = 30;
/** Past this, the name of a month alone could mean either of two years. */
const MONTH_NAME_DAYS = 300;

export type PlainReason =
  | 'usual-pair'
  | 'usual-piece'
  | 'this-season'
  | 'worn-before'
  | 'favorite'
  | 'new-pair'
  | 'one-piece';

export type Neglect =
  | { code: 'not-worn' | 'not-logged'; item: Item }
  | { code: 'idle-days'; item: Item; days: number }
  | { code: 'idle-since'; item: Item; month: Month; needsYear: boolean };

export type Reason =
  | { code: PlainReason }
  | { code: 'weekday'; weekday: number }
  | { code: 'colors'; first: Color; second: Color }
  | Neglect;

export interface ExplainedSuggestion extends Suggestion {
  reason: Reason | undefined;
}

function neglectReason(habits: Habits, item: Item): Neglect {
  const { lastWorn, wearCount } = item;
  if (lastWorn === null) return { code: wearCount === 0 ? 'not-worn' : 'not-logged', item };
  const days = daysBetween(lastWorn, habits.day);
  if (days < 45) return { code: 'idle-days', item, days };
  return { code: 'idle-since', item, month: monthOf(lastWorn), needsYear: days > MONTH_NAME_DAYS };
}

function colorReason({ color: first }: Item, { color: second }: Item): Reason | false {
  if (first === null || second === null) return false;
  const matches = first === second || colorHarmony(first, second) !== 'clash';
  return matches && { code: 'colors', first, second };
}

/** Everything true that could be said for an outfit, the most telling first. */
function trueReasons(habits: Habits, items: readonly Item[]): Reason[] {
  const lead = items.find(({ category }) => category === 'top' || category === 'dress');
  if (lead === undefined) return [];
  const partner =
    items.find(({ category }) => category === 'bottom') ?? items.find((item) => item !== lead);
  const wears = habits.wearsOf(lead);
  const together = wears.filter((outfit) => !partner || outfit.items.includes(partner));
  const onWeekday = together.filter(({ weekday }) => weekday === habits.weekday).length;
  const inPastYears = together.filter(
    ({ daysAgo, daysFromSeason }) =>
      daysAgo > MONTH_NAME_DAYS && daysFromSeason <= SAME_SEASON_DAYS,
  );
  const isUsual = together.length >= OFTEN;

  const reasons: (Reason | false)[] = [
    isUsual && { code: partner ? 'usual-pair' : 'usual-piece' },
    onWeekday >= OFTEN &&
      onWeekday >= together.length * WEEKDAY_SHARE && { code: 'weekday', weekday: habits.weekday },
    inPastYears.length > 0 && { code: 'this-season' },
    !isUsual && together.length > 0 && { code: 'worn-before' },
    items.some((item) => item.favorite) && { code: 'favorite' },
    partner !== undefined && colorReason(lead, partner),
    together.length === 0 && { code: partner ? 'new-pair' : 'one-piece' },
  ];
  return reasons.filter((reason) => reason !== false);
}

/** Equal for two reasons that would read the same. */
function keyOf(reason: Reason): string {
  return reason.code === 'colors' ? `${reason.first} ${reason.second}` : reason.code;
}

/** A reason for each suggestion, different ones where the facts allow. */
export function explain(habits: Habits, suggestions: readonly Suggestion[]): ExplainedSuggestion[] {
  const given = new Set<string>();
  return suggestions.map((suggestion) => {
    const reasons = suggestion.revived
      ? [neglectReason(habits, suggestion.revived)]
      : trueReasons(habits, suggestion.items);
    const reason = reasons.find((one) => !given.has(keyOf(one))) ?? reasons[0];
    if (reason) given.add(keyOf(reason));
    return { ...suggestion, reason };
  });
}
