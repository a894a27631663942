import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { DIST, filesIn } from '../scripts/project';
import { serve } from '../scripts/web/server';
import { addItemByForm, button, expect, tab, test, tiles } from './support/app';

test.use({ serviceWorkers: 'allow' });

/** A server of the test's own, since a stopped server is the surest kind of offline. */
async function serveUntilStopped(folder: string) {
  const server = await serve(folder, 0);
  const stop = () => server.close().closeAllConnections();
  return { address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}

async function firstVisit(page: Page, address: string): Promise<void> {
  await page.goto(address);
  await expect(button(page, 'Start')).toBeVisible();
  // The app waits for this itself, but only for three seconds, which a busy machine can exceed.
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

test('after one visit, the app works and every route reloads with the network off', async ({
  page,
  context,
}) => {
  const { address, stop } = await serveUntilStopped(DIST);
  await firstVisit(page, address).finally(stop);
  await context.setOffline(true);
  const failed: string[] = [];
  context.on('requestfailed', (request) => {
    if (request.failure()?.errorText !== 'net::ERR_ABORTED') failed.push(request.url());
  });

  await button(page, 'Start').click();
  await addItemByForm(page);
  await page.reload();
  await expect(page.getByTestId('wear-count')).toBeVisible();
  for (const route of ['/log', '/calendar', '/insights', '/settings', '/paywall', '/']) {
    await page.goto(address + route);
    await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
    await expect(page).toHaveURL(address + route);
  }
  await expect(tiles(page).locator('img')).toHaveJSProperty('naturalWidth', 300);
  expect(failed.filter((url) => !url.endsWith('/sw.js'))).toEqual([]);

  const cached = await page.evaluate(async () => {
    const requests = await (await caches.open((await caches.keys())[0]!)).keys();
    return requests.map(({ url }) => url);
  });
  const models = filesIn(DIST).filter((file) => /\.(wasm|tflite|zip)$/.test(file));
  expect(models.length).toBeGreaterThan(2);
  expect(cached).toEqual(expect.arrayContaining(models.map((file) => `${address}/${file}`)));
});

test('an update waits for other tabs to close, then replaces the old build and keeps the data', async ({
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('dist');
  cpSync(DIST, folder, { recursive: true });
  const edit = (file: string, from: RegExp, to: string) =>
    writeFileSync(join(folder, file), readFileSync(join(folder, file), 'utf8').replace(from, to));
  const { address, stop } = await serveUntilStopped(folder);
  try {
    await firstVisit(page, address);
    await button(page, 'Start').click();
    await expect(tab(page, 'Wardrobe')).toBeVisible();

    edit('index.html', /<body>/, '<body data-build="next">');
    edit('sw.js', /id: "\w+"/, 'id: "next"');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');

    const other = await context.newPage();
    await other.goto(address);
    await expect(other.getByRole('heading', { name: 'another tab' })).toBeVisible();
    await expect(other.locator('[data-build=next]')).toHaveCount(0);
    await other.close();
    // The browser tells the worker of a closed tab a moment later.
    const update = context.serviceWorkers().at(-1)!;
    const countTabs = 'clients.matchAll({ includeUncontrolled: true }).then((tabs) => tabs.length)';
    await expect.poll(() => update.evaluate(countTabs)).toBe(1);

    await page.reload();
    await expect(page.locator('[data-build=next]')).toContainText('Add your first item', {
      timeout: 45_000,
    });
    await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['wardrobe-app-next']);
  } finally {
    stop();
  }
});

test('the build is installable, and can reach only its own origin', async ({ page, request }) => {
  const response = await request.get('/');
  const policy = response.headers()['content-security-policy']!;
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/\*|https?:|'unsafe-eval'/);
  expect(await response.text()).toContain(`content="${policy.replace(/; frame-ancestors.*/, '')}"`);

  const CONTENT_NETWORK = /\/\/[\w.-]*(cdn|unpkg|googleapis|gstatic)[\w.-]*/g;
  const code = filesIn(DIST).filter((file) => /\.(js|html|css)$/.test(file));
  const loaders = code.flatMap(
    (file) => readFileSync(join(DIST, file), 'utf8').match(CONTENT_NETWORK) ?? [],
  );
  // expo-asset names this host for Expo Go, and uses it nowhere else.
  expect(loaders.filter((host) => host !== '//classic-assets.eascdn.net')).toEqual([]);

  await page.goto('/');
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the first script holds no screen, and takes over the one SQLite worker', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Start')).toBeVisible();
  expect(page.workers()).toHaveLength(1);
  // An import of the router or the validator under src/state/session.ts would double it.
  const address = await page.locator('script[src*="/index-"]').getAttribute('src');
  expect(readFileSync(join(DIST, address!)).length).toBeLessThan(900_000);
});
