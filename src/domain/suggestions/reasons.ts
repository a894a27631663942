import { daysBetween, monthOf } from '../day';
import type { Format } from '../format';
import { itemName, type Item } from '../item/item';
import { colorHarmony } from '../outfit/colorHarmony';
import { capitalize } from '../text';
import type { Habits } from './habits';
import type { Suggestion } from './suggest';

const OFTEN = 3;
const WEEKDAY_SHARE = 0.4;
const SAME_SEASON_DAYS = 30;
/** Past this, the name of a month alone could mean either of two years. */
const MONTH_NAME_DAYS = 300;

export interface ExplainedSuggestion extends Suggestion {
  reason: string;
}

function neglectReason(habits: Habits, { lastWorn, wearCount }: Item, format: Format): string {
  if (lastWorn === null) return wearCount === 0 ? 'Not worn yet' : 'Not logged yet';
  const days = daysBetween(lastWorn, habits.day);
  if (days < 45) return `Not worn in ${days} days`;
  return `Not worn since ${format.month(monthOf(lastWorn), days > MONTH_NAME_DAYS ? 'full' : 'name')}`;
}

function colorReason({ color: first }: Item, { color: second }: Item): string | false {
  if (first === null || second === null) return false;
  if (first === second) return `All in ${first}`;
  return colorHarmony(first, second) !== 'clash' && `${capitalize(first)} goes with ${second}`;
}

/** Everything true that could be said for an outfit, the most telling first. */
function trueReasons(habits: Habits, items: readonly Item[], format: Format): string[] {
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

  return [
    isUsual && (partner ? 'You often wear these together' : 'You often wear this'),
    onWeekday >= OFTEN &&
      onWeekday >= together.length * WEEKDAY_SHARE &&
      `A usual ${format.weekday(habits.weekday)} outfit`,
    inPastYears.length > 0 && 'Worn at this time of year',
    !isUsual && together.length > 0 && 'You have worn this before',
    items.some((item) => item.favorite) && 'With one of your favorites',
    partner !== undefined && colorReason(lead, partner),
    together.length === 0 && (partner ? 'A new combination' : 'One piece and done'),
  ].filter((reason) => reason !== false);
}

/** A few words for each suggestion, different ones where the facts allow. */
export function explain(
  habits: Habits,
  suggestions: readonly Suggestion[],
  format: Format,
): ExplainedSuggestion[] {
  const given = new Set<string>();
  return suggestions.map((suggestion) => {
    const reasons = suggestion.revived
      ? [`${neglectReason(habits, suggestion.revived, format)}: ${itemName(suggestion.revived)}`]
      : trueReasons(habits, suggestion.items, format);
    const reason = reasons.find((text) => !given.has(text)) ?? reasons[0] ?? '';
    given.add(reason);
    return { ...suggestion, reason };
  });
}
