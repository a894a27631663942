import { LimitError } from '@/domain/billing/limits';
import { addDays, MS_PER_DAY, type Day } from '@/domain/day';
import { fromChanges } from '@/domain/outfit/changes';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { insertItems, type NewItem } from '../items/commands';
import { writePatches } from '../items/patches';
import { roomLeft } from '../limits';
import { readOutfits } from '../outfits/reads';
import { writePlanEntry } from '../plans/planEntry';
import { readPlans } from '../plans/reads';
import { insertRows } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';
import { insertTag } from '../tags/commands';
import { findTagId } from '../tags/reads';
import { removeSamples, type Clearing } from './clear';
import {
  SAMPLE_GARMENTS,
  SAMPLE_KEYS,
  SAMPLE_TAGS,
  sampleFields,
  samplePriceCents,
  type SampleKey,
  type SampleTag,
} from './garments';
import { HISTORY_DAYS, SAMPLE_LOOKS, sampleOutfits, samplePlans } from './history';
import { insertPastOutfits } from './pastOutfits';
import type { SamplePhoto, SamplePhotoKey } from './photos';
import { readSampleCounts } from './reads';
import type { Translate } from './translate';
import { insertSampleTrip } from './trip';
import { SAMPLE_WISH_KEYS, sampleWishColumns, type SampleWishKey } from './wishes';

interface Sample<Key = SampleKey> {
  key: Key;
  id: string;
  photoId: string;
  cutOutId: string;
  photo: SamplePhoto;
}

/** Uses the user's tag of the same name, and leaves out those that the plan has no room for. */
async function provideSampleTags(
  tx: Transaction,
  translate: Translate,
): Promise<Map<SampleTag, string>> {
  const ids = new Map<SampleTag, string>();
  for (const tag of SAMPLE_TAGS) {
    const name = translate(tag);
    const own = await findTagId(tx, name);
    if (own !== undefined) ids.set(tag, own);
    else if ((await roomLeft(tx, 'tags')) > 0) ids.set(tag, await insertTag(tx, name, true));
  }
  return ids;
}

async function insertGarments(
  tx: Transaction,
  samples: Sample[],
  currency: string,
  translate: Translate,
): Promise<void> {
  const tagIds = await provideSampleTags(tx, translate);
  const items = samples.map(({ key, id, photoId, photo }, index): NewItem => {
    const garment = SAMPLE_GARMENTS[key];
    const { earlierWears = 0, place = '', notes = '' } = garment;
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
        name: translate(garment.name),
        place: translate(place),
        notes: translate(notes),
        purchaseDate: addDays(tx.today.day, -daysAgo - daysOwnedBefore),
        tagIds: garment.tags.flatMap((tag) => tagIds.get(tag) ?? []),
      },
    };
  });
  await insertItems(tx, items);
}

/** Cuts them out and puts each where it is. None of that may count as the user's own edit. */
async function finishGarments(
  tx: Transaction,
  samples: Sample[],
  currency: string,
  translate: Translate,
): Promise<void> {
  const rows = samples.map(({ key, id, photoId, cutOutId, photo }) => {
    const { gone, away } = SAMPLE_GARMENTS[key];
    const sale = gone?.price === undefined ? null : samplePriceCents(gone.price, currency);
    return {
      id,
      photo_id: photo.cutOut ? cutOutId : photoId,
      original_photo_id: photo.cutOut ? photoId : null,
      status: gone ? 'archived' : 'active',
      archive_reason: gone?.reason ?? null,
      archived_on: gone ? addDays(tx.today.day, -gone.daysAgo) : null,
      sale_cents: sale,
      sale_currency: sale === null ? null : currency,
      availability: away?.availability ?? 'at-hand',
      away_since: away ? addDays(tx.today.day, -away.daysAgo) : null,
      stored_in: translate(away?.storedIn ?? ''),
    };
  });
  await writePatches(tx, 'items', rows);
}

/** The ids of those of these garments that there was room for. */
function idsFor(samples: Sample[], keys: readonly SampleKey[]): string[] {
  return samples.filter(({ key }) => keys.includes(key)).map(({ id }) => id);
}

async function insertHistory(
  tx: Transaction,
  samples: Sample[],
  translate: Translate,
): Promise<void> {
  const withItems = <T extends { keys: readonly SampleKey[] }>(sets: readonly T[]) =>
    sets
      .map((set) => ({ ...set, itemIds: idsFor(samples, set.keys) }))
      .filter(({ itemIds }) => itemIds.length > 0);

  const { day: today } = tx.today;
  const own = [...(await readOutfits(tx, addDays(today, -HISTORY_DAYS))), ...(await readPlans(tx))];
  const taken = new Set(own.map(({ date }) => date));
  const isFree = ({ date }: { date: Day }): boolean => !taken.has(date);
  const outfits = withItems(sampleOutfits(today).filter(isFree)).map(
    ({ date, note, itemIds, later = [] }) => ({
      date,
      note: translate(note),
      ...fromChanges([itemIds, idsFor(samples, later)]),
    }),
  );
  await insertPastOutfits(tx, outfits, { isSample: true });
  for (const { date, note, itemIds } of withItems(samplePlans(today).filter(isFree))) {
    await writePlanEntry(tx, date, { note: translate(note), itemIds, isSample: true });
  }

  const looks = withItems(SAMPLE_LOOKS).map((look) => ({ ...look, id: tx.newId() }));
  await insertRows(
    tx,
    'collections',
    looks.map(({ id, name }) => ({
      id,
      kind: 'look',
      name: translate(name),
      is_sample: true,
      created_at: tx.now,
    })),
  );
  await insertRows(
    tx,
    'collection_items',
    looks.flatMap(({ id, itemIds }) => itemIds.map((item_id) => ({ collection_id: id, item_id }))),
  );
}

async function insertWishes(
  tx: Transaction,
  wishes: Sample<SampleWishKey>[],
  currency: string,
  translate: Translate,
): Promise<void> {
  // They are still there if the sample items were deleted one by one.
  await tx.run('DELETE FROM wishes WHERE is_sample');
  const rows = wishes.map(({ key, id, photoId, cutOutId, photo }) => ({
    id,
    ...sampleWishColumns(tx, key, currency, translate),
    photo_id: photo.cutOut ? cutOutId : photoId,
    original_photo_id: photo.cutOut ? photoId : null,
    photo_fingerprint: photo.fingerprint,
  }));
  await insertRows(tx, 'wishes', rows);
}

/** Adds as many samples as the plan has room for. With samples there already, it adds none. */
export async function addSamples(
  store: Store,
  currency: string,
  loadPhoto: (key: SamplePhotoKey) => Promise<SamplePhoto>,
  translate: Translate = (text) => text,
): Promise<void> {
  const load = async <Key extends SamplePhotoKey>(key: Key): Promise<Sample<Key>> => ({
    key,
    id: store.newId(),
    photoId: store.newId(),
    cutOutId: store.newId(),
    photo: await loadPhoto(key),
  });
  const samples = await Promise.all(SAMPLE_KEYS.map(load));
  const wishes = await Promise.all(SAMPLE_WISH_KEYS.map(load));
  const photos = new Map<string, PreparedPhoto>();
  for (const { photoId, cutOutId, photo } of [...samples, ...wishes]) {
    photos.set(photoId, photo);
    if (photo.cutOut) photos.set(cutOutId, photo.cutOut);
  }
  await store.write(
    async (tx) => {
      if ((await readSampleCounts(tx)).items > 0) return;
      const fitting = samples.slice(0, await roomLeft(tx, 'items'));
      if (fitting.length === 0) throw new LimitError('items');
      await insertGarments(tx, fitting, currency, translate);
      await finishGarments(tx, fitting, currency, translate);
      await insertHistory(tx, fitting, translate);
      await insertSampleTrip(tx, (keys) => idsFor(fitting, keys), translate);
      await insertWishes(tx, wishes, currency, translate);
    },
    { photos: stagePhotos(photos) },
  );
}

export function clearSamples(store: Store, clearing: Clearing = 'all'): Promise<void> {
  return store.write((tx) => removeSamples(tx, clearing));
}
