import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { garmentScene, type Scene } from '../tests/support/garmentScenes';
import { addItem } from '../tests/support/testStore';
import { button, chooseFiles, expect, radio, start, test } from './support/app';
import { seed } from './support/seed';

const RED_SHIRT: Scene = { garment: 'tShirt', fill: '#b3202a' };
const BLUE_PANTS: Scene = { garment: 'pants', fill: '#27477f' };

async function choose(page: Page, scene: Scene): Promise<void> {
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await garmentScene(scene) };
  await chooseFiles(page, 'Choose from gallery', file);
}

const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

test('an item is added with only a photo and Save, and is cut out by itself', async ({ page }) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await start(page);
  expect(fetched.filter((url) => /litert|tflite/.test(url))).toEqual([]);

  await button(page, 'Add item').click();
  await choose(page, RED_SHIRT);
  await button(page, 'Save').click();
  await expect(heading(page, 'Red T-shirt')).toBeVisible();

  const photo = page.locator('img').filter({ visible: true }).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 768);
  const cornerOpacity = await photo.evaluate((image: HTMLImageElement) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return context.getImageData(0, 0, 1, 1).data[3];
  });
  expect(cornerOpacity).toBe(0);
  await page.reload();
  await button(page, 'Use original photo').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 500);
  await expect(photo).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Clean background').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 768);
});

test('no tile moves while guesses and cut-outs arrive', async ({ page }) => {
  await start(page);
  await button(page, 'Add many').click();
  const noGarment: Scene = { ...RED_SHIRT, fill: 'none' };
  const scenes = [RED_SHIRT, BLUE_PANTS, { ...RED_SHIRT, fill: '#2f7d45' }, noGarment];
  const files = scenes.map(async (scene, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await garmentScene(scene),
  }));
  let letModelLoad = (): void => undefined;
  const held = new Promise<void>((resolve) => (letModelLoad = resolve));
  await page.context().route('**/*.tflite', (route) => held.then(() => route.continue()));
  await chooseFiles(page, 'Choose from gallery', await Promise.all(files));
  const tiles = page.getByTestId('waiting-item');
  const places = () =>
    tiles.evaluateAll((all) =>
      all.map((tile) => {
        const { x, y, height } = tile.getBoundingClientRect();
        return [tile.ariaLabel?.slice(0, 5), x, y, height];
      }),
    );
  await expect(tiles).toHaveCount(4);
  const before = await places();

  letModelLoad();
  await expect(tiles.nth(3)).toHaveAccessibleName(/Unsure$/);
  await expect(tiles.nth(2).locator('img')).toHaveJSProperty('naturalHeight', 375);
  expect(await places()).toEqual(before);
  await button(page, /^Check \d unsure$/).click();
  await expect(tiles.first()).toHaveAccessibleName(/Unsure$/);
});

test('a guess follows the photo but never replaces a choice', async ({ page }) => {
  await start(page);
  await button(page, 'Add item').click();
  await radio(page, 'Outerwear').click();
  await choose(page, RED_SHIRT);
  await expect(radio(page, 'Red')).toBeChecked();
  await choose(page, BLUE_PANTS);
  await expect(radio(page, 'Blue')).toBeChecked();
  await expect(page.getByText('Guessed')).toHaveCount(1);
  await button(page, 'Clear color').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Outerwear', exact: true })).toBeVisible();
});

test('after a restore, a photo in a shop finds what is owned and saves nothing', async ({
  page,
}) => {
  await seed(page, async (store) => {
    for (const [name, scene] of Object.entries({
      'Green tee': { ...RED_SHIRT, fill: '#2f7d45' },
      'Black tee': { ...RED_SHIRT, fill: '#1c1b1a' },
      'White pants': { ...BLUE_PANTS, fill: '#f4f4f0' },
      Jeans: BLUE_PANTS,
      'Red tee': RED_SHIRT,
      'Yellow tee': { ...RED_SHIRT, fill: '#ebd23a' },
      'Green pants': { ...BLUE_PANTS, fill: '#2f7d45' },
    })) {
      const jpeg = await garmentScene(scene);
      await addItem(
        store,
        { name, earlierWears: 4 },
        { full: jpeg, thumb: jpeg, fingerprint: name },
      );
    }
  });
  await page.goto('/similar');
  await choose(page, { ...RED_SHIRT, floor: '#d8d8d4', tilt: 8 });
  const matches = page.getByTestId('similar-item');
  await expect(matches).toHaveCount(5);
  await expect(matches.first()).toHaveAccessibleName('Red tee, 4 wears');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await button(page, 'Back').click();
  await expect(page.getByText('7/30 items')).toBeVisible();
  await button(page, 'Add item').click();
  await choose(page, BLUE_PANTS);
  await expect(matches.first()).toHaveAccessibleName('Jeans, 4 wears');
});

test.describe('with a service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the first guess ever is made offline', async ({ page, context }) => {
    await start(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    await button(page, 'Add item').click();
    await choose(page, BLUE_PANTS);
    await button(page, 'Save').click();
    await expect(heading(page, /^Blue (jeans|pants)$/)).toBeVisible();
  });
});

test.describe('without the model', () => {
  test.use({ serviceWorkers: 'block' });

  test('a model that fails leaves the choice to the user, and one that hangs delays nothing', async ({
    page,
    context,
  }) => {
    await context.route('**/*.tflite', (route) => route.abort());
    await start(page);
    await button(page, 'Add item').click();
    await choose(page, RED_SHIRT);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText(/Choose a category/);

    await context.route('**/*.tflite', () => undefined);
    await choose(page, BLUE_PANTS);
    await radio(page, 'Dress').click();
    await button(page, 'Save').click();
    await expect(heading(page, 'Dress')).toBeVisible();
  });
});
