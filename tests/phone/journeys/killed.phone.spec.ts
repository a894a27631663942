import { join, relative } from 'node:path';

import { filesIn } from '../../../scripts/project';
import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, BLUE_PANTS, GALLERY, photo, start, textFile } from '../driver/steps';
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

test('the next launch deletes the copies that a killed process left, and nothing else', async ({
  app,
}) => {
  const { disk, loop } = app.phone;
  const other = disk.put(join(disk.temporary, 'other.dat'), Buffer.from('Not a copy'));
  await start(app);
  await app.tap(button('Add many'));
  await app.choose(GALLERY, await photo());
  const isHalfPrepared = () => disk.leftovers.some((file) => file.includes('ImageManipulator'));
  await loop.advance(1000, isHalfPrepared);
  expect(isHalfPrepared()).toBe(true);

  await app.launch();
  await app.tap(button('Settings'));
  await app.choose(button('Import backup'), textFile('backup.zip', 'Never read'));
  await app.launch();
  await app.wait(10_000);
  expect(disk.leftovers).toEqual([relative(disk.container, other)]);
});
