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

const heading = (page: Page, name: string) => page.getByRole('heading', { name });

test('an item is added with only a photo and Save, and its background cleaned', async ({
  page,
}) => {
  const fetched: string[] = [];
  page.on('request', (request) => fetched.push(request.url()));
  await start(page);
  expect(fetched.filter((url) => /litert|tflite/.test(url))).toEqual([]);

  await button(page, 'Add item').click();
  await choose(page, RED_SHIRT);
  await button(page, 'Save').click();
  await expect(heading(page, 'Red top')).toBeVisible();

  const photo = page.locator('img').filter({ visible: true }).last();
  await expect(photo).toHaveJSProperty('naturalWidth', 500);
  await button(page, 'Clean background').click();
  await expect(button(page, 'Use original photo')).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 500);
  await page.reload();
  await button(page, 'Use original photo').click();
  await expect(photo).toHaveJSProperty('naturalWidth', 500);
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
    await expect(heading(page, 'Blue bottom')).toBeVisible();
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
