import { dismissReminder, recordExport } from '@/data/backup/reminder';
import * as collections from '@/data/collections/commands';
import { endingLookDraft, keepLookDraft } from '@/data/collections/lookDraft';
import { changeLook, createLook, tagLook } from '@/data/collections/looks';
import { removeDayPhoto, setDayPhoto } from '@/data/days/photos';
import { keepItem, undoKeep } from '@/data/declutter/commands';
import { deleteAllData } from '@/data/deleteAllData';
import { setAvailability } from '@/data/items/availability';
import { editItems, retagItems } from '@/data/items/bulkCommands';
import * as items from '@/data/items/commands';
import { openDraft } from '@/data/items/draftKeeper';
import {
  archiveItems,
  restoreStandings,
  returnToWardrobe,
  setSalePrices,
} from '@/data/items/standing';
import {
  deleteOutfit,
  editOutfit,
  logOutfit,
  moveOutfit,
  undoDayChanges,
} from '@/data/outfits/commands';
import { keepLogDraft, logDraft, planDraft } from '@/data/outfits/draft';
import { deletePlans, savePlans, undoPlanChanges } from '@/data/plans/commands';
import { recordMissedPlansAsked } from '@/data/plans/missed';
import { fillWeek } from '@/data/plans/week';
import { CURRENCY, setPreference } from '@/data/preferences';
import {
  restoreOriginalPhoto,
  restoreWaitingPhoto,
  saveCutOut,
  setAutomaticCutOuts,
} from '@/data/recognition/commands';
import { readPhotosToCutOut, storeCutOuts } from '@/data/recognition/cutOutPhotos';
import { describeSomePhotos } from '@/data/recognition/describePhotos';
import { keepSalvage } from '@/data/salvage/keepSalvage';
import type { Salvage } from '@/data/salvage/salvage';
import { addSamples, clearSamples } from '@/data/samples/commands';
import { importRows, undoImportRows } from '@/data/spreadsheet/commands';
import type { Store } from '@/data/store';
import { createTag, deleteTag, findOrCreateTag, renameTag } from '@/data/tags/commands';
import { applyTidy, discardTidy, startTidy, undoTidy } from '@/data/tidy/commands';
import { examineNextItem } from '@/data/tidy/examine';
import { planTrip } from '@/data/trips/calendar';
import * as trips from '@/data/trips/commands';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { changeWaiting, removeWaiting, storeGuesses } from '@/data/waiting/commands';
import { saveWaiting } from '@/data/waiting/save';
import { intakeStorage } from '@/data/waiting/unread';
import { importLog, undoImportLog } from '@/data/wear-log/commands';
import { addWish, decideWish, deleteWish, editWish } from '@/data/wishes/commands';
import type { Guess } from '@/domain/recognition/guess';
import { NO_WEARS } from '@/domain/wear-log/tally';

import { anItem, itemInput } from '../../scripts/harness/items';
import { restoreBytes } from '../support/backups';
import { PLANNED_DAY, TRIP, type FilledIds } from '../support/everyTable';
import { readLogCsv } from '../support/logs';
import { readCsv } from '../support/sheets';
import { fakePhoto, TODAY } from '../support/testStore';

type Step = (store: Store, given: FilledIds & { backup: Uint8Array }) => Promise<unknown>;

/** A command to run on the wardrobe of `fillEveryTable`, with an optional step before it. */
export type SweptCommand = Step | { before: Step; run: Step };

const withSamples: Step = (store) => addSamples(store, 'USD', async (key) => fakePhoto(key));
const photo = fakePhoto('new');
const incoming = { fileName: 'tee.jpg', photo };
const withNewPhotos: Step = async (store, { shirt, waiting }) => {
  await items.saveItem(store, shirt, itemInput(), photo);
  await addWaitingPhotos(store, [{ ...incoming, entryId: waiting }], 'USD');
};
const withWish: Step = (store) => addWish(store, 'boots', anItem(), photo, 'wait');
const cutOutNewPhotos: Step = async (store) => {
  const photoIds = await store.read((db) => readPhotosToCutOut(db, 2));
  await storeCutOuts(store, new Map(photoIds.map((id) => [id, photo])));
};
const withDayPhoto: Step = (store) => setDayPhoto(store, TODAY, fakePhoto('mirror'));
const planJeans: Step = (store, { jeans }) =>
  savePlans(
    store,
    [TODAY, PLANNED_DAY].map((date) => ({ date, note: '', itemIds: [jeans] })),
  );
const guess: Guess = {
  category: { choices: ['top'], sure: true },
  color: { choices: ['red'], sure: true },
};

const examineOne: Step = (store) =>
  examineNextItem(store, async () => ({ cutOut: photo, details: { pattern: 'striped' } }));
const withTidy: Step = async (store) => {
  await setAutomaticCutOuts(store, false);
  await startTidy(store);
};
const withProposals: Step = async (store, given) => {
  await withTidy(store, given);
  while (await examineOne(store, given));
};
const tidyShirt: Step = (store, { shirt }) => applyTidy(store, [shirt]);

const itemsLost: Salvage = {
  tables: new Map([['items', []]]),
  contents: { items: 0, outfits: 0, tags: 0, collections: 0, waiting: 0, wishes: 0, dayPhotos: 0 },
  losses: [{ table: 'items', count: 3, isOnlyDetail: false }],
};

const lookOf = (id: string) => ({
  itemIds: [id],
  arrangement: { [id]: { x: 600, y: 700, size: 800, turn: 5, level: 0 } },
});

/** Each key starts with the command's exported name. */
// prettier-ignore
export const SWEPT_COMMANDS: Record<string, SweptCommand> = {
  'saveItem (new)': (store, { summer }) => items.saveItem(store, 'hat', itemInput({ tagIds: [summer] }), photo),
  'saveItem (new photo)': (store, { jeans }) => items.saveItem(store, jeans, itemInput(), photo),
  'saveItem (fields)': (store, { shirt, work }) => items.saveItem(store, shirt, itemInput({ tagIds: [work] }), null),
  'saveItem (more photos)': (store, { shirt }) => items.saveItem(store, shirt, itemInput(), null, [photo]),
  'editItems (kind)': (store, { shirt }) => editItems(store, [shirt], { kind: 'skirt', notes: 'Hemmed' }),
  openDraft: async (store) => (await openDraft(store, { editedId: null })).endedByWrite.write((tx) => tx.run('DELETE FROM kept_items')),
  setFavorite: (store, { jeans, coat }) => items.setFavorite(store, [jeans, coat], true),
  archiveItems: (store, { shirt, jeans }) => archiveItems(store, [shirt, jeans], 'donated'),
  returnToWardrobe: (store, { coat }) => returnToWardrobe(store, [coat]),
  'archiveItems (sold for a price)': (store, { shirt }) => archiveItems(store, [shirt], 'sold', new Map([[shirt, { cents: 2000, currency: 'EUR' }]])),
  setSalePrices: (store, { coat }) => setSalePrices(store, new Map([[coat, { cents: 900, currency: 'GBP' }]])),
  setAvailability: (store, { shirt, jeans }) => setAvailability(store, [shirt, jeans], 'stored', 'Cellar'),
  restoreStandings: (store, { coat }) => restoreStandings(store, [{ id: coat, status: 'active', availability: 'to-sell', stored_in: '' }]),
  deleteItems: (store, { shirt, jeans }) => items.deleteItems(store, [shirt, jeans]),
  editItems: (store, { shirt, jeans }) => editItems(store, [shirt, jeans], { category: 'bag' }),
  retagItems: (store, { shirt, jeans, summer, work }) => retagItems(store, [shirt, jeans], { add: [summer], remove: [work] }),

  'addWaitingPhotos (new)': (store) => addWaitingPhotos(store, [incoming], 'USD'),
  'addWaitingPhotos (replace)': (store, { waiting }) => addWaitingPhotos(store, [{ ...incoming, entryId: waiting }], 'USD'),
  'intakeStorage (note)': (store) => intakeStorage(store, () => 'USD').noteUnread(['tee.jpg']),
  'intakeStorage (save)': (store) => intakeStorage(store, () => 'USD').save([incoming], ['cap.jpg']),
  changeWaiting: (store, { waiting }) => changeWaiting(store, [waiting], { color: 'red', addTags: ['Silk'] }),
  storeGuesses: (store, { scarfPhoto }) => storeGuesses(store, new Map([[scarfPhoto, { guess, descriptor: Int8Array.of(1) }]])),
  removeWaiting: (store, { waiting }) => removeWaiting(store, [waiting]),
  saveWaiting: (store) => saveWaiting(store),
  importRows: {
    before: (store) => addWaitingPhotos(store, [incoming], 'USD'),
    run: (store) => importRows(store, readCsv('Name,Photo\nTee,tee.jpg\nCap,').rows),
  },
  'importRows (updates)': (store, { shirt }) => importRows(store, readCsv(`Id,Name,Price,Tags,Wears\n${shirt},,12,Silk,9\n,Scarf,5,,`).rows),
  undoImportRows: (store, { shirt, waiting, work }) => undoImportRows(store, { added: 1, updated: 1, before: { items: [{ id: shirt, brand: 'Old' }], entries: [], retaggedIds: [shirt], links: [[shirt, work]], madeTagIds: [], addedIds: [waiting], absorbed: [] } }),
  importLog: (store) => importLog(store, readLogCsv('Item,Price,Wears,2026-06-01,2026-06-02\nJeans,9,5,x,x\nScarf,,,x,\nCap,,,,x')),
  undoImportLog: (store, { jeans, shirt, waiting }) => undoImportLog(store, { wears: [[shirt, TODAY, 1], [waiting, '2026-01-10', 1]], notes: [{ date: '2026-06-01', before: 'Old', after: '' }], rows: null, talliesBefore: new Map([[shirt, NO_WEARS]]), namesBefore: new Map([[jeans, ['jeans']]]) }),

  createTag: (store) => createTag(store, 'Wool'),
  findOrCreateTag: (store) => findOrCreateTag(store, 'Silk'),
  renameTag: (store, { work }) => renameTag(store, work, 'Office'),
  deleteTag: (store, { summer }) => deleteTag(store, summer),

  'logOutfit (replace)': (store, { jeans }) => logOutfit(store, { date: TODAY, note: '', itemIds: [jeans] }, 'replace'),
  'logOutfit (add)': (store, { jeans }) => logOutfit(store, { date: TODAY, note: '', itemIds: [jeans] }, 'add'),
  editOutfit: (store, { jeans }) => editOutfit(store, { date: TODAY, note: 'Park', itemIds: [jeans] }),
  keepLogDraft: (store, { jeans }) => keepLogDraft(store, { date: TODAY, note: '', itemIds: [jeans] }),
  logDraft: (store, { jeans }) => logDraft(store, { date: TODAY, note: '', itemIds: [jeans] }, 'add'),
  undoDayChanges: (store, { jeans }) => undoDayChanges(store, [{ date: '2026-06-02', before: { note: '', isSampleNote: false, wears: { [jeans]: 'own' }, changes: [[jeans]] }, after: null }]),
  moveOutfit: (store) => moveOutfit(store, '2026-06-01', TODAY, 'replace'),
  'moveOutfit (with its photo)': (store) => moveOutfit(store, TODAY, '2026-06-01', 'add'),
  deleteOutfit: (store) => deleteOutfit(store, TODAY),

  setDayPhoto: { before: withDayPhoto, run: (store) => setDayPhoto(store, TODAY, photo) },
  removeDayPhoto: { before: withDayPhoto, run: (store) => removeDayPhoto(store, TODAY) },
  savePlans: planJeans,
  planDraft: (store, { jeans }) => planDraft(store, { date: PLANNED_DAY, note: 'Hike', itemIds: [jeans] }),
  'logOutfit (a plan)': { before: planJeans, run: (store, { jeans }) => logOutfit(store, { date: TODAY, note: '', itemIds: [jeans] }, 'join') },
  deletePlans: (store) => deletePlans(store, [PLANNED_DAY]),
  undoPlanChanges: (store, { jeans }) => undoPlanChanges(store, [{ date: TODAY, before: { note: '', itemIds: [jeans], isSample: false }, after: null }]),
  fillWeek: (store) => fillWeek(store, '2026-07-01', 'mild'),
  recordMissedPlansAsked,

  createCollection: (store, { shirt }) => collections.createCollection(store, { kind: 'look', name: 'Friday', itemIds: [shirt] }),
  renameCollection: (store, { trip }) => collections.renameCollection(store, trip, 'Porto'),
  setCollectionItems: (store, { trip, shirt }) => collections.setCollectionItems(store, trip, [shirt]),
  setPacked: (store, { trip, jeans }) => collections.setPacked(store, trip, [jeans], true),
  deleteCollection: (store, { trip }) => collections.deleteCollection(store, trip),
  createLook: (store, { jeans, summer }) => createLook(store, lookOf(jeans), [summer]),
  changeLook: (store, { look, jeans }) => changeLook(store, look, lookOf(jeans)),
  keepLookDraft: (store, { jeans }) => keepLookDraft(store, 'new', lookOf(jeans)),
  endingLookDraft: (store, { jeans }) => createLook(endingLookDraft(store, 'new'), lookOf(jeans)),
  tagLook: (store, { look, summer }) => tagLook(store, look, [summer]),

  addWish: withWish,
  editWish: (store) => editWish(store, 'wish', anItem({ priceCents: 900 })),
  decideWish: (store) => decideWish(store, 'wish', 'pass'),
  deleteWish: { before: withWish, run: (store) => deleteWish(store, 'boots') },
  'saveItem (a wish is bought)': { before: withWish, run: (store) => items.saveItem(store, 'boots', itemInput(), null) },
  'storeCutOuts (of a wish)': { before: withWish, run: cutOutNewPhotos },

  saveTrip: (store, { trip, jeans }) => trips.saveTrip(store, trip, TRIP, { 2: [jeans] }),
  swapTripPiece: (store, { trip, shirt, jeans }) => trips.swapTripPiece(store, trip, shirt, jeans),
  planTrip: { before: (store) => deletePlans(store, [PLANNED_DAY]), run: (store, { trip }) => planTrip(store, trip, 'keep') },
  addLine: (store, { trip }) => trips.addLine(store, trip, 'Passport'),
  setLinePacked: (store) => trips.setLinePacked(store, 'line', true),
  removeLine: (store) => trips.removeLine(store, 'line'),
  unpackAll: (store, { trip }) => trips.unpackAll(store, trip),

  keepItem: (store, { shirt }) => keepItem(store, shirt),
  undoKeep: (store, { jeans }) => undoKeep(store, [jeans]),

  saveCutOut: (store, { shirt, shirtPhoto }) => saveCutOut(store, { id: shirt, photoId: shirtPhoto }, photo),
  restoreOriginalPhoto: (store, { jeans }) => restoreOriginalPhoto(store, jeans),
  storeCutOuts: { before: withNewPhotos, run: cutOutNewPhotos },
  restoreWaitingPhoto: {
    before: (store, given) => withNewPhotos(store, given).then(() => cutOutNewPhotos(store, given)),
    run: (store, { waiting }) => restoreWaitingPhoto(store, waiting),
  },
  setAutomaticCutOuts: { before: withNewPhotos, run: (store) => setAutomaticCutOuts(store, false) },
  describeSomePhotos: (store) => describeSomePhotos(store, { analyze: async () => null }),

  startTidy: { before: (store) => setAutomaticCutOuts(store, false), run: startTidy },
  examineNextItem: { before: withTidy, run: examineOne },
  discardTidy: { before: withProposals, run: discardTidy },
  applyTidy: { before: withProposals, run: tidyShirt },
  undoTidy: { before: (store, given) => withProposals(store, given).then(() => tidyShirt(store, given)), run: undoTidy },

  addSamples: withSamples,
  clearSamples: { before: withSamples, run: (store) => clearSamples(store, 'keep-used') },

  setPreference: (store) => setPreference(store, CURRENCY, 'CHF'),
  dismissReminder,
  recordExport,
  restoreBackup: (store, { backup }) => restoreBytes(store, backup),
  keepSalvage: (store) => keepSalvage(store, itemsLost, 'USD'),
  deleteAllData,
};

/** These must work on a full disk too. */
export const DELETING = Object.keys(SWEPT_COMMANDS).filter((name) =>
  /^(delete|remove|clear)/.test(name),
);

/** These take the store and leave it as it was. */
export const READ_ONLY = ['createStoreGate', 'exportBackup', 'exportSheet', 'readStoredPhoto'];
