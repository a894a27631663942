import { createCollection } from '@/data/collections/commands';
import { logOutfit } from '@/data/outfits/commands';
import { addDays } from '@/domain/day';

import { seedItem } from '../../../e2e/support/seed';
import { filesIn } from '../../../scripts/project';
import { TODAY } from '../../support/testStore';
import { addByForm, start, startWith, subscribe } from '../driver/steps';
import { button, dialog, field, heading, text, tile, wearCount } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

test('every screen draws on the phone’s own components', async ({ app }) => {
  const yesterday = addDays(TODAY, -1);
  const { shirt, look } = await startWith(app, async (store) => {
    const shirt = await seedItem(store, { name: 'Shirt', color: 'blue', priceCents: 6000 });
    const itemIds = [shirt, await seedItem(store, { name: 'Jeans', category: 'bottom' })];
    await logOutfit(store, { date: yesterday, note: 'Office', itemIds }, 'ask');
    return {
      shirt,
      look: await createCollection(store, { kind: 'look', name: 'Monday', itemIds }),
    };
  });
  await subscribe(app);
  const titles: Record<string, string | RegExp> = {
    '/log': /^Log/,
    '/calendar': 'Calendar',
    '/insights': 'Insights',
    [`/insights/days/${shirt}`]: 'Wear history',
    [`/outfit/${yesterday}`]: /^Edit/,
    [`/item/${shirt}`]: 'Shirt',
    [`/item/${shirt}/edit`]: 'Edit item',
    '/declutter': /^Declutter/,
    '/capsule': /^Capsule/,
    '/collections': 'Collections',
    [`/collections/${look}`]: 'Monday',
    '/add-many': 'Add many',
    '/import': 'Spreadsheet',
    '/similar': /own/,
    '/wishlist': 'Wishlist',
    '/tags': 'Tags',
    '/privacy': 'Privacy',
    '/terms': 'Terms',
  };
  for (const [route, title] of Object.entries(titles)) {
    app.phone.openRoute(route);
    await app.see(heading(title));
  }
});

test('the sample wardrobe is read from the app’s own files', async ({ app }) => {
  await start(app);
  await app.tap(button('Try a sample wardrobe'));
  await app.seePhoto(tile());
  await app.see(button('Clear samples'));
});

test('a purchase date is set with the system’s picker', async ({ app }) => {
  await startWith(app, (store) => seedItem(store, { name: 'Shirt' }));
  await app.tap(tile('Shirt'));
  await app.tap(button('Edit'));
  await app.tap(button('Purchase date, Choose a date'));
  if (app.platform === 'android') await app.tap(button('OK', dialog));
  await app.tap(button('Save'));
  await app.see(wearCount());
  await app.see(text('Jun 15, 2026'));
});

test('Delete all data leaves no photo on the disk', async ({ app }) => {
  const photos = () => filesIn(app.phone.disk.container).filter((file) => file.endsWith('.jpg'));
  await start(app);
  await addByForm(app, 'Shirt');
  // The photo and its cut-out, each with a thumbnail.
  await app.wait(10_000);
  expect(photos()).toHaveLength(4);
  await app.tap(button('Settings'));
  await app.tap(button('Delete all data'));
  await app.type(field('Type DELETE to confirm'), 'DELETE');
  await app.tap(button('Delete', dialog));
  await app.see(text('Add your first item'));
  expect(photos()).toEqual([]);
});
