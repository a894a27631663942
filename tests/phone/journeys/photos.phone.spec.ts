import {
  cutOutPng,
  describeJpeg,
  firstHalf,
  heicShell,
  locatedJpeg,
  orientedJpeg,
  quartered,
  UPRIGHT,
} from '../../support/photos';
import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, BLUE_PANTS, GALLERY, photo, RED_SHIRT, start } from '../driver/steps';
import { alert, button, heading, link, radio, text, tile, waiting } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const FORM_PHOTO = { name: 'Photo of the item' };

async function openForm(app: PhoneApp): Promise<void> {
  await start(app);
  await app.tap(button('Add item'));
}

async function previewOf(app: PhoneApp, buffer: Buffer) {
  await app.choose(GALLERY, { name: 'photo.jpg', buffer });
  await app.wait(1000);
  return describeJpeg(await app.photoIn(FORM_PHOTO));
}

test('a camera’s photo is stored upright at 1600 and 300 pixels, and no copy is left', async ({
  app,
}) => {
  await openForm(app);
  await app.tap(button('Take photo'));
  (await app.leave('camera')).shoot(await orientedJpeg(6, 3000, 4000));
  await app.tap(radio('Bag'));
  await app.tap(button('Save'));
  await app.see(heading(/bag/i));
  const full = await app.photoIn(button('View photo full screen'));
  expect(await describeJpeg(full)).toMatchObject({ size: [1200, 1600], corners: UPRIGHT });
  await app.tap(button('Back'));
  const thumb = await app.photoIn(tile());
  expect(await describeJpeg(thumb)).toMatchObject({
    size: [300, 400],
    corners: UPRIGHT,
    hasMetadata: false,
  });
  expect(app.phone.disk.leftovers).toEqual([]);
  expect(app.phone.liveBitmaps).toBe(0);
});

test('a photo loses its location, and a cut-out lands on white', async ({ app }) => {
  await openForm(app);
  expect(await previewOf(app, await locatedJpeg())).toMatchObject({ hasMetadata: false });
  expect(await previewOf(app, await cutOutPng())).toMatchObject({
    format: 'jpeg',
    center: 'black',
    corners: ['white', 'white', 'white', 'white'],
  });
});

test('a photo that cannot be read is explained, and leaves nothing behind', async ({ app }) => {
  const refuse = async (buffer: Buffer, reason: string) => {
    await app.choose(GALLERY, { name: 'photo.jpg', buffer });
    await app.see(alert(reason));
  };
  const jpeg = await quartered().jpeg().toBuffer();
  await openForm(app);
  await refuse(firstHalf(jpeg), 'is not a readable photo');
  await refuse(await heicShell(), 'is in HEIC format');
  app.phone.disk.isNearlyFull = true;
  await refuse(jpeg, 'Storage is full');
  await app.see(FORM_PHOTO, 0);
  expect(app.phone.disk.leftovers).toEqual([]);
  expect(app.phone.liveBitmaps).toBe(0);
});

test('a double tap opens one picker, and its failure is explained', async ({ app }) => {
  await openForm(app);
  await app.doubleTap(GALLERY);
  (await app.leave('gallery')).fail('Busy');
  await app.see(alert('The gallery gave no photo. Busy'));
  expect(app.phone.systemScreens).toEqual([]);
});

test('a photo is turned, and cropped by dragging a corner', async ({ app }) => {
  await openForm(app);
  await previewOf(app, await quartered().jpeg().toBuffer());
  await app.tap(button('Rotate and crop'));
  await app.tap(button('Rotate'));
  await app.drag({ name: 'Crop bottom right corner' }, { x: -200, y: 0 });
  await app.tap(button('Done'));
  await app.see(button('Done'), 0);
  await app.wait(1000);
  const { corners } = await describeJpeg(await app.photoIn(FORM_PHOTO));
  expect(corners).toEqual(['blue', 'blue', 'yellow', 'yellow']);
});

test('a slow pick shows that it is working until its photos arrive', async ({ app }) => {
  await start(app);
  await app.tap(button('Add many'));
  await app.tap(GALLERY);
  const photos = [await photo(RED_SHIRT), await photo(BLUE_PANTS)];
  (await app.leave('gallery')).choose(photos, { copyingMs: 60_000 });
  await app.see(text(/Copying/));
  await app.see(waiting(), 0);
  await app.wait(60_000);
  await app.see(waiting(), 2);
  await app.see(text(/Copying/), 0);
});

test('a photo that fails to download is named, and the others arrive', async ({ app }) => {
  await start(app);
  await app.tap(button('Add many'));
  await app.tap(GALLERY);
  const photos = [await photo(RED_SHIRT, 'here.jpg'), await photo(BLUE_PANTS, 'cloud.jpg')];
  (await app.leave('gallery')).choose(photos, { notDownloaded: ['cloud.jpg'] });
  await app.see(alert('“Photo 2” could not be downloaded'));
  await app.see(waiting(), 1);
});

test('a cancelled, missing or denied camera leaves the form as it was', async ({ app }) => {
  await openForm(app);
  await app.tap(button('Take photo'));
  (await app.leave('camera')).cancel();
  await app.see(alert(), 0);

  app.phone.camera = 'unavailable';
  await app.tap(button('Take photo'));
  await app.see(alert('No camera was found'));

  app.phone.camera = 'denied';
  await app.tap(button('Take photo'));
  await app.see(alert('Camera permission is off'));
  await app.tap(link(/Settings/));
  await app.see(FORM_PHOTO, 0);
  expect(app.phone.openedLinks).toEqual(['app-settings:']);
});

test('Add many opens the camera again after each shot', async ({ app }) => {
  await start(app);
  await app.tap(button('Add many'));
  await app.tap(button('Take photo'));
  for (const scene of [RED_SHIRT, BLUE_PANTS]) {
    (await app.leave('camera')).shoot((await photo(scene)).buffer);
  }
  (await app.leave('camera')).cancel();
  await app.see(waiting(), 2);
});

test('every photo loads after an update has moved the app’s folders', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Shirt');
  app.phone.kill();
  app.phone.disk.moveContainer();
  await app.launch();
  await app.seePhoto(tile('Shirt'));
  await addByForm(app, 'Jeans', BLUE_PANTS);
  await app.seePhoto(tile('Jeans'));
});
