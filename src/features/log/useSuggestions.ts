import { useMemo, useState } from 'react';

import type { Item } from '@/domain/item/item';
import { idsOf, indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Tag } from '@/domain/item/tag';
import type { Habits } from '@/domain/suggestions/habits';
import { competes } from '@/domain/suggestions/pairing';
import { explain, type ExplainedSuggestion } from '@/domain/suggestions/reasons';
import { suggestOutfits, type Suggestion } from '@/domain/suggestions/suggest';
import { useTags } from '@/state/wardrobe';

/** What the suggestions on screen were made from. */
interface Deal {
  lockedIds: readonly string[];
  tagId: string | null;
  round: number;
  passedOver: Item[][];
}

const FIRST_DEAL: Deal = { lockedIds: [], tagId: null, round: 0, passedOver: [] };

const firstOutfits = new WeakMap<Habits, Suggestion[]>();

/** What the Log tab opens with. It is kept, since React may start a deferred render over. */
export function openingOutfits(habits: Habits): Suggestion[] {
  const outfits = firstOutfits.get(habits) ?? suggestOutfits(habits, { ...FIRST_DEAL, locked: [] });
  firstOutfits.set(habits, outfits);
  return outfits;
}

export interface Suggestions {
  /** Undefined until the habits are learned. */
  outfits: ExplainedSuggestion[] | undefined;
  locked: Item[];
  tag: Tag | undefined;
  /** Leaves the outfits on screen as they are, until the next shuffle. */
  toggleLock: (item: Item) => void;
  shuffle: () => void;
  narrow: (tagId: string | null) => void;
  /** Deals again around these pieces alone. */
  buildAround: (itemIds: readonly string[]) => void;
  reset: () => void;
}

export function useSuggestions(habits: Habits | undefined, wearable: readonly Item[]): Suggestions {
  const [deal, setDeal] = useState(FIRST_DEAL);
  const [lockedIds, setLockedIds] = useState(FIRST_DEAL.lockedIds);
  const tag = useTags()?.find(({ id }) => id === deal.tagId);
  const tagId = tag?.id ?? null;
  const locked = lockedIds.length > 0 ? itemsWithIds(indexById(wearable), lockedIds) : [];

  const outfits = useMemo(() => {
    if (habits === undefined) return undefined;
    if (deal === FIRST_DEAL) return explain(habits, openingOutfits(habits));
    const request = { ...deal, tagId, locked: itemsWithIds(habits.itemsById, deal.lockedIds) };
    return explain(habits, suggestOutfits(habits, request));
  }, [habits, deal, tagId]);

  const dealAgain = (changes: Partial<Deal>): void => {
    const next = { ...deal, lockedIds, passedOver: [], ...changes };
    setDeal(next);
    setLockedIds(next.lockedIds);
  };
  return {
    outfits,
    locked,
    tag,
    toggleLock(item) {
      const others = locked.filter((one) => one !== item && !competes(one.category, item.category));
      setLockedIds(idsOf(locked.includes(item) ? others : [...others, item]));
    },
    shuffle: () =>
      dealAgain({ round: deal.round + 1, passedOver: outfits?.map(({ items }) => items) ?? [] }),
    narrow: (next) => dealAgain({ tagId: next }),
    buildAround: (itemIds) => dealAgain({ lockedIds: itemIds, round: 0 }),
    reset() {
      setDeal(FIRST_DEAL);
      setLockedIds([]);
    },
  };
}
