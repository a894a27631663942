import { createCollection } from '@/data/collections/commands';
import { saveTrip } from '@/data/trips/commands';
import { categoryOfKind, type BuiltInKind } from '@/domain/item/kinds';

import { smallPhoto } from '../../support/smallPhoto';
import { addItem } from '../../support/testStore';
import { startWith } from '../driver/steps';
import {
  button,
  checkbox,
  checked,
  day,
  dialog,
  field,
  radio,
  text,
  tile,
} from '../driver/targets';
import { test } from '../driver/test';

const CLOSET: Record<string, BuiltInKind> = {
  Tee: 't-shirt',
  Shorts: 'shorts',
  Jeans: 'jeans',
  Sweater: 'sweater',
  Parka: 'parka',
};

test('a trip is dressed for its weather, changed, packed and put on the calendar', async ({
  app,
}) => {
  await startWith(app, async (store) => {
    for (const [name, kind] of Object.entries(CLOSET)) {
      await addItem(
        store,
        { name, kind, category: categoryOfKind(kind) },
        await smallPhoto('#27477f'),
      );
    }
    const id = await createCollection(store, { kind: 'packing', name: 'Oslo', itemIds: [] });
    await saveTrip(
      store,
      id,
      { startsOn: '2026-06-20', days: 1, weather: 'hot', occasions: [] },
      {},
    );
  });
  const openList = async () => {
    for (const name of [/^Collections/, /^Oslo/]) await app.tap(button(name));
  };
  await openList();
  await app.tap(button('Jun 20, Hot'));
  await app.tap(button('More days'));
  await app.tap(radio('Cold'));
  await app.tap(button('Save', dialog));
  await app.see(button('Swap Parka'), 2);
  await app.see(button('Swap Shorts'), 0);
  await app.tap(button('Put on the calendar'));
  await app.see(text('Planned 2 days'));

  await app.tap(radio('Checklist'));
  await app.tap(button('Swap Jeans'));
  await app.tap({ ...tile('Shorts'), within: dialog });
  await app.see(checkbox('Shorts'));
  await app.type(field('Something else to pack'), 'Charger');
  await app.tap(button('Add'));
  await app.tap(checkbox('Charger'));
  await app.see(checked(checkbox('Charger')));

  await app.launch();
  await openList();
  await app.see(text('1 of 5 packed'));
  await app.tap(button('See on the calendar'));
  await app.see(day('2026-06-21', /Shorts/));
});
