import { useState } from 'react';

import type { Item } from '@/domain/item/item';
import { onReset } from '@/state/reset';

/** Thousands of items do not fit in a route, so they wait here for the screen that it opens. */
let handed: { route: string; items: readonly Item[] } | undefined;
onReset(() => (handed = undefined));

const NO_ITEMS: readonly Item[] = [];

/** Call it before going to `route`. */
export function handItems(route: string, items: readonly Item[] = NO_ITEMS): void {
  handed = { route, items };
}

/** The items that this screen was opened with, as they were then. None after a reload. */
export function useHandedItems(route: string): readonly Item[] {
  return useState(() => (handed?.route === route ? handed.items : NO_ITEMS))[0];
}
