import sharp from 'sharp';

import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';

import { seedItem } from '../../../e2e/support/seed';
import { startWith, subscribe } from '../driver/steps';
import { button, checkbox, heading, radio, tab, text } from '../driver/targets';
import { expect, test } from '../driver/test';

test('a period and the year keep a sold shirt, and the year is saved as a picture', async ({
  app,
}) => {
  await startWith(app, async (store) => {
    const bought = { priceCents: 6000, purchaseDate: '2026-01-05' };
    const shirt = await seedItem(store, { name: 'Shirt', color: 'red', brand: 'COS', ...bought });
    const jeans = await seedItem(store, { name: 'Jeans', category: 'bottom', color: 'blue' });
    for (const date of ['2025-12-31', '2026-01-10', '2026-05-01', '2026-06-01']) {
      await logOutfit(
        store,
        { date, note: '', itemIds: date < '2026' ? [jeans] : [shirt, jeans] },
        'ask',
      );
    }
    await archiveItems(
      store,
      [shirt],
      'sold',
      new Map([[shirt, { cents: 2500, currency: 'USD' }]]),
    );
  });
  await subscribe(app);
  await app.tap(tab('Insights'));
  await app.tap(radio('90 days'));
  await app.see(button('Shirt, 2 wears, Sold'));
  await app.tap(button('COS (1), 2 wears, $20.00 a wear'));
  await app.see(heading('COS'));
  await app.tap(button('Back'));
  await app.tap(radio('Dates'));
  await app.tap(radio('2026'));
  await app.see(button('Shirt, 3 wears, Sold'));

  await app.tap(button('2026 Year in review'));
  await app.see({ testId: 'year-wears', text: /^6$/ });
  await app.seePhoto({ testId: 'year-cover' });
  await app.see(text('$25.00'));
  const save = async () => sharp((await app.receive(button('Save as picture'))).buffer).metadata();
  const plain = await save();
  expect(plain.format).toBe('jpeg');
  await app.tap(checkbox('Include money'));
  expect((await save()).height).toBeGreaterThan(plain.height);

  await app.tap(button('Earlier year'));
  await app.see({ testId: 'year-wears', text: /^1$/ });
});
