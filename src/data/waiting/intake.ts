import { problemOf } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Problem } from '@/domain/problems/problem';
import { readNumberedName, UNNAMED_PHOTO } from '@/domain/standInName';

import type { PickedPhoto } from '../ports/photoPicker';
import type { IncomingPhoto } from './arrivals';

/** Enough to keep every decoder busy during a write, and few enough to keep memory flat. */
const READ_AHEAD = 8;
/** A write and the redraw after it cost about the same for one photo as for a row of them. */
const LEAST_PER_WRITE = 3;

/** A picked file that has not reached the waiting list yet. */
export interface PendingPhoto {
  id: string;
  fileName: string;
  entryId?: string;
}

export interface IntakeState {
  pending: readonly PendingPhoto[];
  /** How many were picked since the queue was last empty. */
  total: number;
  /** One for each file that was skipped. */
  failures: readonly Problem[];
  /** Names of the files that were still unread when the app last closed. */
  missed: readonly string[];
}

export const IDLE_INTAKE: IntakeState = { pending: [], total: 0, failures: [], missed: [] };

/** Calls take effect in the order that they are made. */
export interface IntakeStorage {
  readUnread(): Promise<readonly string[]>;
  noteUnread(names: readonly string[]): Promise<void>;
  /** Stores the photos and notes what is still unread after them, both or neither. */
  save(photos: IncomingPhoto[], unread: readonly string[]): Promise<void>;
}

export interface Intake {
  /** Resolves when the queue is empty. Failures go to the state, so it never rejects. */
  add(photos: readonly PickedPhoto[], entryId?: string): Promise<void>;
  /** Drops the files that are not stored yet. */
  cancel(): void;
  dismissFailures(): void;
  dismissMissed(): void;
  /** Stops for good, and stores nothing more. */
  close(): void;
}

interface Job extends PendingPhoto {
  picked: PickedPhoto;
  reading?: Promise<void>;
  result?: { photo: PreparedPhoto } | { failure: Problem };
}

function read(job: Job): Promise<void> {
  return (job.reading ??= job.picked.prepare().then(
    (photo) => void (job.result = { photo }),
    (error) => void (job.result = { failure: problemOf(error) }),
  ));
}

/** Deletes the picker's copies. What stays is swept at the next launch. */
export async function releaseAll(photos: readonly PickedPhoto[]): Promise<void> {
  await Promise.allSettled(photos.map((picked) => picked.release()));
}

function release({ reading, picked }: Job): void {
  void Promise.resolve(reading).then(() => releaseAll([picked]));
}

/** A photo that came without a name is numbered anew in each pick, so any such one stands in. */
const identity = (name: string): string =>
  readNumberedName(name)?.kind === 'Photo' ? UNNAMED_PHOTO : name;

function notPickedAgain(missed: readonly string[], picked: readonly PickedPhoto[]): string[] {
  const left = [...missed];
  const identities = missed.map(identity);
  for (const { name } of picked) {
    const at = identities.indexOf(identity(name));
    if (at !== -1) for (const list of [left, identities]) list.splice(at, 1);
  }
  return left;
}

/** Reads picked files a few at a time and stores them in the order that they were picked. */
export function createIntake(
  storage: IntakeStorage,
  onChange: (state: IntakeState) => void,
): Intake {
  let queue: Job[] = [];
  let saving: Job[] = [];
  let { total, failures, missed } = IDLE_INTAKE;
  let lastId = 0;
  let running: Promise<void> | undefined;
  let isClosed = false;
  const loaded = storage.readUnread().then(
    (names) => {
      missed = names;
      if (names.length > 0) publish();
    },
    () => undefined,
  );

  const unreadNames = (): string[] => [...missed, ...queue.map(({ fileName }) => fileName)];

  /** Where this fails, so does the next save, which says why. */
  async function noteUnread(): Promise<void> {
    if (!isClosed) await storage.noteUnread(unreadNames()).catch(() => undefined);
  }

  function publish(): void {
    if (isClosed) return;
    const pending = [...saving, ...queue];
    if (pending.length === 0) total = 0;
    onChange({ pending, total, failures, missed });
  }

  function cancel(): void {
    queue.forEach(release);
    total -= queue.length;
    queue = [];
    publish();
    void loaded.then(noteUnread);
  }

  /** Everything that is ready goes in one write, so slow storage makes for fewer writes. */
  async function saveReady(): Promise<void> {
    const unread = queue.findIndex((job) => job.result === undefined);
    saving = queue.splice(0, unread === -1 ? queue.length : unread);
    for (const job of queue.slice(0, READ_AHEAD)) void read(job);
    const photos: IncomingPhoto[] = [];
    for (const { result, fileName, entryId } of saving) {
      if (result && 'photo' in result) photos.push({ fileName, entryId, photo: result.photo });
      else if (result) failures = [...failures, result.failure];
    }
    try {
      await (photos.length > 0 ? storage.save(photos, unreadNames()) : noteUnread());
    } catch (error) {
      // Storage that refused these would refuse the rest.
      const fileName = photos[0]?.fileName ?? '';
      failures = [...failures, { code: 'adding-stopped', fileName, reason: problemOf(error) }];
      cancel();
    }
    saving.splice(0).forEach(release);
    publish();
  }

  async function drain(): Promise<void> {
    await loaded;
    do {
      await Promise.all(queue.slice(0, READ_AHEAD).map(read).slice(0, LEAST_PER_WRITE));
      await saveReady();
    } while (queue.length > 0);
    running = undefined;
  }

  return {
    add(photos, entryId) {
      for (const picked of photos) {
        queue.push({ id: `pending-${++lastId}`, fileName: picked.name, entryId, picked });
      }
      total += photos.length;
      publish();
      void loaded.then(() => {
        missed = notPickedAgain(missed, photos);
        publish();
        return noteUnread();
      });
      return (running ??= drain());
    },
    cancel,
    dismissFailures() {
      failures = [];
      publish();
    },
    dismissMissed() {
      missed = [];
      publish();
      void noteUnread();
    },
    close() {
      isClosed = true;
      cancel();
      onChange(IDLE_INTAKE);
    },
  };
}
