import { itemsCsv, outfitLogCsv } from '@/domain/spreadsheet/exports';

import { readCatalog } from '../items/reads';
import { readOutfits } from '../outfits/reads';
import { todayOn } from '../ports/clock';
import type { OutgoingFile } from '../ports/files';
import type { Store } from '../store';
import { readTags } from '../tags/reads';

export type SheetKind = 'items' | 'outfits';

/** All of it on every plan. Only the cost-per-wear column is premium. */
export async function exportSheet(
  store: Store,
  kind: SheetKind,
  decimalSeparator: string,
): Promise<OutgoingFile> {
  const text = await store.read(async (db) => {
    const items = await readCatalog(db);
    if (kind === 'outfits') return outfitLogCsv(await readOutfits(db), items, decimalSeparator);
    const options = { decimalSeparator, withCostPerWear: store.isPremium() };
    return itemsCsv(items.reverse(), await readTags(db), options);
  });
  return {
    name: `wardrobe-${kind}-${todayOn(store.clock).day}.csv`,
    kind: 'spreadsheet',
    writeTo: (write) => write(new TextEncoder().encode(text)),
  };
}
