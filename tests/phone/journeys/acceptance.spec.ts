import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { seedItem } from '../../../e2e/support/seed';
import { TODAY } from '../../support/testStore';
import type { App } from '../driver/app';
import {
  addByForm,
  addTag,
  BLUE_PANTS,
  GALLERY,
  leavePaywall,
  photo,
  start,
  startWith,
  subscribe,
} from '../driver/steps';
import {
  alert,
  button,
  checkbox,
  checked,
  day,
  dialog,
  heading,
  link,
  paywall,
  radio,
  tab,
  text,
  tile,
  wearCount,
} from '../driver/targets';
import { test } from '../driver/test';

const wear = (store: Store, daysAgo: number, ...itemIds: string[]) =>
  logOutfit(store, { date: addDays(TODAY, -daysAgo), note: '', itemIds }, 'ask');

const threeItems = async (store: Store) => ({
  shirt: await seedItem(store, { name: 'Shirt' }),
  jeans: await seedItem(store, { name: 'Jeans', category: 'bottom' }),
  boots: await seedItem(store, { name: 'Boots', category: 'shoes' }),
});

async function logToday(app: App, ...names: string[]): Promise<void> {
  await app.tap(tab('Log'));
  for (const name of names) await app.tap(tile(name));
  await app.tap(button('Save'));
}

async function seeWears(app: App, wearsByName: Record<string, number>): Promise<void> {
  await app.tap(tab('Wardrobe'));
  for (const [name, wears] of Object.entries(wearsByName)) {
    await app.tap(tile(name));
    await app.see(wearCount(wears));
    await app.tap(button('Back'));
  }
}

test('acceptance check 1: a fresh install leads to an empty wardrobe, with no sign-in', async ({
  app,
}) => {
  await start(app);
  await app.see(text(/sign.?in|log.?in|account/i), 0);
  await app.launch();
  await app.see(text('Add your first item'));
});

test('acceptance check 2: an added item is in the grid and under its tag', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Untagged', BLUE_PANTS);
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo());
  await app.tap(radio('Top'));
  await app.tap(radio('Blue'));
  await app.see(checked(radio('T-shirt')));
  await addTag(app, 'summer');
  await app.see(checked(checkbox('summer')));
  await app.tap(button('Save'));
  await app.see(heading('Blue T-shirt'));

  await app.launch();
  await app.see(tile(), 2);
  await app.tap(checkbox('summer'));
  await app.see(tile(), 1);
  await app.seePhoto(tile('Blue T-shirt'));
});

test('acceptance check 3: with 30 items, plus opens the paywall', async ({ app }) => {
  await startWith(app, async (store) => {
    for (let count = 0; count < 30; count++) await seedItem(store);
  });
  await app.tap(button('Add item'));
  await app.see(text('30 items', paywall));
  await leavePaywall(app, 'Close');
  await app.see(text('30/30 items'));
});

test('acceptance check 4: a logged outfit is on the calendar, and its items have a wear', async ({
  app,
}) => {
  await startWith(app, threeItems);
  await logToday(app, 'Shirt', 'Jeans');
  await app.seePhoto(day(TODAY));
  await seeWears(app, { Shirt: 1, Jeans: 1, Boots: 0 });
});

test('acceptance check 5: logging today again asks, and leaves one outfit', async ({ app }) => {
  await startWith(app, async (store) => wear(store, 0, (await threeItems(store)).shirt));
  await logToday(app, 'Jeans');
  await app.tap(button('Replace', dialog));
  await app.see(day(TODAY, /today, Jeans, selected$/));
  await seeWears(app, { Shirt: 0, Jeans: 1 });
});

test('acceptance check 6: a subscriber sees 20.00 for an item of 60.00 worn 3 times', async ({
  app,
}) => {
  await startWith(app, async (store) => {
    const coat = await seedItem(store, { name: 'Coat', priceCents: 6000 });
    for (const daysAgo of [1, 2, 3]) await wear(store, daysAgo, coat);
  });
  await subscribe(app);
  await app.tap(tile('Coat'));
  await app.see({ testId: 'cost-per-wear', text: '$20.00' });
});

test('acceptance check 7: an unworn item added 20 days ago is under Never worn', async ({
  app,
}) => {
  await startWith(app, async (store, world) => {
    await seedItem(store, { name: 'Fresh socks' });
    world.now -= 20 * MS_PER_DAY;
    await seedItem(store, { name: 'Linen shirt' });
  });
  await app.tap(tab('Insights'));
  await app.see(button(/^Linen shirt/, { testId: 'never-worn' }));
  await app.see(button(/^Fresh socks/, { testId: 'never-worn' }), 0);
});

test('acceptance check 8: a sixth tag opens the paywall', async ({ app }) => {
  await startWith(app, (store) => Promise.all([...'abcde'].map((name) => createTag(store, name))));
  await app.tap(button('Add item'));
  await addTag(app, 'summer');
  await app.see(text('5 tags', paywall));
  await leavePaywall(app, 'Close');
  await app.see(checkbox('e'));
  await app.see(checkbox('summer'), 0);
});

test('acceptance check 9: a day 45 days ago is locked, and opens the paywall', async ({ app }) => {
  await startWith(app, async (store) => wear(store, 45, await seedItem(store)));
  await app.tap(tab('Calendar'));
  await app.tap(button('Previous month'));
  await app.tap(day(addDays(TODAY, -45), /locked/i));
  await app.see(text('30 days', paywall));
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 10: offline, only Subscribe fails', async ({ app }) => {
    await start(app);
    await app.setOnline(false);
    await addByForm(app, 'Raincoat');
    await logToday(app, 'Raincoat');
    await app.seePhoto(day(TODAY));
    await app.tap(tab('Insights'));
    await app.see(text('Day logged'));
    await app.tap(tab('Wardrobe'));
    await app.tap(button('Settings'));
    await app.tap(button('Get Premium'));
    await app.see(paywall);
    await app.see(alert(), 0);
    await app.tap(button('Subscribe'));
    await app.see(alert(/Can.t reach the store, try again/));
  });
});

test('acceptance check 11: a denied camera is explained, and the gallery works', async ({
  app,
}) => {
  await start(app);
  await app.denyCamera();
  await app.tap(button('Add item'));
  await app.tap(button('Take photo'));
  await app.see(alert('Camera permission is off'));
  await app.see(link(/Settings/));
  await app.choose(GALLERY, await photo());
  await app.tap(radio('Top'));
  await app.tap(button('Save'));
  await app.see(wearCount(0));
});

test('acceptance check 12: deleting an item removes only the outfit it leaves empty', async ({
  app,
}) => {
  await startWith(app, async (store) => {
    const { shirt, jeans } = await threeItems(store);
    await wear(store, 5, shirt);
    await wear(store, 0, shirt, jeans);
  });
  const earlier = day(addDays(TODAY, -5), /Shirt/);
  await app.tap(tab('Calendar'));
  await app.see(earlier);
  await app.tap(tab('Wardrobe'));
  await app.tap(tile('Shirt'));
  await app.tap(button('Delete'));
  await app.tap(button('Delete', dialog));
  await app.tap(tab('Calendar'));
  await app.see(day(TODAY, /today, Jeans, selected$/));
  await app.see(day(addDays(TODAY, -5), /June 10, 2026$/));
});
