import { best, sumOf } from '../lists';
import { WEATHERS, type Weather } from './climate';
import type { PastOutfit } from './history';
import { traitsOf, type Piece } from './traits';

const RECENT_DAYS = 14;
const HALF_LIFE_IN_DAYS = 4;
/** The share of recent outfits that it takes to move one step from the calendar's weather. */
const SHARE_PER_STEP = 0.2;

/** A light top suits the cold only under something, which `isUnderdressed` checks. */
export function suitsWeather(piece: Piece, weather: Weather): boolean {
  const traits = traitsOf(piece);
  if (weather === 'cold') return !traits.light || traits.lightTop;
  if (weather === 'mild') return !traits.summer && !traits.winter;
  return !traits.warm && !(traits.midLayer && traits.covering);
}

/** A light top with nothing over it. */
export function isUnderdressed(pieces: readonly Piece[]): boolean {
  const all = pieces.map(traitsOf);
  return all.some(({ lightTop }) => lightTop) && !all.some(({ covering }) => covering);
}

/** Of the pieces that suit the weather, those that one would reach for first. */
export function isMadeFor(piece: Piece, weather: Weather): boolean {
  if (weather === 'mild') return true;
  const { light, warm, airy, athletic, smart } = traitsOf(piece);
  if (weather === 'cold') return piece.category === 'outerwear' ? warm : !light && !airy;
  return light || (piece.category === 'top' ? smart || piece.kind === null : !athletic);
}

function rulesOut(pieces: readonly Piece[], weather: Weather): boolean {
  const all = pieces.map(traitsOf);
  // A blazer is worn for the office, in any weather.
  if (weather === 'hot')
    return all.some(({ warm, covering, smart }) => warm || (covering && !smart));
  if (weather === 'mild') return all.some(({ summer, winter }) => summer || winter);
  // Many people log no coat, so boots or a scarf are enough to leave the cold open.
  if (all.some(({ warm }) => warm)) return false;
  return all.some(({ summer }) => summer) || isUnderdressed(pieces);
}

const stepsBetween = (one: Weather, other: Weather): number =>
  Math.abs(WEATHERS.indexOf(one) - WEATHERS.indexOf(other));

/** The weather with the least against it, counting its distance from `usual`. */
function likeliest(usual: Weather, against: (weather: Weather) => number): Weather {
  const scoreOf = (one: Weather): number =>
    -against(one) - SHARE_PER_STEP * stepsBetween(one, usual);
  return best(WEATHERS, 1, scoreOf)[0] ?? usual;
}

/** The weather that the last two weeks' outfits were put on for. */
export function guessWeather(outfits: readonly PastOutfit[], usual: Weather): Weather {
  const recent = outfits.filter(({ daysAgo }) => daysAgo <= RECENT_DAYS);
  const isWorkout = (outfit: PastOutfit): boolean =>
    outfit.items.every((item) => traitsOf(item).active) &&
    recent.some((other) => other !== outfit && other.daysAgo === outfit.daysAgo);
  const telling = recent.filter((outfit) => !isWorkout(outfit));
  if (telling.length === 0) return usual;
  const weigh = (some: readonly PastOutfit[]): number =>
    sumOf(some, ({ daysAgo }) => 0.5 ** (daysAgo / HALF_LIFE_IN_DAYS));
  return likeliest(
    usual,
    (weather) => weigh(telling.filter(({ items }) => rulesOut(items, weather))) / weigh(telling),
  );
}

/** Someone who asks what goes with their sandals in January is thinking of a hot day. */
export function weatherAround(locked: readonly Piece[], weather: Weather): Weather {
  return likeliest(weather, (one) => locked.filter((piece) => !suitsWeather(piece, one)).length);
}
