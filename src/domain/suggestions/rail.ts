import { CATEGORIES, type Category } from '../item/choices';
import type { Item } from '../item/item';
import { remembered } from '../remembered';
import type { Weather } from './climate';
import type { Habits } from './habits';
import { isSameSeason } from './history';
import { calledFor, suitsOccasion, type Occasion } from './occasions';
import { traitsOf } from './traits';
import { isMadeFor, suitsWeather } from './weather';

/** In log odds, like every score here. Habit alone moves a score by about 5. */
const MERIT = { calledFor: 50, secondBest: -9, notQuite: -2, untried: -1 } as const;
/** A cocktail dress worn this often is everyday wear to its owner. */
const EVERYDAY = { wears: 3, withinDays: 45 } as const;
/** After this many cold days without a coat, it is clear that this user does not log one. */
const COATLESS_OUTFITS = 14;
const ENOUGH_SURE = 4;
const SAMPLE_SIZE = 100;

/** What an outfit is for. */
export interface Brief {
  weather: Weather;
  occasion?: Occasion;
  tagId?: string | null;
}

/** The pieces that suit a brief. */
export interface Rail {
  weather: Weather;
  pieces: Readonly<Record<Category, readonly Item[]>>;
  /** What an outfit has beside a top and a bottom, or a dress. */
  extras: readonly Category[];
  /** Made for the weather, or worn in it by this user. */
  isFirstChoice: (piece: Item) => boolean;
  merit: (piece: Item) => number;
}

export const isLead = ({ category }: Pick<Item, 'category'>): boolean =>
  category === 'top' || category === 'dress';
export const isClothing = (piece: Pick<Item, 'category'>): boolean =>
  isLead(piece) || piece.category === 'bottom';

function wantsCoat(habits: Habits, weather: Weather): boolean {
  const alike = weather === habits.weather ? habits.outfits.filter(isSameSeason) : [];
  if (alike.length === 0) return weather !== 'hot';
  if (habits.extras.includes('outerwear')) return true;
  if (weather !== 'cold') return false;
  return (
    alike.length < COATLESS_OUTFITS ||
    alike.some(({ items }) => items.some(({ category }) => category === 'outerwear'))
  );
}

/** A category keeps to the tag only if it can: an outfit needs shoes when no pair has the tag. */
function keepToTag(rail: Rail, tagId: string): Rail {
  const pieces = { ...rail.pieces };
  const tagged = CATEGORIES.filter((category) => {
    const having = pieces[category].filter(({ tagIds }) => tagIds.includes(tagId));
    if (having.length > 0) pieces[category] = having;
    return having.length > 0;
  });
  const hasSeparates = tagged.includes('top') || tagged.includes('bottom');
  if (tagged.includes('dress')) {
    if (!hasSeparates) pieces.top = [];
  } else if (hasSeparates && pieces.top.length > 0 && pieces.bottom.length > 0) pieces.dress = [];

  // A tag that only scarves have brings a scarf.
  const isShown = tagged.some(
    (category) => isClothing({ category }) || rail.extras.includes(category),
  );
  return {
    ...rail,
    pieces,
    extras: isShown ? rail.extras : [...rail.extras, ...tagged.slice(0, 1)],
  };
}

export function fillRail(habits: Habits, { weather, occasion, tagId }: Brief): Rail {
  const isAskedFor = (piece: Item): boolean =>
    tagId
      ? piece.tagIds.includes(tagId)
      : !occasion &&
        (habits.wearsOf(piece)[EVERYDAY.wears - 1]?.daysAgo ?? Infinity) <= EVERYDAY.withinDays;
  const suits = (piece: Item): boolean =>
    suitsWeather(piece, weather) && (suitsOccasion(piece, occasion) || isAskedFor(piece));
  const pieces = { ...habits.closet };
  for (const category of CATEGORIES) pieces[category] = pieces[category].filter(suits);

  // A top of no known kind may well be sleeveless, so it waits while enough others are sure to do.
  const isSure = (piece: Item): boolean =>
    !traitsOf(piece).unknownWarmth && isMadeFor(piece, weather);
  const takesChances = remembered(
    (category: Category) =>
      weather === 'mild' || pieces[category].filter(isSure).length < ENOUGH_SURE,
  );
  const isFirstChoice = (piece: Item): boolean =>
    (takesChances(piece.category) ? isMadeFor(piece, weather) : isSure(piece)) ||
    (weather === habits.weather && habits.wearsOf(piece).some(isSameSeason));
  const merit = (piece: Item): number => {
    const isSecondBest = !isFirstChoice(piece);
    // No occasion makes a winter coat of a blazer.
    if (isSecondBest && piece.category === 'outerwear') return MERIT.secondBest;
    let total = MERIT.calledFor * calledFor(piece, occasion);
    if (isSecondBest && isLead(piece)) total += MERIT.secondBest;
    else if (isSecondBest || !isMadeFor(piece, weather)) total += MERIT.notQuite;
    // Until the log says otherwise, neither sweatpants nor heels are what one puts on most days.
    if (piece.wearCount > 0) return total;
    const { sporty, sharp } = traitsOf(piece);
    return sporty || sharp ? total + MERIT.untried : total;
  };

  const extras = (['shoes', 'outerwear', 'bag', 'accessory'] as const).filter((category) =>
    category === 'outerwear' ? wantsCoat(habits, weather) : habits.extras.includes(category),
  );
  const rail = { weather, pieces, extras, isFirstChoice, merit };
  return tagId ? keepToTag(rail, tagId) : rail;
}

/** Most of a huge category is hardly worn and scores alike, so a sample of that part does as well. */
export function thinned(
  rail: Rail,
  habits: Habits,
  random: () => number,
  mustStay?: (piece: Item) => boolean,
): Rail {
  const pieces = { ...rail.pieces };
  for (const category of CATEGORIES) {
    const share = SAMPLE_SIZE / pieces[category].length;
    if (share >= 1) continue;
    pieces[category] = pieces[category].filter(
      (piece) => habits.wearsOf(piece).length > 1 || random() < share || mustStay?.(piece),
    );
  }
  return { ...rail, pieces };
}
