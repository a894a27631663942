import { garmentScene } from '../../support/garmentScenes';
import { addItem } from '../../support/testStore';
import { BLUE_PANTS, GALLERY, photo, RED_SHIRT, start, startWith, textFile } from '../driver/steps';
import {
  alert,
  button,
  checked,
  heading,
  radio,
  text,
  tile,
  waiting,
  wearCount,
} from '../driver/targets';
import { test } from '../driver/test';

test('recognition: a photo and Save are enough, and it is cut out by itself', async ({ app }) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo(BLUE_PANTS));
  await app.see(checked(radio('Bottom')));
  await app.see(checked(radio('Blue')));
  await app.tap(button('Save'));
  await app.see(heading(/^Blue (jeans|pants)$/));
  await app.tap(button('Use original photo'));
  await app.tap(button('Clean background'));
  await app.see(button('Use original photo'));
});

test('recognition: a photo in a shop finds the restored item that looks like it', async ({
  app,
}) => {
  await startWith(app, async (store) => {
    for (const [name, scene] of Object.entries({ Jeans: BLUE_PANTS, 'Red tee': RED_SHIRT })) {
      const jpeg = await garmentScene(scene);
      await addItem(store, { name }, { full: jpeg, thumb: jpeg, fingerprint: name });
    }
  });
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo({ ...RED_SHIRT, floor: '#d8d8d4', tilt: 8 }));
  await app.see({ testId: 'similar-item', name: /^Red tee/ });
  await app.see({ testId: 'similar-item', name: /^Jeans/ }, 0);
});

test('Add many: photos are guessed, wait through a restart and are saved together', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Add many'));
  const notAPhoto = textFile('notes.jpg', 'not a photo');
  await app.choose(
    GALLERY,
    await photo(RED_SHIRT, 'a.jpg'),
    notAPhoto,
    await photo(BLUE_PANTS, 'b.jpg'),
  );
  await app.see(alert(/not a readable photo/));
  await app.see(text('2 of 2 ready'));

  await app.launch();
  await app.tap(button('Add many'));
  await app.seePhoto(waiting(/Top.*Red/));
  await app.seePhoto(waiting(/Bottom.*Blue/));
  await app.tap(button('Save all'));
  await app.see(tile(), 2);
  await app.seePhoto(tile('Red T-shirt'));
});

test('a double tap on Save adds one item, and presses nothing on the next screen', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.choose(GALLERY, await photo());
  await app.see(checked(radio('Top')));
  await app.doubleTap(button('Save'));
  await app.see(wearCount(0));
  await app.doubleTap(button('Back'));
  await app.see(tile(), 1);
  await app.tap(tile('Red T-shirt'));
  await app.see(wearCount(0));
});
