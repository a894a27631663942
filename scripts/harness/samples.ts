import { expect, type Page } from '@playwright/test';

import { button, start, tile } from './app';

/** Opens a fresh install and fills it with the sample wardrobe. */
export async function trySamples(page: Page): Promise<void> {
  await start(page);
  await button(page, 'Try a sample wardrobe').click();
  await expect(tile(page, 'Trench coat')).toBeVisible();
}

/** Waits until the page has stopped changing and its fonts and pictures have loaded. */
export async function settled(page: Page, quietMilliseconds = 400): Promise<void> {
  await page.evaluate(async (quiet) => {
    await new Promise((resolve) => {
      let timer = setTimeout(resolve, quiet);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, quiet);
      }).observe(document.body, { subtree: true, childList: true });
    });
    await document.fonts.ready;
    await Promise.allSettled([...document.images].map((image) => image.decode()));
  }, quietMilliseconds);
}
