import { daysBetween, monthOf, type Month } from '../day';
import type { Color } from '../item/choices';
import type { Item } from '../item/item';
import { inDressingOrder } from '../outfit/collage';
import { colorHarmony, isNeutral } from '../outfit/colorHarmony';
import type { Weather } from './climate';
import type { Habits } from './habits';
import type { Suggestion } from './suggest';
import { suitsWeather } from './weather';

const OFTEN = 3;
const WEEKDAY_SHARE = 0.4;
const THIS_TIME_OF_YEAR_DAYS = 30;
/** Past this, the name of a month alone could mean either of two years. */
const MONTH_NAME_DAYS = 300;

export type PlainReason =
  | 'usual-pair'
  | 'usual-piece'
  | 'this-season'
  | 'worn-before'
  | 'favorite'
  | 'new-pair'
  | 'one-piece'
  | 'locked'
  | Weather;

export type Neglect =
  | { code: 'not-worn' | 'not-logged'; item: Item }
  | { code: 'idle-days'; item: Item; days: number }
  | { code: 'idle-since'; item: Item; month: Month; needsYear: boolean };

export type Reason =
  | { code: PlainReason }
  | { code: 'weekday'; weekday: number }
  | { code: 'colors'; first: Color; second: Color }
  | { code: 'accent'; color: Color }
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

function colorReason(items: readonly Item[]): Reason | false {
  const all = inDressingOrder(items).map(
    ({ color, moreColors }) => color && [color, ...moreColors],
  );
  if (items.length < 2 || !all.every((colors) => colors !== null)) return false;
  const colors = [...new Set(all.flat())];
  const [first, second = first] = colors;
  if (first && second && colors.length <= 2) {
    return colorHarmony(first, second) !== 'clash' && { code: 'colors', first, second };
  }
  const [color, another] = colors.filter((one) => !isNeutral(one));
  return color !== undefined && another === undefined && { code: 'accent', color };
}

/** Whether the history holds each of its wears, and so can tell what it was never worn with. */
function isFullyKnown(habits: Habits, item: Item): boolean {
  return new Set(habits.wearsOf(item).map(({ daysAgo }) => daysAgo)).size >= item.wearCount;
}

/** Everything that is true of all of an outfit's pieces, the most telling first. */
function trueReasons(habits: Habits, { items, weather }: Suggestion): Reason[] {
  const [lead, partner] = items;
  if (lead === undefined) return [];
  const together = habits
    .wearsOf(lead)
    .filter((outfit) => items.every((item) => outfit.items.includes(item)));
  const onWeekday = together.filter(({ weekday }) => weekday === habits.weekday).length;
  const inPastYears = together.filter(
    ({ daysAgo, daysFromSeason }) =>
      daysAgo > MONTH_NAME_DAYS && daysFromSeason <= THIS_TIME_OF_YEAR_DAYS,
  );
  const isUsual = together.length >= OFTEN;

  const reasons: (Reason | false)[] = [
    isUsual && { code: partner ? 'usual-pair' : 'usual-piece' },
    onWeekday >= OFTEN &&
      onWeekday >= together.length * WEEKDAY_SHARE && { code: 'weekday', weekday: habits.weekday },
    inPastYears.length > 0 && { code: 'this-season' },
    !isUsual && together.length > 0 && { code: 'worn-before' },
    items.some((item) => item.favorite) && { code: 'favorite' },
    colorReason(items),
    together.length === 0 &&
      partner !== undefined &&
      habits.outfits.length > 0 &&
      items.some((item) => isFullyKnown(habits, item)) && { code: 'new-pair' },
    partner === undefined && { code: 'one-piece' },
    { code: items.every((item) => suitsWeather(item, weather)) ? weather : 'locked' },
  ];
  return reasons.filter((reason) => reason !== false);
}

/** Equal for two reasons that would read the same. */
function keyOf(reason: Reason): string {
  return 'item' in reason ? reason.code : JSON.stringify(reason);
}

/** A reason for each suggestion, different ones where the facts allow. */
export function explain(habits: Habits, suggestions: readonly Suggestion[]): ExplainedSuggestion[] {
  const given = new Set<string>();
  return suggestions.map((suggestion) => {
    const reasons = suggestion.revived
      ? [neglectReason(habits, suggestion.revived)]
      : trueReasons(habits, suggestion);
    const reason = reasons.find((one) => !given.has(keyOf(one))) ?? reasons[0];
    if (reason) given.add(keyOf(reason));
    return { ...suggestion, reason };
  });
}
