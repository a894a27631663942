import fc from 'fast-check';

import { readCatalog } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { importRows } from '@/data/spreadsheet/commands';
import { exportSheet, type SheetName } from '@/data/spreadsheet/exports';
import type { Store } from '@/data/store';
import { findOrCreateTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { saveWaiting } from '@/data/waiting/save';
import { addsNothing } from '@/data/wear-log/commands';
import { addDays } from '@/domain/day';
import { fieldsOf } from '@/domain/item/fields';
import { changesOf, fromChanges } from '@/domain/outfit/changes';
import { NOTE_LENGTH } from '@/domain/outfit/outfit';
import { SHEET_WORDS } from '@/text/sheetWords';

import { anyGarment, anyText, PIECES } from '../support/anyGarment';
import { dayText, importLogCsv, readLogCsv } from '../support/logs';
import { readCsv } from '../support/sheets';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const anyDay = fc.record({
  daysAgo: fc.nat(800),
  note: anyText(NOTE_LENGTH, [...PIECES, '\n']),
  changes: fc.array(fc.array(fc.nat(), { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  }),
});
const anyCase = fc.record({
  garments: fc.array(anyGarment, { minLength: 1, maxLength: 5 }),
  days: fc.uniqueArray(anyDay, { minLength: 1, maxLength: 5, selector: (day) => day.daysAgo }),
  decimalSeparator: fc.constantFrom('.', ','),
  order: fc.shuffledSubarray(['items', 'outfits', 'photos'] as const, { minLength: 3 }),
});

/** Garments go by their photos, since ids differ from one app to the next. */
async function contentsOf(store: Store) {
  const rows = await store.read((db) =>
    db.all<{ id: string; photo: string }>('SELECT id, photo_fingerprint AS photo FROM items'),
  );
  const photoOf = (id: string) => rows.find((row) => row.id === id)?.photo;
  const tags = await store.read(readTags);
  const garments = (await store.read(readCatalog)).map((item) => {
    const { archiveReason, archivedOn, wearCount, lastWorn } = item;
    const tagNames = tags
      .filter(({ id }) => item.tagIds.includes(id))
      .map(({ name }) => name)
      .sort();
    const all = { ...fieldsOf(item), archiveReason, archivedOn, wearCount, lastWorn, tagNames };
    return [photoOf(item.id), all] as const;
  });
  const days = (await store.read(readOutfits)).map((outfit) => [
    outfit.date,
    dayText(
      changesOf(outfit).map((ids) => ids.map(photoOf)),
      outfit.note,
    ),
  ]);
  return { garments: new Map(garments), days };
}

test('any wardrobe’s two exports and photos, in any order, give the same garments, days and counts', () =>
  fc.assert(
    fc.asyncProperty(anyCase, async ({ garments, days, decimalSeparator, order }) => {
      const [{ store: from }, { store: to }] = await Promise.all([testStore(), testStore()]);
      const ids: string[] = [];
      // The first has a twin, which only its Id tells apart.
      const all = [...garments, ...garments.slice(0, 1)];
      for (const garment of all) {
        const tagIds = await Promise.all(garment.tagNames.map((one) => findOrCreateTag(from, one)));
        // A sheet's whole count has the limit of earlier wears.
        const earlierWears = Math.max(0, garment.earlierWears - days.length);
        ids.push(await addItem(from, { ...garment, earlierWears, tagIds }));
      }
      for (const { daysAgo, note, changes } of days) {
        const worn = changes.map((picks) => picks.map((pick) => ids[pick % ids.length] ?? ''));
        await logOutfit(
          from,
          { date: addDays(TODAY, -daysAgo), note, ...fromChanges(worn) },
          'ask',
        );
      }
      for (const [at, { archiveReason }] of all.entries()) {
        if (archiveReason) await archiveItems(from, ids.slice(at, at + 1), archiveReason);
      }

      async function exported(sheet: SheetName): Promise<string> {
        let text = '';
        const file = await exportSheet(from, sheet, { words: SHEET_WORDS, decimalSeparator });
        await file.writeTo(async (bytes) => void (text += new TextDecoder().decode(bytes)));
        return text;
      }
      const [items, outfits] = [await exported('items'), await exported('outfits')];
      const photos = await from.read((db) =>
        db.all<{ id: string; photo: string }>(
          'SELECT photo_id AS id, photo_fingerprint AS photo FROM items',
        ),
      );
      const files = photos.map(({ id, photo }) => ({
        fileName: `${id}.jpg`,
        photo: fakePhoto(photo),
      }));
      const steps = {
        items: () => importRows(to, readCsv(items).rows),
        outfits: () => importLogCsv(to, outfits),
        photos: () => addWaitingPhotos(to, files, 'USD'),
      };
      for (const step of order) await steps[step]();

      expect(readLogCsv(items).isLog).toBe(false);
      expect(await saveWaiting(to)).toMatchObject({ left: 0 });
      expect(await contentsOf(to)).toEqual(await contentsOf(from));
      for (const store of [from, to])
        expect(addsNothing(await importLogCsv(store, outfits))).toBe(true);
    }),
    { numRuns: 15 },
  ));
