const LOCK = 'wardrobe-database';
/** On a reload, the page before takes a moment to let go. */
const HANDOVER_MS = 700;

/** Resolves when no other tab has the database open, and keeps it so until this page closes. */
export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  const timer = setTimeout(onWaiting, HANDOVER_MS);
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      clearTimeout(timer);
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
}

// Chromium's, Firefox's and Safari's words. The worker passes on only an error's message.
const FILES_IN_USE = /another open Access Handle|No modification allowed|invalid state/i;
const RETRY_MS = 100;
const RETRIES = 600;

/** The page before lets go of the lock at once, but a busy worker of its keeps the files longer. */
export async function onceFilesAreFree<T>(open: () => Promise<T>): Promise<T> {
  for (let retries = 0; ; retries++) {
    try {
      return await open();
    } catch (error) {
      if (retries === RETRIES || !FILES_IN_USE.test(String(error))) throw error;
      await new Promise((again) => setTimeout(again, RETRY_MS));
    }
  }
}
