import { changeItems, insertItems, type NewItem } from '@/data/items/commands';
import { todayOn } from '@/data/ports/clock';
import { insertPastOutfits } from '@/data/samples/pastOutfits';
import { stagePhotos, type Store, type Transaction } from '@/data/store';
import { insertTag } from '@/data/tags/commands';
import { daysBetween, MS_PER_DAY, type Day } from '@/domain/day';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { seededChance } from './chance';
import { wear } from './habits';
import { photosFor } from './photos';
import { makePieces, TAGS, type Piece } from './pieces';

export interface WardrobeOptions {
  items: number;
  /** How far back the outfits go. They end yesterday. */
  days: number;
  seed?: number;
  /** Takes the photos from here instead of drawing them. They will not match the items' names. */
  photoFolder?: string;
}

type Ids = ReadonlyMap<Piece, { id: string; photoId: string }>;

const instantOn = (tx: Transaction, day: Day): number =>
  tx.now - daysBetween(day, tx.today.day) * MS_PER_DAY;

async function insertPieces(tx: Transaction, ids: Ids): Promise<void> {
  const tagIds = new Map<string, string>();
  for (const name of TAGS) tagIds.set(name, await insertTag(tx, name));
  await insertItems(
    tx,
    [...ids].map(([{ fields, tags, addedOn }, { id, photoId }]): NewItem => ({
      id,
      photoId,
      photoFingerprint: null,
      createdAt: instantOn(tx, addedOn),
      input: { ...fields, tagIds: tags.flatMap((tag) => tagIds.get(tag) ?? []) },
    })),
  );
  for (const [{ archived }, { id }] of ids) {
    if (archived === null) continue;
    const { on, reason } = archived;
    await changeItems(tx, [id], { status: 'archived', archive_reason: reason, archived_on: on });
  }
}

/** Fills an empty store. The same options give the same wardrobe on the same day. */
export async function generateWardrobe(store: Store, options: WardrobeOptions): Promise<void> {
  const { items, days, seed = 1, photoFolder } = options;
  const chance = seededChance(seed);
  const today = todayOn(store.clock).day;
  const pieces = makePieces(items, today, days, chance);
  const outfits = wear(pieces, today, days, chance);

  const ids: Ids = new Map(
    pieces.map((piece) => [piece, { id: store.newId(), photoId: store.newId() }]),
  );
  const photos = await photosFor(pieces, photoFolder);
  const photosById = [...ids.values()].map(
    ({ photoId }, index) => [photoId, photos[index] as PreparedPhoto] as const,
  );

  await store.write(
    async (tx) => {
      await insertPieces(tx, ids);
      await insertPastOutfits(
        tx,
        outfits.map(({ date, note, pieces: worn }) => ({
          date,
          note,
          itemIds: worn.flatMap((piece) => ids.get(piece)?.id ?? []),
        })),
      );
    },
    { photos: stagePhotos(new Map(photosById)) },
  );
}
