import fc from 'fast-check';

import { createCollection } from '@/data/collections/commands';
import { changeLook, createLook, tagLook } from '@/data/collections/looks';
import { readCollections } from '@/data/collections/reads';
import { removeDayPhoto, setDayPhoto } from '@/data/days/photos';
import { readDays } from '@/data/days/reads';
import { deleteAllData } from '@/data/deleteAllData';
import { setAvailability } from '@/data/items/availability';
import { editItems } from '@/data/items/bulkCommands';
import * as items from '@/data/items/commands';
import { readMorePhotoIds } from '@/data/items/photos';
import { readCatalog, readItem } from '@/data/items/reads';
import { archiveItems, returnToWardrobe, setSalePrices } from '@/data/items/standing';
import {
  deleteOutfit,
  logOutfit,
  moveOutfit,
  undoDayChanges,
  type WhenTaken,
} from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { deletePlans, savePlans } from '@/data/plans/commands';
import { readPlanEntry } from '@/data/plans/planEntry';
import type { Sql } from '@/data/ports/database';
import { openStore, type Store } from '@/data/store';
import { createTag, deleteTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addLine, saveTrip, swapTripPiece } from '@/data/trips/commands';
import { readTripDetails } from '@/data/trips/reads';
import { addWish, decideWish, deleteWish } from '@/data/wishes/commands';
import { readWishes } from '@/data/wishes/reads';
import { UserError } from '@/domain/errors';
import { changesOf } from '@/domain/outfit/changes';

import { anItem, itemInput } from '../../scripts/harness/items';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, restoreBytes } from '../support/backups';
import { fakePhoto, testStore, TODAY } from '../support/testStore';
import * as naive from './naiveWardrobe';

interface Model {
  wardrobe: naive.NaiveWardrobe;
  isPremium: boolean;
  exported: naive.NaiveWardrobe | null;
}

type App = Awaited<ReturnType<typeof testStore>> & { exported: Uint8Array };

interface Command {
  label: string;
  onModel(model: Model): unknown;
  onApp(app: App): unknown;
}

function command<Args extends unknown[]>(
  name: string,
  args: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> },
  onModel: (model: Model, ...args: Args) => unknown,
  onApp: (app: App, ...args: Args) => unknown,
  weight = 2,
) {
  const arbitrary = fc.tuple<Args>(...args).map((values): Command => ({
    label: `${name}(${JSON.stringify(values)})`,
    onModel: (model) => onModel(model, ...values),
    onApp: (app) => onApp(app, ...values),
  }));
  return { arbitrary, weight };
}

const [FREE_TAGS, LAST_LOCKED_DAY] = [5, '2026-05-16'];
const id = fc.constantFrom('a', 'b', 'c', 'd');
const ids = fc.uniqueArray(id, { maxLength: 3 });
const text = fc.string({ unit: 'grapheme', maxLength: 6 });
const tagName = fc.constantFrom('Été', ' été ', 'Work', 'WORK', 'Wool', '%', "O'Neill", 'Gym', '');
const pastDay = fc.constantFrom(TODAY, '2026-06-14', '2026-05-17', LAST_LOCKED_DAY);
const day = fc.oneof({ arbitrary: pastDay, weight: 9 }, fc.constant('2026-06-16'));
const wishAnswer = fc.constantFrom('keep', 'wait', 'pass');
const whenTaken = fc.constantFrom('ask', 'replace', 'add', 'join');
const PLAN_DAYS = ['2026-06-14', TODAY, '2026-06-16'];
const planDay = fc.constantFrom(...PLAN_DAYS);

const UNSAID = { category: 'top', kind: null, notes: '', favorite: false };
const AT_HAND = { availability: 'at-hand', saleCents: null };
const KIND_CATEGORIES = { jeans: 'bottom', skirt: 'bottom', blouse: 'top' } as const;

function requireOpen(model: Model, date: string) {
  naive.refuseIf(date > TODAY || (!model.isPremium && date <= LAST_LOCKED_DAY));
}

async function tagIds(store: Store, names: string[]) {
  return (await store.read(readTags)).filter(({ name }) => names.includes(name)).map((t) => t.id);
}

async function newestLook(store: Store) {
  const look = (await store.read(readCollections)).find(({ kind }) => kind === 'look');
  return look ?? { id: 'gone', itemIds: [], arrangement: {}, tagIds: [] };
}

async function packingList(db: Sql) {
  return (await readCollections(db)).find(({ kind }) => kind === 'packing');
}

async function storedTrip(db: Sql): Promise<naive.NaiveTrip | null> {
  const list = await packingList(db);
  if (list === undefined) return null;
  const { trip, outfits, proposedIds, lines } = await readTripDetails(db, list.id);
  return {
    outfits: Array.from({ length: trip!.days }, (_, index) => [...(outfits[index + 1] ?? [])]),
    listed: list.itemIds,
    proposed: proposedIds,
    lines: lines.map(({ text }) => text),
  };
}

const COMMANDS = [
  command(
    'save',
    [id, text, fc.option(fc.uuid(), { freq: 4 }), fc.uniqueArray(tagName)],
    ({ wardrobe }, id, name, taken, tags) => {
      const photo = taken ?? wardrobe.wishes.find((wish) => wish.id === id)?.photo ?? null;
      wardrobe.wishes = wardrobe.wishes.filter((wish) => wish.id !== id);
      if (photo !== null && !wardrobe.items.some((item) => item.id === id)) {
        wardrobe.items.unshift({
          id,
          name,
          photo,
          morePhotos: [],
          archived: false,
          ...AT_HAND,
          tags,
          ...UNSAID,
        });
      }
      const item = naive.itemIn(wardrobe, id);
      item.name = name.trim();
      item.photo = photo ?? item.photo;
      Object.assign(item, UNSAID);
      item.tags = tags.filter((tag) => wardrobe.tags.includes(tag));
    },
    async ({ store }, id, name, photo, tags) => {
      const input = itemInput({ name, tagIds: await tagIds(store, tags) });
      await items.saveItem(store, id, input, photo === null ? null : fakePhoto(photo));
    },
    10,
  ),
  // Saving an item with its id buys a wish. The app never gives a new wish an item's id.
  command(
    'wish',
    [id, text, fc.uuid(), wishAnswer],
    ({ wardrobe: { wishes, items } }, id, name, photo, answer) => {
      if ([...wishes, ...items].some((one) => one.id === id)) return;
      wishes.push({ id, name: name.trim(), photo, answer });
    },
    async ({ store, database }, id, name, photo, answer) =>
      (await readItem(database, id)) ??
      addWish(store, id, anItem({ name }), fakePhoto(photo), answer),
    5,
  ),
  command(
    'decideWish',
    [id, wishAnswer],
    ({ wardrobe }, id, answer) => {
      const wish = wardrobe.wishes.find((one) => one.id === id);
      naive.refuseIf(wish === undefined);
      wish!.answer = answer;
    },
    ({ store }, id, answer) => decideWish(store, id, answer),
  ),
  command(
    'deleteWish',
    [id],
    ({ wardrobe }, id) => (wardrobe.wishes = wardrobe.wishes.filter((wish) => wish.id !== id)),
    ({ store }, id) => deleteWish(store, id),
    1,
  ),
  command(
    'favorite',
    [id],
    ({ wardrobe }, id) => (naive.itemIn(wardrobe, id).favorite = true),
    ({ store }, id) => items.setFavorite(store, [id], true),
  ),
  command(
    'setKind',
    [id, fc.constantFrom('jeans', 'skirt', 'blouse')],
    ({ wardrobe }, id, kind) =>
      Object.assign(naive.itemIn(wardrobe, id), { kind, category: KIND_CATEGORIES[kind] }),
    ({ store }, id, kind) => editItems(store, [id], { kind }),
  ),
  command(
    'setCategoryAndNotes',
    [id, fc.constantFrom('top', 'bottom'), text],
    ({ wardrobe }, id, category, notes) => {
      const item = naive.itemIn(wardrobe, id);
      Object.assign(item, {
        category,
        notes: notes.trim(),
        kind: item.category === category ? item.kind : null,
      });
    },
    ({ store }, id, category, notes) => editItems(store, [id], { category, notes }),
  ),
  command(
    'changeMorePhotos',
    [id, fc.nat(5), fc.array(fc.uuid(), { maxLength: 4 })],
    ({ wardrobe }, id, keptCount, added) => {
      const item = naive.itemIn(wardrobe, id);
      const photos = [...item.morePhotos.slice(0, keptCount), ...added];
      naive.refuseIf(photos.length > 5);
      item.morePhotos = photos;
    },
    async ({ store, database }, id, keptCount, added) => {
      const kept = (await readMorePhotoIds(database, id)).slice(0, keptCount);
      const input = (await readItem(database, id)) ?? itemInput({ category: null });
      await items.saveItem(store, id, input, null, [
        ...kept,
        ...added.map((name) => fakePhoto(name)),
      ]);
    },
    4,
  ),
  command(
    'archive',
    [id, fc.boolean()],
    ({ wardrobe }, id, archived) =>
      Object.assign(naive.itemIn(wardrobe, id), { archived, ...AT_HAND }),
    ({ store }, id, archived) =>
      archived ? archiveItems(store, [id], 'sold') : returnToWardrobe(store, [id]),
    4,
  ),
  command(
    'setAvailability',
    [id, fc.constantFrom('at-hand', 'wash', 'stored', 'to-sell')],
    ({ wardrobe }, id, availability) => {
      const item = naive.itemIn(wardrobe, id);
      if (!item.archived) item.availability = availability;
    },
    ({ store }, id, availability) => setAvailability(store, [id], availability),
  ),
  command(
    'setSalePrice',
    [id, fc.integer({ min: -1, max: 3 })],
    ({ wardrobe }, id, cents) => {
      naive.refuseIf(cents < 0);
      for (const item of wardrobe.items)
        if (item.id === id && item.archived) item.saleCents = cents;
    },
    ({ store }, id, cents) => setSalePrices(store, new Map([[id, { cents, currency: 'EUR' }]])),
  ),
  command(
    'delete',
    [id],
    ({ wardrobe }, id) => naive.dropItem(wardrobe, id),
    ({ store }, id) => items.deleteItems(store, [id]),
  ),
  command(
    'createTag',
    [tagName],
    ({ wardrobe: { tags }, isPremium }, typed) => {
      const name = typed.trim();
      naive.refuseIf(name === '' || tags.some((tag) => tag.toLowerCase() === name.toLowerCase()));
      naive.refuseIf(!isPremium && tags.length >= FREE_TAGS);
      tags.push(name);
    },
    ({ store }, name) => createTag(store, name),
    8,
  ),
  command(
    'deleteTag',
    [tagName],
    ({ wardrobe }, name) => {
      for (const owner of [wardrobe, ...wardrobe.items, ...wardrobe.looks]) {
        owner.tags = owner.tags.filter((tag) => tag !== name);
      }
    },
    async ({ store }, name) => deleteTag(store, (await tagIds(store, [name]))[0] ?? 'gone'),
  ),
  command(
    'log',
    [day, ids, whenTaken],
    (model, date, itemIds, whenTaken) => {
      requireOpen(model, date);
      naive.putOutfit(model.wardrobe, date, [itemIds], whenTaken);
    },
    ({ store }, date, itemIds, whenTaken) =>
      logOutfit(store, { date, note: '', itemIds }, whenTaken),
    10,
  ),
  command(
    'move',
    [pastDay, day, whenTaken],
    (model, from, to, whenTaken) => {
      const { wardrobe } = model;
      const changes = wardrobe.outfits.find(({ date }) => date === from)?.changes ?? [];
      naive.refuseIf(changes.length === 0);
      if (from === to) return;
      for (const date of [from, to]) requireOpen(model, date);
      naive.putOutfit(wardrobe, to, changes, whenTaken, changes.flat());
      const { [from]: photo, ...others } = wardrobe.dayPhotos;
      if (photo && !others[to]) wardrobe.dayPhotos = { ...others, [to]: photo };
      wardrobe.outfits = wardrobe.outfits.filter(({ date }) => date !== from);
    },
    ({ store }, from, to, whenTaken) => moveOutfit(store, from, to, whenTaken),
    4,
  ),
  command(
    'deleteOutfit',
    [pastDay],
    (model, day) => {
      requireOpen(model, day);
      model.wardrobe.outfits = model.wardrobe.outfits.filter(({ date }) => date !== day);
    },
    ({ store }, day) => deleteOutfit(store, day),
  ),
  command<[string, string, WhenTaken]>(
    'moveAndUndo',
    [pastDay, day, whenTaken],
    () => undefined,
    async ({ store }, from, to, whenTaken) =>
      undoDayChanges(store, await moveOutfit(store, from, to, whenTaken).catch(() => [])),
  ),
  command(
    'dayPhoto',
    [pastDay, fc.option(fc.uuid())],
    (model, date, photo) => {
      requireOpen(model, date);
      if (photo === null) delete model.wardrobe.dayPhotos[date];
      else model.wardrobe.dayPhotos[date] = photo;
    },
    ({ store }, date, photo) =>
      photo === null ? removeDayPhoto(store, date) : setDayPhoto(store, date, fakePhoto(photo)),
  ),
  command(
    'planDay',
    [planDay, ids],
    ({ wardrobe }, date, itemIds) => {
      naive.refuseIf(date < TODAY || itemIds.length === 0);
      naive.refuseIf(itemIds.some((id) => naive.itemIn(wardrobe, id).archived));
      wardrobe.plans = [...wardrobe.plans.filter((plan) => plan.date !== date), { date, itemIds }];
    },
    ({ store }, date, itemIds) => savePlans(store, [{ date, note: '', itemIds }]),
    6,
  ),
  command(
    'removePlannedDay',
    [planDay],
    ({ wardrobe }, day) => (wardrobe.plans = wardrobe.plans.filter(({ date }) => date !== day)),
    ({ store }, day) => deletePlans(store, [day]),
    1,
  ),
  command(
    'saveLook',
    [fc.constantFrom('Friday', 'Beach'), ids],
    ({ wardrobe }, name, wanted) => {
      const itemIds = wanted.filter((id) => wardrobe.items.some((i) => i.id === id && !i.archived));
      naive.refuseIf(itemIds.length === 0);
      wardrobe.looks.push({ name, itemIds, tags: [], turns: {} });
    },
    ({ store }, name, itemIds) => createCollection(store, { kind: 'look', name, itemIds }),
  ),
  command(
    'arrangeLook',
    [ids, ids, fc.integer({ min: -200, max: 180 })],
    ({ wardrobe }, wanted, turned, turn) => {
      const look = wardrobe.looks.at(-1);
      const itemIds = wanted.filter(
        (id) =>
          look?.itemIds.includes(id) || wardrobe.items.some((i) => i.id === id && !i.archived),
      );
      naive.refuseIf(!look || itemIds.length === 0 || (turned.length > 0 && turn < -180));
      const turns = turned.filter((id) => itemIds.includes(id)).map((id) => [id, turn]);
      Object.assign(look!, { itemIds, turns: Object.fromEntries(turns) });
    },
    async ({ store }, itemIds, turned, turn) => {
      const poses = turned.map((id, level) => [id, { x: 0, y: 9, size: 99, turn, level }] as const);
      const arrangement = Object.fromEntries(poses);
      await changeLook(store, (await newestLook(store)).id, { itemIds, arrangement });
    },
    4,
  ),
  command(
    'tagLook',
    [fc.uniqueArray(tagName)],
    ({ wardrobe: { looks, tags } }, names) => {
      naive.refuseIf(looks.length === 0);
      looks.at(-1)!.tags = names.filter((name) => tags.includes(name));
    },
    async ({ store }, names) =>
      tagLook(store, (await newestLook(store)).id, await tagIds(store, names)),
  ),
  command(
    'duplicateLook',
    [],
    ({ wardrobe }) => {
      const { itemIds: all = [], tags = [], turns = {} } = wardrobe.looks.at(-1) ?? {};
      const itemIds = all.filter((id) => !naive.itemIn(wardrobe, id).archived);
      naive.refuseIf(itemIds.length === 0);
      const kept = Object.entries(turns).filter(([id]) => itemIds.includes(id));
      wardrobe.looks.push({ name: '', itemIds, tags, turns: Object.fromEntries(kept) });
    },
    async ({ store }) => {
      const look = await newestLook(store);
      await createLook(store, look, look.tagIds);
    },
  ),
  command(
    'saveTrip',
    [fc.array(ids, { minLength: 1, maxLength: 3 })],
    ({ wardrobe }, outfits) => naive.dressTrip(wardrobe, outfits),
    async ({ store }, outfits) =>
      saveTrip(
        store,
        (await store.read(packingList))?.id ??
          (await createCollection(store, { kind: 'packing', name: 'Rome', itemIds: [] })),
        { startsOn: '2026-08-01', days: outfits.length, weather: 'hot', occasions: [] },
        Object.fromEntries(outfits.map((itemIds, index) => [index + 1, itemIds])),
      ),
    4,
  ),
  command(
    'swapTripPiece',
    [id, fc.option(id)],
    ({ wardrobe }, from, to) => {
      naive.refuseIf(wardrobe.trip === null);
      if (from === to) return;
      naive.refuseIf(to !== null && naive.itemIn(wardrobe, to).archived);
      naive.swapOnTrip(wardrobe.trip!, from, to === null ? [] : [to]);
    },
    async ({ store }, from, to) =>
      swapTripPiece(store, (await store.read(packingList))?.id ?? 'gone', from, to),
  ),
  command(
    'addLine',
    [text],
    ({ wardrobe: { trip } }, line) => {
      naive.refuseIf(trip === null || line.trim() === '');
      trip!.lines.push(line.trim());
    },
    async ({ store }, line) => addLine(store, (await store.read(packingList))?.id ?? 'gone', line),
  ),
  command(
    'changePlan',
    [fc.boolean()],
    (model, isPremium) => (model.isPremium = isPremium),
    ({ world }, isPremium) => (world.isPremium = isPremium),
  ),
  command(
    'export',
    [],
    (model) => (model.exported = structuredClone(model.wardrobe)),
    async (app) => (app.exported = await exportBytes(app.store)),
    3,
  ),
  command(
    'import',
    [],
    (model) => {
      naive.refuseIf(model.exported === null);
      model.wardrobe = structuredClone(model.exported!);
    },
    ({ store, exported }) => restoreBytes(store, exported),
  ),
  command(
    'restart',
    [],
    () => undefined,
    async (app) => {
      app.database = openNodeDatabase(await app.database.serialize());
      app.store = await openStore({ ...app.store, database: app.database });
    },
  ),
  command(
    'deleteAll',
    [],
    (model) => (model.wardrobe = naive.emptyWardrobe()),
    ({ store }) => deleteAllData(store),
    1,
  ),
];

async function summaryOf({ database, photos }: App): Promise<ReturnType<typeof naive.summary>> {
  const tags = await readTags(database);
  const catalog = await readCatalog(database);
  const storedPlans = await Promise.all(
    PLAN_DAYS.map(async (date) => {
      const plan = await readPlanEntry(database, date);
      return plan ? [{ date, ...plan }] : [];
    }),
  );
  const days = Object.entries(await readDays(database, '', TODAY));
  const { outfits, plans, looks } = naive.summary({
    ...naive.emptyWardrobe(),
    outfits: (await readOutfits(database)).map((one) => ({ ...one, changes: changesOf(one) })),
    plans: storedPlans.flat(),
    looks: (await readCollections(database))
      .filter(({ kind }) => kind === 'look')
      .reverse()
      .map((look) => ({
        ...look,
        tags: tags.filter(({ id }) => look.tagIds.includes(id)).map(({ name }) => name),
        turns: Object.fromEntries(
          Object.entries(look.arrangement).map(([id, { turn }]) => [id, turn]),
        ),
      })),
  });
  const morePhotoIds = await Promise.all(
    catalog.map((item) => readMorePhotoIds(database, item.id)),
  );
  const photoWith = (photoId: string) =>
    Buffer.from(photos.files.get(`${photoId}/full`) ?? [])
      .toString()
      .replace('full of ', '');
  return {
    items: catalog.map((item, index) => ({
      id: item.id,
      name: item.name,
      photo: photoWith(item.photoId),
      morePhotos: morePhotoIds[index]!.map(photoWith),
      category: item.category,
      kind: item.kind,
      notes: item.notes,
      favorite: item.favorite,
      archived: item.status === 'archived',
      availability: item.availability,
      saleCents: item.sale?.cents ?? null,
      tags: item.tagIds.map((tagId) => tags.find((tag) => tag.id === tagId)!.name).sort(),
      wearCount: item.wearCount,
      lastWorn: item.lastWorn,
    })),
    wishes: (await readWishes(database)).map(({ id, name, photoId, askOn, passedOn }) => ({
      id,
      name,
      photo: photoWith(photoId),
      answer: [askOn && 'wait', passedOn && 'pass'].join('') || 'keep',
    })),
    tags: tags.map(({ name }) => name).sort(),
    outfits,
    plans,
    dayPhotos: Object.fromEntries(
      days.flatMap(([date, { photoId }]) => (photoId ? [[date, photoWith(photoId)]] : [])),
    ),
    looks,
    trip: naive.tripSummary(await storedTrip(database)),
    photoFiles: photos.files.size,
  };
}

async function outcome(
  run: () => unknown,
  refusal: new (problem: never) => Error,
): Promise<string> {
  try {
    await run();
    return 'done';
  } catch (error) {
    if (error instanceof refusal) return 'refused';
    throw error;
  }
}

test('random commands, exports and imports agree with a naive model at every step', async () => {
  const runs = fc.array(fc.oneof(...COMMANDS), { maxLength: 80, size: 'max' });
  await fc.assert(
    fc.asyncProperty(runs, async (commands) => {
      const model: Model = { wardrobe: naive.emptyWardrobe(), isPremium: true, exported: null };
      const app: App = { ...(await testStore()), exported: new Uint8Array() };
      for (const step of commands) {
        const expected = await outcome(() => step.onModel(model), naive.Refused);
        const actual = await outcome(() => step.onApp(app), UserError);
        expect([step.label, actual]).toEqual([step.label, expected]);
        expect(await summaryOf(app)).toEqual(naive.summary(model.wardrobe));
      }
    }),
    { numRuns: 150 },
  );
});
