import { writeFileSync, truncateSync } from 'node:fs';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findBrowser } from '../scripts/browser';
import {
  cutOutPng,
  describeJpeg,
  firstHalf,
  heicShell,
  locatedJpeg,
  motionPhoto,
  orientedJpeg,
  pngClaiming,
  quartered,
  UPRIGHT,
} from '../tests/support/photos';
import { button, chooseFiles, expect, field, radio, start, test } from './support/app';

test.use({
  launchOptions: { executablePath: findBrowser(), args: ['--use-fake-device-for-media-stream'] },
});

test.beforeEach(async ({ page }) => {
  await start(page);
  await button(page, 'Add item').click();
});

const choose = (page: Page, buffer: Buffer, name = 'photo.jpg') =>
  chooseFiles(page, 'Choose from gallery', { name, mimeType: 'image/jpeg', buffer });

const preview = (page: Page) => page.getByRole('img', { name: 'Photo of the item' });

async function previewed(page: Page) {
  const uri = await preview(page).getAttribute('src');
  return describeJpeg(Buffer.from(uri!.split(',')[1]!, 'base64'));
}

async function save(page: Page): Promise<void> {
  await radio(page, 'Top').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('wear-count')).toBeVisible();
}

/** Every file in the browser's photo store, each photo before its thumbnail. */
async function storedFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await answer(indexedDB.open('photos'));
    return (await answer(db.transaction('files').objectStore('files').getAll())) as Uint8Array[];
  });
  return Promise.all(files.map(describeJpeg));
}

async function expectAccessibleDialog(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  expect(violations).toEqual([]);
}

test('acceptance check 11: a denied camera is explained with a Settings link, and the gallery works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await button(page, 'Take photo').click();
  await expect(page.getByRole('alert')).toContainText('Camera permission is off');
  await page.getByRole('link', { name: 'Settings' }).click();
  await expect(page.getByRole('dialog')).toContainText('set Camera to Allow');
  await button(page.getByRole('dialog'), 'Close').click();

  await choose(page, await quartered().jpeg().toBuffer());
  await expect(page.getByRole('alert')).toHaveCount(0);
  await save(page);
});

test('the camera takes a photo and is then turned off', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Capture')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await button(page, 'Capture').click();
  expect((await previewed(page)).size[0]).toBe(1600);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
});

test('orientation: small and large photos come upright from all eight orientations', async ({
  page,
}) => {
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    // Large JPEGs have a decoder of their own. Each width differs, so no check sees the last photo.
    const width = 400 + 4 * orientation;
    for (const [file, size] of [
      [await orientedJpeg(orientation, width, 320), [width, 320]],
      [await orientedJpeg(orientation, 2 * width, 3200), [width, 1600]],
    ] as const) {
      await choose(page, file);
      await expect
        .poll(() => previewed(page), { intervals: [20] })
        .toMatchObject({ size, corners: UPRIGHT });
    }
  }
  await save(page);
  expect(await storedFiles(page)).toMatchObject([
    { format: 'jpeg', size: [432, 1600], corners: UPRIGHT },
    { format: 'jpeg', size: [300, 1111], corners: UPRIGHT },
  ]);
});

test('transparency and location: every format is stored on white, without metadata', async ({
  page,
}) => {
  const files = [
    await quartered(201).webp().toBuffer(),
    await quartered(202).avif({ effort: 0 }).toBuffer(),
    await quartered(203).jpeg({ progressive: true }).toBuffer(),
  ];
  for (const [index, file] of files.entries()) {
    await choose(page, file);
    await expect
      .poll(() => previewed(page))
      .toMatchObject({ size: [201 + index, 320], corners: UPRIGHT });
  }
  await choose(page, await motionPhoto());
  await expect.poll(() => previewed(page)).toMatchObject({ size: [240, 320], corners: UPRIGHT });
  await choose(page, await cutOutPng());
  await expect
    .poll(() => previewed(page))
    .toMatchObject({ center: 'black', corners: Array(4).fill('white') });
  await choose(page, await locatedJpeg());
  await save(page);
  expect(await storedFiles(page)).toMatchObject(
    Array(2).fill({ corners: UPRIGHT, hasMetadata: false }),
  );
});

test('not a photo: each bad file is refused by name, and the form keeps its fields', async ({
  page,
}, testInfo) => {
  await field(page, 'Name').fill('Linen shirt');
  for (const [name, file, reason] of [
    [
      'half.jpg',
      firstHalf(await quartered(900, 1200).jpeg().toBuffer()),
      'is not a readable photo',
    ],
    ['notes.jpg', Buffer.from('Buy socks'), 'is not a readable photo'],
    ['empty.jpg', Buffer.alloc(0), 'is not a readable photo'],
    ['coat.heic', await heicShell(), 'is in HEIC format'],
    ['poster.png', await pngClaiming(20_000, 20_000), 'has more than 200 megapixels'],
  ] as const) {
    await choose(page, file, name);
    await expect(page.getByRole('alert')).toContainText(`“${name}” ${reason}`);
  }
  const huge = testInfo.outputPath('huge.jpg');
  writeFileSync(huge, '');
  truncateSync(huge, 101 * 2 ** 20);
  await chooseFiles(page, 'Choose from gallery', huge);
  await expect(page.getByRole('alert')).toContainText('“huge.jpg” is larger than 100 MB');
  await expect(field(page, 'Name')).toHaveValue('Linen shirt');
});

test('a photo is turned, cropped by pointer and keyboard, viewed, and leaves no leftovers', async ({
  page,
}) => {
  await choose(page, await quartered(600, 800).jpeg().toBuffer());
  await button(page, 'Rotate and crop').click();
  await button(page, 'Rotate').click();
  const shown = (await page.getByRole('img', { name: 'being edited' }).boundingBox())!;
  await page.getByRole('slider', { name: 'top left' }).hover();
  await page.mouse.down();
  await page.mouse.move(shown.x + shown.width * 0.6, shown.y, { steps: 3 });
  await page.mouse.up();
  for (let presses = 0; presses < 4; presses += 1) {
    await page.getByRole('slider', { name: 'bottom right' }).press('ArrowUp');
  }
  await expectAccessibleDialog(page);
  await button(page, 'Done').click();
  await expect
    .poll(() => previewed(page))
    .toMatchObject({
      size: [expect.closeTo(320, -1), expect.closeTo(540, -1)],
      corners: ['red', 'red', 'green', 'green'],
    });
  await save(page);

  await button(page, 'View photo full screen').click();
  await button(page, 'Zoom in').click();
  await expect(page.getByTestId('zoom')).toHaveText('150%');
  await expectAccessibleDialog(page);
  await page.keyboard.press('Escape');

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('huge photos take turns at the decoder, and each is read', async ({ page }) => {
  const buffer = await quartered(9000, 6000).png({ compressionLevel: 1 }).toBuffer();
  const files = ['a.png', 'b.png'].map((name) => ({ name, mimeType: 'image/png', buffer }));
  await page.goto('/add-many');
  await chooseFiles(page, 'Choose from gallery', files);
  await expect(page.getByTestId('waiting-item').locator('img')).toHaveCount(2, { timeout: 60_000 });
});
