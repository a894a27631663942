import { putPreference, readPreference, setPreference, type Preference } from '../preferences';
import type { Store } from '../store';
import { addWaitingPhotos } from './arrivals';
import type { IntakeStorage } from './intake';

/** Names of picked files that are not stored. Only the user can open them again after a restart. */
const UNREAD: Preference<readonly string[]> = {
  table: 'device_state',
  key: 'unread-photos',
  initial: [],
};

export function intakeStorage(store: Store, deviceCurrency: () => string): IntakeStorage {
  return {
    readUnread: () => store.read((db) => readPreference(db, UNREAD)),
    noteUnread: (names) => setPreference(store, UNREAD, names),
    async save(photos, unread) {
      // In one transaction, so that wherever the app closes, each file is either stored or listed.
      const write: Store['write'] = (work, options) =>
        store.write(async (tx) => {
          await putPreference(tx, UNREAD, unread);
          return work(tx);
        }, options);
      await addWaitingPhotos({ ...store, write }, photos, deviceCurrency());
      // Queues behind the list's refresh, so that a file's tile stays until its photo is there.
      await store.caughtUp();
    },
  };
}
