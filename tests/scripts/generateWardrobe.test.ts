import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { addDays, dayAt } from '@/domain/day';

import { generateWardrobe, type WardrobeOptions } from '../../scripts/wardrobe/generate';
import { testStore, TODAY } from '../support/testStore';

let photoFolder: string;
beforeAll(async () => {
  photoFolder = await mkdtemp(path.join(tmpdir(), 'wardrobe-photos-'));
  await sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'red' } }).toFile(
    path.join(photoFolder, 'red.jpg'),
  );
});
afterAll(() => rm(photoFolder, { recursive: true }));

async function generate(options: WardrobeOptions) {
  const { store, photos } = await testStore();
  await generateWardrobe(store, options);
  const [items, outfits] = [await store.read(readCatalog), await store.read(readOutfits)];
  return { items, outfits, photos };
}

test('a generated wardrobe has habits and seasons, and obeys the rules of logging', async () => {
  const { items, outfits, photos } = await generate({ items: 300, days: 730, photoFolder });
  expect(items).toHaveLength(300);
  expect(photos.files.size).toBe(600);
  expect(outfits.length).toBeGreaterThan(650);
  expect(outfits.at(-1)?.date).toBe(addDays(TODAY, -1));
  expect(items.filter((item) => item.wearCount === 0).length).toBeGreaterThan(20);

  const wears = outfits.flatMap(({ date, itemIds }) =>
    items.filter(({ id }) => itemIds.includes(id)).map((item) => ({ date, item })),
  );
  const impossible = wears.filter(
    ({ date, item }) => date < dayAt(item.createdAt, 'UTC') || date >= (item.archivedOn ?? TODAY),
  );
  expect(impossible).toEqual([]);
  const sweatersIn = (month: string) =>
    wears.filter(({ date, item }) => date.includes(month) && item.name.endsWith('sweater')).length;
  expect(sweatersIn('-01-')).toBeGreaterThan(3 * sweatersIn('-07-'));
});

test('the seed decides the wardrobe', async () => {
  const summary = async (seed: number) =>
    (await generate({ items: 30, days: 60, seed, photoFolder })).items.map(
      ({ name, wearCount }) => `${name} ${wearCount}`,
    );
  expect(await summary(7)).toEqual(await summary(7));
  expect(await summary(7)).not.toEqual(await summary(8));
});

test.each([
  ['drawn', false, { width: 300, height: 375 }],
  ['from a folder', true, { width: 600, height: 300 }],
])('a photo %s has a thumbnail of the app’s size', async (_, fromFolder, size) => {
  const { items, photos } = await generate({
    items: 1,
    days: 0,
    ...(fromFolder && { photoFolder }),
  });
  const thumb = photos.files.get(`${items[0]?.photoId}/thumb`);
  expect(await sharp(thumb).metadata()).toMatchObject({ format: 'jpeg', ...size });
});
