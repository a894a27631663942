import { useMemo, useState } from 'react';

import type { Item } from '@/domain/item/item';
import { idsOf, indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Tag } from '@/domain/item/tag';
import { takesPlaceOf } from '@/domain/suggestions/agreement';
import type { Weather } from '@/domain/suggestions/climate';
import type { Habits } from '@/domain/suggestions/habits';
import { explain, type ExplainedSuggestion } from '@/domain/suggestions/reasons';
import { suggestOutfits } from '@/domain/suggestions/suggest';
import { useTags } from '@/state/wardrobe';
import { useWeather, type WeatherChoice } from '@/state/weather';

/** What the suggestions on screen were made from. */
interface Deal {
  lockedIds: readonly string[];
  tagId: string | null;
  round: number;
  passedOver: Item[][];
}

const FIRST_DEAL: Deal = { lockedIds: [], tagId: null, round: 0, passedOver: [] };

const lastDealt = new WeakMap<
  Habits,
  { deal: Deal; weather: Weather; outfits: ExplainedSuggestion[] }
>();

/** By default, what the Log opens with. It is kept, since React may start a deferred render over. */
export function dealOutfits(
  habits: Habits,
  weather: Weather,
  deal = FIRST_DEAL,
): ExplainedSuggestion[] {
  const last = lastDealt.get(habits);
  if (last?.deal === deal && last.weather === weather) return last.outfits;
  const locked = itemsWithIds(habits.itemsById, deal.lockedIds);
  const outfits = explain(habits, suggestOutfits(habits, { ...deal, weather, locked }));
  lastDealt.set(habits, { deal, weather, outfits });
  return outfits;
}

export interface Suggestions extends WeatherChoice {
  /** Undefined until the habits are learned. */
  outfits: ExplainedSuggestion[] | undefined;
  locked: Item[];
  tag: Tag | undefined;
  /** Leaves the outfits on screen as they are, until the next shuffle. */
  toggleLock: (item: Item) => void;
  /** Gives the first of the new outfits. */
  shuffle: () => Item[] | undefined;
  narrow: (tagId: string | null) => void;
  /** Deals again around these pieces alone. */
  buildAround: (itemIds: readonly string[]) => void;
  reset: () => void;
}

export function useSuggestions(habits: Habits | undefined, wearable: readonly Item[]): Suggestions {
  const [deal, setDeal] = useState(FIRST_DEAL);
  const [lockedIds, setLockedIds] = useState(FIRST_DEAL.lockedIds);
  const tag = useTags()?.find(({ id }) => id === deal.tagId);
  const locked = lockedIds.length > 0 ? itemsWithIds(indexById(wearable), lockedIds) : [];

  const { weather, chooseWeather } = useWeather(habits);
  const outfits = useMemo(
    () => habits && weather && dealOutfits(habits, weather, deal),
    [habits, weather, deal],
  );

  const dealAgain = (changes: Partial<Deal>): Deal => {
    const next = { ...deal, lockedIds, passedOver: [], ...changes };
    setDeal(next);
    setLockedIds(next.lockedIds);
    return next;
  };
  return {
    outfits,
    locked,
    tag,
    weather,
    toggleLock(item) {
      const others = locked.filter((one) => one !== item && !takesPlaceOf(one, item));
      setLockedIds(idsOf(locked.includes(item) ? others : [...others, item]));
    },
    shuffle() {
      const passedOver = outfits?.map(({ items }) => items) ?? [];
      const next = dealAgain({ round: deal.round + 1, passedOver });
      return habits && weather && dealOutfits(habits, weather, next)[0]?.items;
    },
    chooseWeather(next) {
      chooseWeather(next);
      dealAgain({ round: 0 });
    },
    narrow: (next) => dealAgain({ tagId: next }),
    buildAround: (itemIds) => dealAgain({ lockedIds: itemIds, round: 0 }),
    reset() {
      setDeal(FIRST_DEAL);
      setLockedIds([]);
    },
  };
}
