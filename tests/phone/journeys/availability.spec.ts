import { MS_PER_DAY } from '@/domain/day';

import { smallPhoto } from '../../support/smallPhoto';
import { addItem } from '../../support/testStore';
import { startWith, subscribe } from '../driver/steps';
import {
  alert,
  button,
  checkbox,
  dialog,
  field,
  heading,
  tab,
  text,
  tile,
} from '../driver/targets';
import { test } from '../driver/test';

test.beforeEach(({ app }) =>
  startWith(app, async (store, world) => {
    for (const name of ['Shirt', 'Blouse']) {
      world.now -= 400 * MS_PER_DAY;
      await addItem(
        store,
        { name, priceCents: 6000, earlierWears: 4 },
        await smallPhoto('#27477f'),
      );
    }
  }),
);

test('clothes go in the wash and into storage, and come back all at once', async ({ app }) => {
  await app.tap(tile('Shirt'));
  await app.doubleTap(button('Put in the wash'));
  await app.see(button('Back at hand'));
  await app.launch();
  await app.see(button('Shirt, In the wash'));
  await app.tap(checkbox('In the wash'));
  await app.see(tile(), 1);
  await app.tap(button('Laundry done'));
  await app.see(button('Shirt'));
  await app.see(tile(), 2);

  for (const name of ['Select', 'Select all', 'Lend, repair or store away', 'Store away']) {
    await app.tap(button(name));
  }
  await app.see(button('Undo'), 0);
  await app.type(field('Storage place'), 'Attic');
  await app.tap(button('Store away', dialog));
  await app.tap(checkbox('Stored away'));
  await app.see(text('2 items are stored in “Attic”'));
  await app.tap(button('Bring back'));
  await app.see(button('Blouse'));
  await app.tap(button('Undo'));
  await app.see(button('Blouse, Stored away'));
});

test('a garment is sold from the pile for a price, and a Keep is taken back', async ({ app }) => {
  await subscribe(app);
  await app.tap(tab('Insights'));
  await app.tap(button(/^Declutter review/));
  await app.tap(button('Sell'));
  await app.see(text('2 of 2'));
  await app.tap(button('Keep'));

  await app.tap(button('Blouse, To sell'));
  await app.see(button('Wore it today'));
  await app.tap(button('It’s sold'));
  await app.type(field('Sale price'), '2..0');
  await app.tap(button('Mark as sold'));
  await app.see(alert('is not a price'));
  await app.type(field('Sale price'), '20');
  await app.tap(button('Mark as sold'));
  await app.see({ testId: 'cost-per-wear', text: '$15.00' });
  await app.see({ testId: 'net-cost-per-wear', text: '$10.00' });
  await app.tap(button('Back'));

  await app.tap(button('See which'));
  await app.tap(checkbox('Shirt, Today'));
  await app.tap(button('Take back “Keep”'));
  await app.see(heading('Shirt'));
});
