import { test as base, expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, chooseFiles, field, radio, type TestFile } from '../../scripts/harness/app';

export * from '../../scripts/harness/app';
export { expect };

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function leavesLoopback({ protocol, hostname }: URL): boolean {
  return /^(http|ws)/.test(protocol) && !LOOPBACK.includes(hostname);
}

/** Every browser test fails if a request leaves loopback or the page throws. */
export const test = base.extend<{ watchdog: void }>({
  watchdog: [
    async ({ context }, use) => {
      const faults: string[] = [];
      // The browser's flags stop such a request. A route would too, but turns its cache off.
      context.on('request', (request) => {
        const url = request.url();
        if (leavesLoopback(new URL(url))) faults.push(`A request left loopback: ${url}`);
      });
      context.on('console', (message) => {
        if (message.text().includes('Content Security Policy')) faults.push(message.text());
      });
      context.on('weberror', (thrown) => faults.push(`The page threw: ${thrown.error().stack}`));
      await use();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export async function photoFile(color = '#3c66a6', name = 'photo.jpg'): Promise<TestFile> {
  const create = { width: 400, height: 500, channels: 3, background: color } as const;
  return { name, mimeType: 'image/jpeg', buffer: await sharp({ create }).jpeg().toBuffer() };
}

/** Goes from the Wardrobe through the form, and ends on the new item's detail. */
export async function addItemByForm(
  page: Page,
  {
    category = 'Top',
    ...fields
  }: { category?: string; Name?: string; Brand?: string; Price?: string } = {},
): Promise<void> {
  await button(page, 'Add item').click();
  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await radio(page, category).click();
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  await button(page, 'Save').click();
  await expect(page.getByTestId('wear-count')).toBeVisible();
}

/** For a device in another language, as if English had been chosen in Settings. */
export async function chooseEnglish(page: Page): Promise<void> {
  await page.addInitScript(() => {
    if (location.protocol.startsWith('http')) localStorage.setItem('language', 'en');
  });
}
