import { useMemo } from 'react';

import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { learnForecast } from '@/domain/shop/forecast';
import { firstDayOfPaces, pacesOf } from '@/domain/shop/paces';
import { useToday } from '@/state/today';
import { useCatalog, useOutfits } from '@/state/wardrobe';

/** What a verdict is drawn from. */
export interface OwnLog {
  catalog: Item[];
  /** The past year's. */
  outfits: Outfit[];
  forecastFor: ReturnType<typeof learnForecast>;
}

export function useOwnLog(): OwnLog | undefined {
  const today = useToday();
  const catalog = useCatalog();
  const outfits = useOutfits(firstDayOfPaces(today.day), today.day);
  return useMemo(() => {
    if (!catalog || !outfits) return undefined;
    return { catalog, outfits, forecastFor: learnForecast(pacesOf(catalog, outfits, today)) };
  }, [catalog, outfits, today]);
}
