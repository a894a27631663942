/** A phone runs one copy of the app, so it never waits. */
export const becomeSoleInstance: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();

export function onceFilesAreFree<T>(open: () => Promise<T>): Promise<T> {
  return open();
}
