import { useState } from 'react';

import type { Today } from '@/domain/day';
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

// One answer for all screens, which goes when its read does.
const learned = new WeakMap<Outfit[], OwnLog>();

function logFrom(catalog: Item[], outfits: Outfit[], today: Today): OwnLog {
  const known = learned.get(outfits);
  if (known?.catalog === catalog) return known;
  const log = { catalog, outfits, forecastFor: learnForecast(pacesOf(catalog, outfits, today)) };
  learned.set(outfits, log);
  return log;
}

export function useOwnLog(): OwnLog | undefined {
  // It stays on the day the screen opened: a new read at midnight would take away what was typed.
  const [today] = useState(useToday());
  const catalog = useCatalog();
  const outfits = useOutfits(firstDayOfPaces(today.day), today.day);
  return catalog && outfits && logFrom(catalog, outfits, today);
}
