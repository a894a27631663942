import { join } from 'node:path';

import { filesIn } from '../../../scripts/project';
import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, BLUE_PANTS, GALLERY, photo, start } from '../driver/steps';
import { button, checked, radio, tile } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const photoFiles = ({ phone }: PhoneApp) => filesIn(join(phone.disk.documents, 'photos'));

test('a process killed between a photo and its row leaves nothing of that item', async ({
  app,
}) => {
  await start(app);
  await addByForm(app, 'Shirt');
  const before = photoFiles(app);
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo(BLUE_PANTS));
  await app.see(checked(radio('Bottom')));
  await app.tap(button('Save'));
  await app.phone.loop.advance(1000, () => photoFiles(app).length > before.length);
  expect(photoFiles(app)).toHaveLength(before.length + 1);

  await app.launch();
  await app.seePhoto(tile('Shirt'));
  await app.wait(10_000);
  await app.see(tile(), 1);
  expect(photoFiles(app)).toEqual(before);
});

test('the picker’s copies that a killed process left are deleted at the next launch', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Add many'));
  await app.tap(GALLERY);
  (await app.leave('gallery')).choose([await photo()], { copyingMs: 5000 });
  expect(app.phone.disk.leftovers).not.toEqual([]);
  await app.launch();
  await app.wait(10_000);
  expect(app.phone.disk.leftovers).toEqual([]);
});
