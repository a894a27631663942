import { savePlans } from '@/data/plans/commands';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { seedItem } from '../../../e2e/support/seed';
import { TODAY } from '../../support/testStore';
import { GALLERY, photo, startWith } from '../driver/steps';
import {
  button,
  checkbox,
  checked,
  day,
  dialog,
  field,
  heading,
  radio,
  tab,
  text,
  tile,
} from '../driver/targets';
import { test } from '../driver/test';

const [YESTERDAY, TOMORROW] = [addDays(TODAY, -1), addDays(TODAY, 1)];

test.beforeEach(({ app }) =>
  startWith(app, async (store, world) => {
    world.now -= 2 * MS_PER_DAY;
    const shirt = await seedItem(store, { name: 'Shirt' });
    const blouse = await seedItem(store, { name: 'Blouse' });
    const jeans = await seedItem(store, { name: 'Jeans', category: 'bottom' });
    await seedItem(store, { name: 'Tee' });
    await savePlans(store, [
      { date: YESTERDAY, note: '', itemIds: [blouse, jeans] },
      { date: TODAY, note: 'Office', itemIds: [shirt, jeans] },
    ]);
  }),
);

test('a planned day is logged in one tap, and takes a change of clothes and a photo', async ({
  app,
}) => {
  await app.tap(tab('Log'));
  await app.doubleTap(button('I wore this'));
  await app.see(text('Worn today'));
  await app.see(dialog, 0);
  await app.see({ testId: 'suggestion' }, 0);
  await app.tap(button('Yes'));
  await app.see({ testId: 'missed-plan' }, 0);

  await app.tap(tile('Tee'));
  await app.tap(button('Save'));
  await app.tap(button('Add to it', dialog));
  await app.see(text('Outfit 2'));
  await app.see(day(YESTERDAY, /2026, Blouse, Jeans$/));
  await app.tap(button('Add a photo'));
  await app.choose(GALLERY, await photo());
  await app.see(day(TODAY, /with a photo/));

  await app.launch();
  await app.tap(tab('Log'));
  await app.seePhoto(button('View the day’s photo'));
  await app.tap(button('Put in the wash'));
  await app.see(text('3 items are in the wash', { testId: 'worn' }));
  await app.tap(button('Edit outfit'));
  await app.tap(radio('Outfit 2'));
  await app.see(checked(checkbox(/^Tee/)));
  await app.see(checked(checkbox(/^(Shirt|Jeans)/)), 0);
});

test('tomorrow and its week are planned, and a plan is found again by its note', async ({
  app,
}) => {
  await app.tap(tab('Log'));
  await app.tap(button('Next day'));
  await app.see({ testId: 'suggestion' });
  await app.tap(tile('Tee'));
  await app.type(field('Note'), 'Zoë’s birthday');
  await app.tap(button('Save plan'));
  await app.see(day(TOMORROW, /planned, Tee, selected$/));
  await app.tap(button('Edit plan'));
  await app.tap(tile('Jeans'));
  await app.tap(button('Save plan'));
  await app.see(day(TOMORROW, /planned, Tee, Jeans/));
  await app.tap(button('Plan the week'));
  await app.see(text('Planned 2 days. Any more would repeat a top.'));

  await app.tap(button('June 2026'));
  await app.tap(button('Next year'));
  await app.tap(button('March'));
  await app.see(day('2027-03-01'));
  await app.tap(button('Search notes'));
  await app.type(field('Search', dialog), 'birthday zoe');
  await app.see(button(/^Office/), 0);
  await app.tap(button(/^Zoë’s birthday/));
  await app.see(heading('Tuesday, June 16'));
});
