import { logOutfit } from '@/data/outfits/commands';
import { addDays } from '@/domain/day';

import { seedItem } from '../../../e2e/support/seed';
import { TODAY } from '../../support/testStore';
import { photo, startWith } from '../driver/steps';
import { button, day, tab } from '../driver/targets';
import { phoneTest as test } from '../driver/test';

test('a day’s photo finds its day after the app is killed behind the camera', async ({ app }) => {
  const date = addDays(TODAY, -3);
  await startWith(app, async (store) =>
    logOutfit(store, { date, note: '', itemIds: [await seedItem(store)] }, 'ask'),
  );
  await app.tap(tab('Calendar'));
  await app.tap(day(date));
  await app.tap(button('Add a photo'));
  await app.tap(button('Take photo'));
  const camera = await app.leave('camera');
  app.phone.kill();
  camera.shoot((await photo()).buffer);
  await app.launch();
  await app.seePhoto(day(date, /with a photo/));
});
