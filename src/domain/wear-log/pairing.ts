import type { Garment } from '../matching/garment';
import { likelyFinder } from '../matching/likely';
import { matchGarments } from '../matching/match';
import type { LoggedGarment } from './named';
import type { LogReading } from './reading';

const MOST_LIKELY = 6;

export interface Pairing {
  logged: LoggedGarment;
  /** The garment that it surely is. */
  match: Garment | null;
  /** Without one, those that it may be. The user is then asked. */
  likely: Garment[];
  /** It is most likely a garment that is not here yet. Otherwise it needs an answer to be imported. */
  seemsNew: boolean;
}

export type Unknown = 'new' | 'left-out';
export type Answer = { id: string } | Unknown;

export interface Answers {
  /** By the key of a logged garment. */
  each: ReadonlyMap<string, Answer>;
  /** For the names that are like no garment. */
  rest: Unknown;
}

export const NO_ANSWERS: Answers = { each: new Map(), rest: 'new' };

export function pairGarments(reading: LogReading, garments: readonly Garment[]): Pairing[] {
  const matches = matchGarments(reading.garments, garments, reading.sharing);
  const taken = new Set(matches.map(({ garment }) => garment));
  let findLikely: ReturnType<typeof likelyFinder> | undefined;
  return reading.garments.map((logged, index) => {
    const { garment = null, rivals = [] } = matches[index] ?? {};
    if (garment) return { logged, match: garment, likely: [], seemsNew: false };
    findLikely ??= likelyFinder(garments);
    // With a row or an Id of its own, it is no other spelling of a garment that is matched.
    const isDistinct = reading.sharing === 'one-each' || logged.sheetId !== '';
    const likely = [...new Set([...rivals, ...findLikely(logged)])]
      .filter((one) => !isDistinct || !taken.has(one))
      .slice(0, MOST_LIKELY);
    // That a garment without a name has such looks says little.
    const isHere = likely.some((one) => rivals.includes(one) || (one.name !== '' && !isDistinct));
    const seemsNew = !isHere && (logged.name !== '' || logged.fileName !== '');
    return { logged, match: null, likely, seemsNew };
  });
}
