import { smallPhoto } from '../../support/smallPhoto';
import { addItem } from '../../support/testStore';
import { startWith } from '../driver/steps';
import { button, field, heading, radio, text, tile } from '../driver/targets';
import { test } from '../driver/test';

test.beforeEach(({ app }) =>
  startWith(app, async (store) => {
    const bottom = { name: '', category: 'bottom' } as const;
    await addItem(store, { ...bottom, kind: 'jeans', color: 'blue' }, await smallPhoto('#27477f'));
    await addItem(store, { ...bottom, kind: 'skirt', color: 'red' }, await smallPhoto('#b3202a'));
  }),
);

test('a garment is found by its kind, and the grid is grouped by kind', async ({ app }) => {
  await app.type(field('Search'), 'jeans');
  await app.see(tile(), 1);
  await app.see(tile('Blue jeans'));
  await app.tap(button('Clear text'));

  await app.tap(button('Sort'));
  await app.tap(radio('Kind'));
  await app.see(heading('Jeans'));
  await app.see(heading('Skirt'));
  await app.tap(tile('Blue jeans'));
  await app.tap(button('Next item'));
  await app.see(heading('Red skirt'));
});

test('a selection is named and priced with Fill in, and a price changed in place', async ({
  app,
}) => {
  for (const name of ['Select', 'Select all', 'Fill in', 'Begin']) await app.tap(button(name));
  await app.type(field('Name'), 'Pleated');
  await app.type(field('Price'), '35');
  await app.tap(button('Next'));
  await app.see(text('2 of 2'));
  await app.seeValue(field('Name'), '');
  await app.type(field('Name'), 'Selvedge');
  await app.tap(button('Done'));
  await app.see(tile('Selvedge'));

  await app.launch();
  await app.tap(tile('Pleated'));
  await app.tap(button('Price, $35.00'));
  await app.type(field('Price'), '30');
  await app.tap(button('Done'));
  await app.see(button('Price, $30.00'));
});
