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
