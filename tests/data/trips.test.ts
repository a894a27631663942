import {
  createCollection,
  renameCollection,
  setCollectionItems,
  setPacked,
} from '@/data/collections/commands';
import { readCollections } from '@/data/collections/reads';
import { setAvailability } from '@/data/items/availability';
import { deleteItems, saveItem } from '@/data/items/commands';
import { deletePlans, savePlans, undoPlanChanges } from '@/data/plans/commands';
import { readPlans } from '@/data/plans/reads';
import { planTrip } from '@/data/trips/calendar';
import { addLine, saveTrip, setLinePacked, swapTripPiece, unpackAll } from '@/data/trips/commands';
import { readTripDetails } from '@/data/trips/reads';
import type { Trip } from '@/domain/trip/trip';

import { itemInput } from '../../scripts/harness/items';
import { refusedFields } from '../support/failures';
import { fakePhoto, testStore } from '../support/testStore';

const TRIP: Trip = { startsOn: '2026-06-20', days: 3, weather: 'hot', occasions: ['evening'] };
const OUTFITS = { 1: ['a', 'b'], 2: ['b', 'c'], 3: ['d'] };

/** The user has put `a` on the list, and the outfits have brought the rest. */
async function lisbon() {
  const { store, database } = await testStore();
  for (const id of 'abcde') await saveItem(store, id, itemInput(), fakePhoto());
  const id = await createCollection(store, { kind: 'packing', name: 'Lisbon', itemIds: ['a'] });
  await saveTrip(store, id, TRIP, OUTFITS);
  return {
    store,
    id,
    list: async () => (await readCollections(database))[0]!,
    details: () => readTripDetails(database, id),
    plans: async () =>
      (await readPlans(database)).map(
        ({ date, note, itemIds }) => `${date.slice(8)} ${note} ${[...itemIds].sort().join('')}`,
      ),
  };
}

test('new outfits take their old pieces off the list, but not those chosen or packed', async () => {
  const { store, id, list } = await lisbon();
  await setPacked(store, id, ['c'], true);
  await saveTrip(store, id, TRIP, { 1: ['e', 'gone'], 9: ['b'] });
  expect(await list()).toMatchObject({ itemIds: ['a', 'c', 'e'], packedIds: ['c'] });
});

test('a piece that is swapped, unlisted or deleted changes in every outfit', async () => {
  const { store, id, details } = await lisbon();
  await swapTripPiece(store, id, 'b', 'e');
  expect((await details()).outfits).toEqual({ 1: ['a', 'e'], 2: ['c', 'e'], 3: ['d'] });
  await setCollectionItems(store, id, ['a', 'c', 'd']);
  await deleteItems(store, ['d']);
  expect((await details()).outfits).toEqual({ 1: ['a'], 2: ['c'] });
});

test('its days become plans, around the user’s own or in their place, with Undo', async () => {
  const { store, id, plans } = await lisbon();
  await savePlans(store, [{ date: '2026-06-21', note: 'Opera', itemIds: ['e'] }]);
  await planTrip(store, id, 'keep');
  expect(await plans()).toEqual(['20 Lisbon ab', '21 Opera e', '22 Lisbon d']);
  const changes = await planTrip(store, id, 'replace');
  expect(await plans()).toContain('21 Opera bc');
  await undoPlanChanges(store, changes);
  expect(await plans()).toContain('21 Opera e');
});

test('its plans follow a swap and a move, and a cleared day stays clear', async () => {
  const { store, id, plans } = await lisbon();
  await planTrip(store, id, 'keep');
  await deletePlans(store, ['2026-06-22']);
  await swapTripPiece(store, id, 'b', 'e');
  expect(await plans()).toEqual(['20 Lisbon ae', '21 Lisbon ce']);
  await saveTrip(store, id, { ...TRIP, startsOn: '2026-06-25' }, OUTFITS);
  expect(await plans()).toEqual(['25 Lisbon ab', '26 Lisbon bc', '27 Lisbon d']);
});

test('its plans lose a piece that is taken off the list', async () => {
  const { store, id, plans } = await lisbon();
  await planTrip(store, id, 'keep');
  await setCollectionItems(store, id, ['a', 'c']);
  expect(await plans()).toEqual(['20 Lisbon a', '21 Lisbon c']);
});

test('its plans take its new name, and a move loses no note of the user’s', async () => {
  const { store, id, plans } = await lisbon();
  await planTrip(store, id, 'keep');
  await savePlans(store, [{ date: '2026-06-21', note: 'Opera', itemIds: OUTFITS[2] }]);
  await renameCollection(store, id, 'Porto');
  expect(await plans()).toEqual(['20 Porto ab', '21 Opera bc', '22 Porto d']);
  await saveTrip(store, id, { ...TRIP, startsOn: '2026-06-25', days: 1 }, OUTFITS);
  expect(await plans()).toEqual(['21 Opera bc', '25 Porto ab']);
});

test('a trip under way plans no past day, and for today only what is at hand', async () => {
  const { store, id, plans } = await lisbon();
  await saveTrip(store, id, { ...TRIP, startsOn: '2026-06-14' }, OUTFITS);
  await setAvailability(store, ['c', 'd'], 'wash');
  await planTrip(store, id, 'keep');
  expect(await plans()).toEqual(['15 Lisbon b', '16 Lisbon d']);
});

test('lines keep their order, and count toward what is packed', async () => {
  const { store, id, list, details } = await lisbon();
  for (const text of [' Passport ', 'Charger']) await addLine(store, id, text);
  const { lines } = await details();
  expect(lines.map(({ text }) => text)).toEqual(['Passport', 'Charger']);
  await setLinePacked(store, lines[1]!.id, true);
  expect(await list()).toMatchObject({ lines: 2, packedLines: 1 });
  await unpackAll(store, id);
  expect(await list()).toMatchObject({ packedLines: 0 });
});

test('a half-typed date is refused by name', async () => {
  const { store, id } = await lisbon();
  expect(await refusedFields(saveTrip(store, id, { ...TRIP, startsOn: 'unfinished' }, {}))).toEqual(
    {
      startsOn: 'That is not a date on the calendar.',
    },
  );
});
