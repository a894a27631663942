import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';

import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, BLUE_PANTS, GALLERY, photo, RED_SHIRT, restore, start } from '../driver/steps';
import {
  button,
  checkbox,
  checked,
  radio,
  text,
  tile,
  waiting,
  type Target,
} from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const CUT_OUT = { format: 'webp', width: 300, height: 375, corner: 0 };
const AS_TAKEN = { format: 'jpeg', corner: 255 };

/** The picture on show once the background work has had its time. `corner` is an opacity. */
async function shownIn(app: PhoneApp, target: Target) {
  await app.wait(10_000);
  const picture = sharp(await app.photoIn(target));
  const { format, width, height } = await picture.metadata();
  return { format, width, height, corner: (await picture.ensureAlpha().raw().toBuffer())[3] };
}

test('a photo is cut out by itself, even if the app ends first, and can go back', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo());
  await app.see(checked(radio('Top')));
  await app.tap(button('Save'));
  await app.see(button('View photo full screen'));
  await app.launch();
  expect(await shownIn(app, tile())).toEqual(CUT_OUT);
  expect(app.phone.disk.leftovers).toEqual([]);
  expect(app.phone.liveBitmaps).toBe(0);

  await app.tap(tile());
  await app.tap(button('Use original photo'));
  await app.see(button('Clean background'));
  await app.launch();
  expect(await shownIn(app, tile())).toMatchObject(AS_TAKEN);
});

test('Settings turns cutting out off', async ({ app }) => {
  await start(app);
  await app.tap(button('Settings'));
  await app.tap(checkbox('Cut out new photos'));
  await app.tap(button('Back'));
  await addByForm(app, 'Shirt');
  expect(await shownIn(app, tile())).toMatchObject(AS_TAKEN);
});

test('cut-outs from Add many go through a backup, whose photos match the spreadsheet', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Add many'));
  await app.choose(GALLERY, await photo(RED_SHIRT, 'a.jpg'), await photo(BLUE_PANTS, 'b.jpg'));
  await app.see(text('2 of 2 ready'));
  expect(await shownIn(app, waiting(/Bottom/))).toEqual(CUT_OUT);
  await app.tap(button('Save all'));
  await app.see(tile(), 2);

  await app.tap(button('Settings'));
  const backup = await app.receive(button('Export backup'));
  const sheet = await app.receive(button('Export spreadsheet'));
  const photos = Object.keys(unzipSync(backup.buffer)).filter((name) => name.startsWith('photos/'));
  const named = strFromU8(sheet.buffer).match(/[\w-]+\.jpg/g)!;
  expect(photos.sort()).toEqual(named.map((name) => `photos/${name}`).sort());

  await app.launch();
  await restore(app, backup);
  expect(await shownIn(app, tile('Blue'))).toEqual(CUT_OUT);
});
