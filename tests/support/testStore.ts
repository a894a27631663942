import { randomUUID } from 'node:crypto';

import { saveItem } from '@/data/items/commands';
import { updateRows } from '@/data/sql';
import { openStore, type Store } from '@/data/store';
import type { ItemInput } from '@/domain/item/input';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { itemInput } from '../../scripts/harness/items';
import { memoryPhotos } from '../../scripts/harness/memoryPhotos';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';

export const TODAY = '2026-06-15';
export const NOW = Date.parse(`${TODAY}T12:00:00Z`);

/** A store on real SQLite. Change `world` to move the clock, travel or change plan. */
export async function testStore(
  start: { now?: number; timeZone?: string; isPremium?: boolean } = {},
) {
  const world = { now: NOW, timeZone: 'UTC', isPremium: true, ...start };
  const database = openNodeDatabase();
  const photos = memoryPhotos();
  const store = await openStore({
    database,
    photos,
    clock: { now: () => world.now, timeZone: () => world.timeZone },
    newId: randomUUID,
    isPremium: () => world.isPremium,
  });
  return { store, database, photos, world };
}

/** Stands in for a photo where nothing decodes it. */
export function fakePhoto(label: string = randomUUID()): PreparedPhoto {
  const bytes = (variant: string) => new TextEncoder().encode(`${variant} of ${label}`);
  return { full: bytes('full'), thumb: bytes('thumb'), fingerprint: label };
}

export function isFakePhoto(bytes: Uint8Array): boolean {
  return /^(full|thumb) of /.test(new TextDecoder().decode(bytes.subarray(0, 9)));
}

/** Its photo has had its turn to be cut out, so no work in the background changes it. */
export async function addItem(store: Store, fields: Partial<ItemInput> = {}, photo = fakePhoto()) {
  const id = store.newId();
  await saveItem(store, id, itemInput(fields), photo);
  await store.write((tx) => updateRows(tx, 'items', [id], { wants_cut_out: false }), {
    touches: [],
  });
  return id;
}
