import { itemsCsv, outfitLogCsv, type SheetStyle } from '@/domain/spreadsheet/exports';

import { readCatalog } from '../items/reads';
import { readOutfits } from '../outfits/reads';
import { todayOn } from '../ports/clock';
import type { OutgoingFile } from '../ports/files';
import type { Store } from '../store';
import { readTags } from '../tags/reads';

export type SheetName = 'items' | 'outfits';

/** All of it on every plan. Only the cost-per-wear column is premium. */
export async function exportSheet(
  store: Store,
  sheet: SheetName,
  style: SheetStyle,
): Promise<OutgoingFile> {
  const text = await store.read(async (db) => {
    const items = await readCatalog(db);
    if (sheet === 'outfits') return outfitLogCsv(await readOutfits(db), items, style);
    const options = { ...style, withCostPerWear: store.isPremium() };
    return itemsCsv(items.reverse(), await readTags(db), options);
  });
  return {
    name: `wardrobe-${sheet}-${todayOn(store.clock).day}.csv`,
    kind: 'spreadsheet',
    writeTo: (write) => write(new TextEncoder().encode(text)),
  };
}
