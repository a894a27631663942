import type { PhoneApp } from '../driver/phoneApp';
import { photo, start } from '../driver/steps';
import { button, field, heading, tile } from '../driver/targets';
import { phoneTest as test } from '../driver/test';

const FORM_PHOTO = { name: 'Photo of the item' };

async function openCameraFromForm(app: PhoneApp) {
  await start(app);
  await app.tap(button('Add item'));
  await app.type(field('Name'), 'Linen shirt');
  await app.tap(button('Take photo'));
  return app.systemScreen('camera');
}

async function seeFormAndPhotoSaved(app: PhoneApp): Promise<void> {
  await app.seeValue(field('Name'), 'Linen shirt');
  await app.seePhoto(FORM_PHOTO);
  await app.tap(button('Save'));
  await app.see(heading('Linen shirt'));
  await app.launch();
  await app.seePhoto(tile('Linen shirt'));
}

for (const [order, delay] of [
  ['before', 0],
  ['after', 2000],
] as const) {
  test(`a recreated activity keeps the form and a photo that arrives ${order} it draws`, async ({
    app,
  }) => {
    const camera = await openCameraFromForm(app);
    const { buffer } = await photo();
    app.phone.recreateActivity();
    app.phone.close(camera);
    app.phone.loop.post(() => camera.shoot(buffer), delay);
    await seeFormAndPhotoSaved(app);
  });
}

test('a process killed behind the camera comes back with the form and the photo', async ({
  app,
}) => {
  const camera = await openCameraFromForm(app);
  app.phone.kill();
  camera.shoot((await photo()).buffer);
  await app.launch();
  await seeFormAndPhotoSaved(app);
});
