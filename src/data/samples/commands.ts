import { LimitError } from '@/domain/billing/limits';
import { addDays, MS_PER_DAY } from '@/domain/day';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { foldCase } from '@/domain/text';

import { insertItems, type NewItem } from '../items/commands';
import { roomLeft } from '../limits';
import { readOutfits } from '../outfits/reads';
import { insertRows, scalar } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';
import { insertTag } from '../tags/commands';
import { removeSamples, type Clearing } from './clear';
import {
  SAMPLE_GARMENTS,
  SAMPLE_KEYS,
  SAMPLE_TAGS,
  sampleFields,
  type SampleKey,
  type SampleTag,
} from './garments';
import { HISTORY_DAYS, SAMPLE_LOOKS, sampleOutfits } from './history';
import { insertPastOutfits } from './pastOutfits';
import { readSampleCounts } from './reads';

interface Sample {
  key: SampleKey;
  id: string;
  photoId: string;
  photo: PreparedPhoto;
}

/** Uses the user's tag of the same name, and leaves out those that the plan has no room for. */
async function provideTags(tx: Transaction): Promise<Map<SampleTag, string>> {
  const ids = new Map<SampleTag, string>();
  for (const name of SAMPLE_TAGS) {
    const own = await scalar<string>(tx, 'SELECT id FROM tags WHERE folded_name = ?', [
      foldCase(name),
    ]);
    if (own !== undefined) ids.set(name, own);
    else if ((await roomLeft(tx, 'tags')) > 0) ids.set(name, await insertTag(tx, name, true));
  }
  return ids;
}

async function insertGarments(tx: Transaction, samples: Sample[], currency: string): Promise<void> {
  const tagIds = await provideTags(tx);
  const items = samples.map(({ key, id, photoId, photo }, index): NewItem => {
    const garment = SAMPLE_GARMENTS[key];
    const { earlierWears = 0 } = garment;
    const daysAgo = garment.addedDaysAgo ?? HISTORY_DAYS + index;
    const daysOwnedBefore = garment.addedDaysAgo === undefined ? earlierWears * 9 + index : 0;
    return {
      id,
      photoId,
      photoFingerprint: photo.fingerprint,
      isSample: true,
      createdAt: tx.now - daysAgo * MS_PER_DAY,
      input: {
        ...sampleFields(garment, currency),
        purchaseDate: addDays(tx.today.day, -daysAgo - daysOwnedBefore),
        tagIds: garment.tags.flatMap((tag) => tagIds.get(tag) ?? []),
      },
    };
  });
  await insertItems(tx, items);
}

async function insertHistory(tx: Transaction, samples: Sample[]): Promise<void> {
  const withItems = <T extends { keys: readonly SampleKey[] }>(sets: readonly T[]) =>
    sets
      .map((set) => ({
        ...set,
        itemIds: samples.filter(({ key }) => set.keys.includes(key)).map(({ id }) => id),
      }))
      .filter(({ itemIds }) => itemIds.length > 0);

  const logged = await readOutfits(tx, addDays(tx.today.day, -HISTORY_DAYS));
  const taken = new Set(logged.map(({ date }) => date));
  const outfits = withItems(sampleOutfits(tx.today.day).filter(({ date }) => !taken.has(date)));
  await insertPastOutfits(tx, outfits, { isSample: true });

  const looks = withItems(SAMPLE_LOOKS).map((look) => ({ ...look, id: tx.newId() }));
  await insertRows(
    tx,
    'collections',
    looks.map(({ id, name }) => ({ id, kind: 'look', name, is_sample: true, created_at: tx.now })),
  );
  await insertRows(
    tx,
    'collection_items',
    looks.flatMap(({ id, itemIds }) => itemIds.map((item_id) => ({ collection_id: id, item_id }))),
  );
}

/** Adds as many samples as the plan has room for. With samples there already, it adds none. */
export async function addSamples(
  store: Store,
  currency: string,
  loadPhoto: (key: SampleKey) => Promise<PreparedPhoto>,
): Promise<void> {
  const samples = await Promise.all(
    SAMPLE_KEYS.map(async (key) => ({
      key,
      id: store.newId(),
      photoId: store.newId(),
      photo: await loadPhoto(key),
    })),
  );
  await store.write(
    async (tx) => {
      if ((await readSampleCounts(tx)).items > 0) return;
      const fitting = samples.slice(0, await roomLeft(tx, 'items'));
      if (fitting.length === 0) throw new LimitError('items');
      await insertGarments(tx, fitting, currency);
      await insertHistory(tx, fitting);
    },
    { photos: stagePhotos(new Map(samples.map(({ photoId, photo }) => [photoId, photo]))) },
  );
}

export function clearSamples(store: Store, clearing: Clearing = 'all'): Promise<void> {
  return store.write((tx) => removeSamples(tx, clearing));
}
