// Takes the docs' pictures of the sample wardrobe. Run it with `npm run screenshots`.
import { mkdir } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { photograph } from './art/lookbook';
import { button, chooseFiles, field, radio, tab, tile } from './harness/app';
import { findOrInstallBrowser } from './browser';
import { setPlan } from './harness/plan';
import { settled, trySamples } from './harness/samples';
import { DIST, ROOT } from './project';
import { LOOPBACK, serve } from './web/server';
import { buildIfNeeded } from './web/webBuild';

const FOLDER = join(ROOT, 'docs/screenshots');
const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
/** Late in a month, so that the calendar is full. */
const TOUR_TIME = '2026-10-29T08:00:00Z';
const SHEET = `Item,Colour,Brand,Paid,Times worn
Linen shirt,ecru,Harbor,45,12
Rain coat,olive,Northway,120,31
Cord skirt,rust,,38,7
`;

const outline = (paint: string): Buffer =>
  Buffer.from(
    `<svg width="${PHONE.width * SCALE}" height="${PHONE.height * SCALE}"><rect width="100%" height="100%" rx="36" ${paint}/></svg>`,
  );

async function capture(page: Page, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await settled(page);
  await sharp(await page.screenshot())
    .composite([
      { input: outline('fill="none" stroke="#8A837A" stroke-opacity=".5" stroke-width="4"') },
      { input: outline(''), blend: 'dest-in' },
    ])
    .png({ palette: true, dither: 0.6 })
    .toFile(join(FOLDER, `${name}.png`));
  console.log(`docs/screenshots/${name}.png`);
}

async function tour(page: Page): Promise<void> {
  await page.clock.setFixedTime(TOUR_TIME);
  await setPlan(page, 'subscribed');
  await trySamples(page);
  await capture(page, 'wardrobe');
  await page.emulateMedia({ colorScheme: 'dark' });
  await capture(page, 'wardrobe-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await tile(page, 'Trench coat').click();
  await page.getByTestId('cost-per-wear').waitFor();
  await capture(page, 'item');
  await button(page, 'Back').click();

  await tab(page, 'Log').click();
  await page.getByTestId('suggestion').first().click();
  await capture(page, 'log');
  await button(page, 'Save').click();
  await page.getByTestId('day-2026-10-01').waitFor();
  await button(page, 'Undo').waitFor({ state: 'hidden' });
  await capture(page, 'calendar');

  await tab(page, 'Insights').click();
  await page.getByTestId('never-worn').waitFor();
  await capture(page, 'insights');
  await page.getByText('Colors', { exact: true }).evaluate((heading: HTMLElement) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
  await capture(page, 'charts');

  await button(page, '2026 Year in review').click();
  await page.getByTestId('year-wears').waitFor();
  await capture(page, 'year');

  await page.goto('/collections');
  await button(page, /Monday meeting/).click();
  await button(page, 'Add tags').waitFor();
  await capture(page, 'look');

  await page.goto('/collections');
  await radio(page, 'Packing lists').click();
  await button(page, /Lisbon/).click();
  await button(page, 'Put on the calendar').waitFor();
  await capture(page, 'trip');

  await page.goto('/similar');
  await chooseFiles(page, 'Choose from gallery', {
    name: 'sweater.jpg',
    mimeType: 'image/jpeg',
    buffer: await photograph('sweater', 800).jpeg().toBuffer(),
  });
  await page.getByTestId('verdict').waitFor();
  await page.getByText('Your closest items').waitFor();
  await page.getByText('Still looking').waitFor({ state: 'hidden' });
  await field(page, 'Price').fill('80');
  await field(page, 'Price').blur();
  await capture(page, 'verdict');

  await page.goto('/import');
  await chooseFiles(page, 'Choose a file', {
    name: 'closet.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SHEET),
  });
  await page.getByText('Linen shirt').first().waitFor();
  await capture(page, 'import');
}

async function main(): Promise<void> {
  await buildIfNeeded();
  await mkdir(FOLDER, { recursive: true });
  const browser = await chromium.launch({ executablePath: findOrInstallBrowser() });
  const server = await serve(DIST, 0);
  try {
    const page = await browser.newPage({
      baseURL: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
      viewport: PHONE,
      deviceScaleFactor: SCALE,
      locale: 'en-US',
      timezoneId: 'UTC',
      reducedMotion: 'reduce',
    });
    await tour(page);
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
