import { logOutfit } from '@/data/outfits/commands';
import { addWish } from '@/data/wishes/commands';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { anItem } from '../../../scripts/harness/items';
import { smallPhoto } from '../../support/smallPhoto';
import { addItem, NOW, TODAY } from '../../support/testStore';
import { BLUE_PANTS, GALLERY, leavePaywall, photo, startWith } from '../driver/steps';
import {
  alert,
  button,
  checkbox,
  checked,
  field,
  heading,
  radio,
  text,
  wearCount,
} from '../driver/targets';
import { test } from '../driver/test';

test('a find is weighed, wished for, tried and bought, and an old wish is let go', async ({
  app,
}) => {
  await startWith(app, async (store, world) => {
    world.now -= 50 * MS_PER_DAY;
    const swatch = await smallPhoto('#27477f');
    await addWish(
      store,
      'hat',
      anItem({ name: 'Hat', priceCents: 2500, currency: 'EUR' }),
      swatch,
      'wait',
    );
    await addItem(store, { name: 'Chinos', category: 'bottom' }, swatch);
    const tops: string[] = [];
    for (let at = 0; at < 10; at++)
      tops.push(await addItem(store, { color: at < 2 ? 'red' : 'gray' }, swatch));
    world.now = NOW;
    for (let ago = 0; ago < 40; ago++) {
      await logOutfit(
        store,
        { date: addDays(TODAY, -ago), note: '', itemIds: [tops[ago % 10]!] },
        'ask',
      );
    }
  });

  await app.tap(button('Decide'));
  await app.tap(button('Not buying it'));
  await app.see(heading('Decided against'));
  await app.launch();
  await app.tap(button('Do I already own this?'));
  await app.choose(GALLERY, await photo());
  await app.see(heading('You own 2 like it'));
  await app.see(text('They have 8 wears between them.'));
  await app.type(field('Price'), '6..6');
  await app.tap(button('Add to wishlist'));
  await app.see(alert('is not a price'));
  await app.type(field('Price'), '66');
  await app.see({ testId: 'likely-cost' }, 0);
  await app.tap(button('Unlock cost per wear'));
  await leavePaywall(app, 'Subscribe');
  // An eleventh top, worn like the others, gets 33 of the year's days.
  await app.see({ testId: 'likely-cost', text: '$2.00' });
  await app.doubleTap(button('Ask me in 30 days'));
  await app.see({ testId: 'not-bought', text: '€25.00 and $66.00' });

  await app.tap(button(/Wait 30 days$/));
  await app.tap(button('Try it with your clothes'));
  await app.tap(checkbox(/^Chinos/));
  await app.see(checked(checkbox(/^Chinos/)));
  await app.tap(button('Back'));
  await app.tap(button('I bought it'));
  await app.seeValue(field('Price'), '66');
  await app.see(checked(radio('Red')));
  await app.tap(button('Save'));
  await app.see(wearCount(0));
  await app.tap(button('Back'));
  await app.see({ testId: 'wish' }, 1);

  await app.tap(button('Check before you buy'));
  await app.choose(GALLERY, await photo(BLUE_PANTS));
  await app.type(field('Price'), '40');
  await app.tap(button('I bought it'));
  await app.tap(button('Save'));
  await app.see({ testId: 'cost-per-wear', text: '$40.00' });
  await app.launch();
  await app.see(text('13 items'));
  await app.see(button('Decide'), 0);
});
