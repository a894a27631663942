import { removeDayPhoto, setDayPhoto } from '@/data/days/photos';
import { readDays, readNotes } from '@/data/days/reads';
import { setAvailability } from '@/data/items/availability';
import { deleteItems } from '@/data/items/commands';
import { readDeletionImpact } from '@/data/items/deletionImpact';
import { readCatalog } from '@/data/items/reads';
import { archiveItems, returnToWardrobe } from '@/data/items/standing';
import {
  DayTaken,
  deleteOutfit,
  editOutfit,
  logOutfit,
  moveOutfit,
  undoDayChanges,
  type WhenTaken,
} from '@/data/outfits/commands';
import { readOutfit } from '@/data/outfits/reads';
import { deletePlans, savePlans, undoPlanChanges } from '@/data/plans/commands';
import { readMissedPlans, recordMissedPlansAsked } from '@/data/plans/missed';
import { writePlanEntry } from '@/data/plans/planEntry';
import { readPlans } from '@/data/plans/reads';
import { fillWeek } from '@/data/plans/week';
import { readSampleUse } from '@/data/samples/clear';
import { addSamples, clearSamples } from '@/data/samples/commands';
import { LimitError } from '@/domain/billing/limits';
import { addDays, MS_PER_DAY } from '@/domain/day';
import { idsOf } from '@/domain/item/lookup';
import { changesOf, fromChanges, MOST_CHANGES } from '@/domain/outfit/changes';
import { tellingPieces } from '@/domain/outfit/dayRecord';

import { exportBytes, restoreBytes } from '../support/backups';
import { failureOf } from '../support/failures';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const [YESTERDAY, TOMORROW] = [addDays(TODAY, -1), addDays(TODAY, 1)];
const sets = (...changes: string[][]) => changes.map((ids) => new Set(ids));

async function closet() {
  const { store, world, photos } = await testStore();
  return {
    ...{ store, world, photos },
    shirt: await addItem(store),
    tee: await addItem(store),
    jeans: await addItem(store, { category: 'bottom' }),
    boots: await addItem(store, { category: 'shoes' }),
    log: (date: string, itemIds: string[], whenTaken: WhenTaken = 'ask', note = '') =>
      logOutfit(store, { date, note, itemIds }, whenTaken),
    plan: (date: string, itemIds: string[], note = '') =>
      savePlans(store, [{ date, note, itemIds }]),
    plannedDays: async () => (await store.read(readPlans)).map(({ date }) => date),
    day: async (date: string) => (await store.read((db) => readDays(db, date, date)))[date],
    changes: async (date: string) =>
      sets(...changesOf((await store.read((db) => readOutfit(db, date)))!)),
  };
}

describe('changes of clothes', () => {
  test('they are kept apart, one more piece joins the latest, and a piece has one wear', async () => {
    const { store, log, changes, shirt, tee, jeans, boots } = await closet();
    await log(TODAY, [shirt, jeans]);
    await log(TODAY, [tee, jeans], 'add');
    await log(TODAY, [tee, jeans], 'add');
    await log(TODAY, [boots], 'join');
    expect(await changes(TODAY)).toEqual(sets([shirt, jeans], [tee, jeans, boots]));
    expect((await store.read(readCatalog)).map((item) => item.wearCount)).toEqual([1, 1, 1, 1]);
  });

  test('an edit splits a day, and a change that is left empty goes', async () => {
    const { store, log, changes, shirt, tee, jeans } = await closet();
    await log(TODAY, [shirt, tee, jeans]);
    await editOutfit(store, {
      date: TODAY,
      note: '',
      ...fromChanges([[shirt, jeans], [], [tee], [jeans]]),
    });
    await deleteItems(store, [tee]);
    expect(await changes(TODAY)).toEqual(sets([shirt, jeans], [jeans]));
  });

  test('past the most that a day holds, they join the last and can still be undone', async () => {
    const { store, log, changes, shirt, tee, boots } = await closet();
    for (let count = 0; count < MOST_CHANGES; count++)
      await log(TODAY, [count % 2 ? tee : shirt], 'add');
    const added = await log(TODAY, [boots], 'add');
    expect((await changes(TODAY)).slice(MOST_CHANGES - 1)).toEqual(sets([tee, boots]));
    await undoDayChanges(store, added);
    expect((await changes(TODAY)).slice(MOST_CHANGES - 1)).toEqual(sets([tee]));
  });

  test('a calendar cell shows three pieces that were worn together, of different categories', async () => {
    const { store, log, day, shirt, tee, jeans, boots } = await closet();
    await log(TODAY, [await addItem(store, { category: 'dress' })]);
    await log(TODAY, [shirt, tee, jeans, boots], 'add');
    const shown = tellingPieces((await day(TODAY))!.outfit!);
    expect(shown.map((item) => item.category)).toEqual(['top', 'bottom', 'shoes']);
  });
});

describe('plans', () => {
  test('a plan is no wear, even once its day has passed', async () => {
    const { store, world, plan, plannedDays, shirt } = await closet();
    const before = await store.read(readCatalog);
    await plan(TOMORROW, [shirt]);
    world.now += 2 * MS_PER_DAY;
    expect(await plannedDays()).toEqual([TOMORROW]);
    expect(await store.read(readCatalog)).toEqual(before);
  });

  test('bad plans are refused with the cause, and take the good ones with them', async () => {
    const { store, plan, plannedDays, shirt, tee } = await closet();
    await archiveItems(store, [tee], 'sold');
    const two = [TOMORROW, YESTERDAY].map((date) => ({ date, note: '', itemIds: [shirt] }));
    await expect(savePlans(store, two)).rejects.toMatchObject({
      fields: { date: { code: 'plan-in-past' } },
    });
    expect(await failureOf(plan(TOMORROW, []))).toMatch('at least one item');
    expect(await failureOf(plan(TOMORROW, [tee]))).toMatch('no longer in your wardrobe');
    expect(await failureOf(plan('2027-02-30', [shirt]))).toMatch('not a date');
    expect(await plannedDays()).toEqual([]);
  });

  test('wearing it, even without its shoes, ends it and keeps its note, until that is undone', async () => {
    const { store, log, plan, day, shirt, jeans, boots } = await closet();
    await plan(TODAY, [shirt, jeans, boots], 'Interview');
    const planned = await day(TODAY);
    const logged = await log(TODAY, [shirt, jeans]);
    expect(await day(TODAY)).toEqual({ outfit: expect.objectContaining({ note: 'Interview' }) });
    await undoDayChanges(store, logged);
    expect(await day(TODAY)).toEqual(planned);
  });

  test('today’s waits beside another outfit, and wearing it asks first', async () => {
    const { log, plan, plannedDays, changes, shirt, tee, jeans } = await closet();
    await plan(TODAY, [shirt, jeans]);
    await log(TODAY, [tee, jeans]);
    await expect(log(TODAY, [shirt, jeans])).rejects.toThrow(DayTaken);
    expect(await plannedDays()).toEqual([TODAY]);
    await log(TODAY, [shirt, jeans], 'add');
    expect(await plannedDays()).toEqual([]);
    expect(await changes(TODAY)).toEqual(sets([tee, jeans], [shirt, jeans]));
  });

  test('one that another outfit overtook is gone the next day, and stays gone', async () => {
    const { store, world, log, plan, plannedDays, shirt, tee } = await closet();
    await plan(TODAY, [shirt]);
    await log(TODAY, [tee]);
    world.now += MS_PER_DAY;
    expect(await plannedDays()).toEqual([]);
    await deleteOutfit(store, TODAY);
    expect(await plannedDays()).toEqual([]);
  });

  test('a missed one is asked about on one day only, and then waits in the calendar', async () => {
    const { store, world, plan, plannedDays, shirt } = await closet();
    const days = [1, 2, 3].map((count) => addDays(TODAY, count));
    for (const date of days) await plan(date, [shirt]);
    const askedOn = async (today: string) => {
      world.now = Date.parse(`${today}T08:00:00Z`);
      const missed = await store.read((db) => readMissedPlans(db, '', today));
      await recordMissedPlansAsked(store);
      return missed.map(({ date }) => date);
    };
    expect(await askedOn(days[2]!)).toEqual(days.slice(0, 2));
    expect(await askedOn(days[2]!)).toEqual(days.slice(0, 2));
    expect(await askedOn(addDays(TODAY, 9))).toEqual(days.slice(2));
    expect(await askedOn(addDays(TODAY, 10))).toEqual([]);
    expect(await plannedDays()).toEqual(days);
  });

  test('an archived piece steps out, and deleting the last one deletes the plan', async () => {
    const { store, plan, day, shirt, jeans } = await closet();
    await plan(TOMORROW, [shirt, jeans]);
    await archiveItems(store, [jeans], 'sold');
    expect((await day(TOMORROW))?.plan?.itemIds).toEqual([shirt]);
    await returnToWardrobe(store, [jeans]);
    expect((await day(TOMORROW))?.plan?.itemIds).toHaveLength(2);
    expect(await store.read((db) => readDeletionImpact(db, [shirt, jeans]))).toMatchObject({
      plans: 1,
    });
    await deleteItems(store, [shirt, jeans]);
    expect(await store.read((db) => db.all('SELECT * FROM plans'))).toEqual([]);
  });

  test('Undo brings back the plan that was replaced, unless the day has changed again', async () => {
    const { store, plan, day, shirt, tee } = await closet();
    await plan(TOMORROW, [shirt], 'Lunch');
    await undoPlanChanges(store, await plan(TOMORROW, [tee]));
    expect((await day(TOMORROW))?.plan).toMatchObject({ note: 'Lunch', itemIds: [shirt] });
    const removed = await deletePlans(store, [TOMORROW]);
    await plan(TOMORROW, [tee]);
    expect(await failureOf(undoPlanChanges(store, removed))).toMatch('has changed since');
  });

  test('clearing the samples takes their plans, and can keep what the user planned', async () => {
    const { store } = await testStore();
    await addSamples(store, 'USD', async (key) => fakePhoto(key));
    const itemIds = idsOf(await store.read(readCatalog)).slice(0, 1);
    const own = { date: '2026-12-24', note: '', itemIds };
    await savePlans(store, [own]);
    await store.write((tx) => writePlanEntry(tx, TOMORROW, { note: '', itemIds, isSample: true }));
    expect(idsOf((await store.read(readSampleUse)).items)).toEqual(itemIds);
    await clearSamples(store, 'keep-used');
    expect(await store.read(readPlans)).toEqual([own]);
  });
});

describe('filling a week', () => {
  test('it leaves taken days alone, repeats no top, and does nothing the second time', async () => {
    const { store, log, plan, shirt, tee, jeans, boots } = await closet();
    for (let count = 0; count < 5; count++) await addItem(store);
    await log(TODAY, [shirt, jeans]);
    await plan(TOMORROW, [tee], 'Hike');
    const { changes, unfilled } = await fillWeek(store, TODAY, 'mild');
    expect([changes.length, unfilled]).toEqual([5, 0]);
    const plans = await store.read(readPlans);
    expect(plans[0]).toEqual({ date: TOMORROW, note: 'Hike', itemIds: [tee] });
    const tops = plans
      .flatMap(({ itemIds }) => itemIds)
      .filter((id) => id !== jeans && id !== boots);
    expect(new Set([shirt, ...tops]).size).toBe(7);
    expect(await fillWeek(store, TODAY, 'mild')).toEqual({ changes: [], unfilled: 0 });
    await undoPlanChanges(store, changes);
    expect(await store.read(readPlans)).toEqual(plans.slice(0, 1));
  });

  test('it takes only what is at hand, and says how many days that leaves empty', async () => {
    const { store, shirt, tee } = await closet();
    await setAvailability(store, [shirt], 'wash');
    expect(await fillWeek(store, TOMORROW, 'mild')).toMatchObject({
      changes: [{ date: TOMORROW, after: { itemIds: expect.arrayContaining([tee]) } }],
      unfilled: 6,
    });
  });
});

describe('a day’s photo', () => {
  test('replacing or removing it leaves no file, and a locked day takes none', async () => {
    const { store, world, photos } = await closet();
    const before = photos.files.size;
    await setDayPhoto(store, TODAY, fakePhoto());
    await setDayPhoto(store, TODAY, fakePhoto());
    expect(photos.files.size).toBe(before + 2);
    await removeDayPhoto(store, TODAY);
    world.isPremium = false;
    await expect(setDayPhoto(store, addDays(TODAY, -30), fakePhoto())).rejects.toThrow(LimitError);
    expect(photos.files.size).toBe(before);
  });

  test('it moves with its outfit and back, and outlasts it', async () => {
    const { store, log, day, shirt } = await closet();
    await log(TODAY, [shirt]);
    await setDayPhoto(store, TODAY, fakePhoto());
    const { photoId } = (await day(TODAY))!;
    const moved = await moveOutfit(store, TODAY, YESTERDAY, 'ask');
    expect([await day(TODAY), (await day(YESTERDAY))?.photoId]).toEqual([undefined, photoId]);
    await undoDayChanges(store, moved);
    await deleteOutfit(store, TODAY);
    expect(await day(TODAY)).toEqual({ photoId });
  });
});

test('notes come latest first, from outfits and plans, and none from before the first open day', async () => {
  const { store, log, plan, shirt } = await closet();
  await log(addDays(TODAY, -2), [shirt], 'ask', 'Old');
  await log(YESTERDAY, [shirt], 'ask', 'Picnic');
  await log(TODAY, [shirt]);
  await plan(TOMORROW, [shirt], 'Wedding');
  const notes = await store.read((db) => readNotes(db, YESTERDAY));
  expect(notes.map(({ note }) => note)).toEqual(['Wedding', 'Picnic']);
});

test('a backup carries changes of clothes, a day’s photo and plans', async () => {
  const { store, log, plan, day, shirt, tee, jeans } = await closet();
  await log(TODAY, [shirt, jeans]);
  await log(TODAY, [tee, jeans], 'add');
  await setDayPhoto(store, TODAY, fakePhoto('mirror'));
  await plan(TOMORROW, [tee], 'Hike');
  const other = await closet();
  await restoreBytes(other.store, await exportBytes(store));
  expect(await other.changes(TODAY)).toEqual(sets([shirt, jeans], [tee, jeans]));
  expect((await other.day(TOMORROW))?.plan).toMatchObject({ note: 'Hike', itemIds: [tee] });
  const { photoId } = (await other.day(TODAY))!;
  expect(photoId).not.toBe((await day(TODAY))?.photoId);
  expect(Buffer.from(other.photos.files.get(`${photoId}/full`)!).toString()).toBe('full of mirror');
});
