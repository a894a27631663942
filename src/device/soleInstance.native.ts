/** A phone runs one copy of the app, so it never waits. */
export const becomeSoleInstance: (onWaiting: () => void) => Promise<void> = () => Promise.resolve();
