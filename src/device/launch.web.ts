/** The browser's picker leaves no copies, so there is nothing to tidy. */
export function tidyAtLaunch(): void {}
