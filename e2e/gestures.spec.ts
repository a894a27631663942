import type { Locator, Page } from '@playwright/test';

import { describeJpeg, quartered } from '../tests/support/photos';
import { addItemByForm, button, chooseFiles, expect, start, test } from './support/app';

test.use({ hasTouch: true });
test.beforeEach(({ page }) => start(page));

type Finger = [x: number, y: number];

/** Puts fingers down, moves each in a straight line, and lifts them. */
async function swipe(page: Page, ...fingers: [from: Finger, to: Finger][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  // A finger trembles before it lifts. The library skips a move that leaves or enters a handle.
  for (const step of [...Array(21).keys(), 19.95, 20, 19.95, 20]) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from[0] + ((to[0] - from[0]) * step) / 20,
        y: from[1] + ((to[1] - from[1]) * step) / 20,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Gives the point on the page that lies at fractions of the element's width and height. */
async function pointsOn(element: Locator): Promise<(across: number, down: number) => Finger> {
  const { x, y, width, height } = (await element.boundingBox())!;
  return (across, down) => [x + across * width, y + down * height];
}

async function openViewer(page: Page) {
  await addItemByForm(page);
  await button(page, 'View photo full screen').click();
  const stage = page.getByTestId('photo-stage');
  await stage.hover();
  const photo = stage.getByRole('img');
  return {
    stage,
    at: await pointsOn(stage),
    left: async () => (await photo.boundingBox())!.x,
    zoom: async () => parseInt(await page.getByTestId('zoom').innerText()),
  };
}

test('a pinch zooms about the fingers, and a drag stops at the edge of the photo', async ({
  page,
}) => {
  const { at, left, zoom } = await openViewer(page);
  await swipe(page, [at(0.25, 0.4), at(0.25, 0.2)], [at(0.25, 0.6), at(0.25, 0.8)]);
  await expect.poll(zoom).toBeGreaterThan(180);
  const [focus] = at(0.25, 0);
  expect(await left()).toBeCloseTo(focus - (focus * (await zoom())) / 100, -1);

  await swipe(page, [at(0.1, 0.5), at(0.9, 0.5)]);
  await expect.poll(left).toBeCloseTo(0, 0);
});

test('a double tap, the wheel and the arrow keys move the photo too', async ({ page }) => {
  const { stage, left, zoom } = await openViewer(page);
  await stage.dblclick();
  await expect.poll(zoom).toBe(250);
  const before = await left();
  await stage.press('ArrowRight');
  await expect.poll(left).toBeCloseTo(before - 40, 0);
  await page.mouse.wheel(0, 2000);
  await expect.poll(zoom).toBe(100);
});

test('a finger sizes the crop by a corner, and then moves it', async ({ page }) => {
  await button(page, 'Add item').click();
  const buffer = await quartered(600, 800).jpeg().toBuffer();
  await chooseFiles(page, 'Choose from gallery', { name: 'a.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Rotate and crop').click();
  await page.getByRole('slider', { name: 'bottom right' }).hover();
  const at = await pointsOn(page.getByRole('img', { name: 'being edited' }));
  await swipe(page, [at(1, 1), at(0.4, 0.4)]);
  await swipe(page, [at(0.2, 0.2), at(0.95, 0.2)]);
  await button(page, 'Done').click();

  const preview = page.getByRole('img', { name: 'Photo of the item' });
  const shown = async () =>
    Buffer.from((await preview.getAttribute('src'))!.split(',')[1]!, 'base64');
  await expect
    .poll(async () => describeJpeg(await shown()))
    .toMatchObject({
      size: [expect.closeTo(240, -1), expect.closeTo(320, -1)],
      corners: Array(4).fill('green'),
    });
});

test('the launch does not load the gesture library', async ({ page }) => {
  const loadsGestures = () =>
    page.evaluate(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('/gestures-')),
    );
  expect(await loadsGestures()).toBe(false);
  const launchScript = await page.locator('link[href*="/entry-"]').getAttribute('href');
  expect(await (await page.request.get(launchScript!)).text()).not.toContain('PanGestureHandler');
  await openViewer(page);
  expect(await loadsGestures()).toBe(true);
});
