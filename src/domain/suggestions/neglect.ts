import { addDays } from '../day';
import type { Item } from '../item/item';
import { best } from '../lists';
import type { Habits } from './habits';
import type { PastOutfit } from './history';

/** A month unworn is neglect. In a wardrobe that is all in use, a week counts. */
const NEGLECTED_AFTER_DAYS = [30, 7] as const;
/** About how many are weighed, which is plenty to find one in season. */
const SAMPLE_SIZE = 200;
const SEASON_DOUBT = 2;
const SEASON_STRENGTH = 3;

interface SeasonTally {
  fit: number;
  wears: number;
}

function addWears(tally: SeasonTally, wears: readonly PastOutfit[]): SeasonTally {
  for (const { seasonFit } of wears) tally.fit += seasonFit;
  tally.wears += wears.length;
  return tally;
}

/** How well a piece suits the season, by its own wears and those of pieces that share its tags. */
function learnSeasons(habits: Habits): (item: Item) => number {
  const overall = addWears({ fit: 1, wears: 1 }, habits.outfits);
  const usualFit = overall.fit / overall.wears;
  const byTag = new Map<string, SeasonTally>();
  for (const outfit of habits.outfits) {
    for (const { tagIds } of outfit.items) {
      for (const tagId of tagIds) {
        const tally = byTag.get(tagId) ?? { fit: usualFit * SEASON_DOUBT, wears: SEASON_DOUBT };
        tally.fit += outfit.seasonFit;
        tally.wears += 1;
        byTag.set(tagId, tally);
      }
    }
  }
  return (item) => {
    let guess = usualFit;
    for (const tagId of item.tagIds) {
      const tally = byTag.get(tagId);
      if (tally) guess *= tally.fit / tally.wears / usualFit;
    }
    const own = addWears({ fit: guess * SEASON_DOUBT, wears: SEASON_DOUBT }, habits.wearsOf(item));
    return own.fit / own.wears;
  };
}

/** The neglected pieces among the candidates that best suit the season, the longer unworn first. */
export function* neglectedPieces(
  habits: Habits,
  candidates: readonly Item[],
  isWelcome: (item: Item) => boolean,
  count: number,
  random: () => number,
): Generator<Item> {
  for (const days of NEGLECTED_AFTER_DAYS) {
    const lastDay = addDays(habits.day, -days);
    const unworn = candidates.filter(({ lastWorn }) => lastWorn === null || lastWorn <= lastDay);
    const sample = unworn.filter(() => random() * unworn.length < SAMPLE_SIZE).filter(isWelcome);
    if (sample.length === 0) continue;
    const seasonFit = learnSeasons(habits);
    yield* best(
      sample,
      count,
      (item) => SEASON_STRENGTH * Math.log(seasonFit(item)) + 2 * random(),
    );
  }
}
