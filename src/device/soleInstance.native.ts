/** A phone runs one copy of the app. */
export function becomeSoleInstance(_onWaiting: () => void): Promise<void> {
  return Promise.resolve();
}
