import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, BLUE_PANTS, GALLERY, photo, start, textFile } from '../driver/steps';
import { button, field, heading, text, tile, waiting } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const FORM_PHOTO = { name: 'Photo of the item' };
const SHEET = textFile('closet.csv', 'Name,Category\nTee,Top\nJeans,Bottom\n');

/** Each opens the camera, and comes back from it with a photo of blue pants. */
const INTERRUPTIONS: Record<string, (app: PhoneApp) => Promise<void>> = {
  async 'a recreated activity'(app) {
    await app.tap(button('Take photo'));
    const camera = await app.leave('camera');
    app.phone.recreateActivity();
    camera.shoot((await photo(BLUE_PANTS)).buffer);
  },
  async 'a killed process'(app) {
    await app.tap(button('Take photo'));
    const camera = await app.leave('camera');
    app.phone.kill();
    camera.shoot((await photo(BLUE_PANTS)).buffer);
    await app.launch();
  },
};

async function importSheet(app: PhoneApp): Promise<void> {
  await start(app);
  await app.tap(button('Settings'));
  await app.choose(button('Import spreadsheet'), SHEET);
  await app.tap(button('Import'));
  await app.see(waiting(), 2);
}

for (const [interruption, shoot] of Object.entries(INTERRUPTIONS)) {
  test(`after ${interruption}, an edit has its text and its new photo`, async ({ app }) => {
    await start(app);
    await addByForm(app, 'Shirt');
    await app.tap(tile('Shirt'));
    await app.tap(button('Edit'));
    await app.type(field('Name'), 'Jeans');
    const before = await app.photoIn(FORM_PHOTO);
    await shoot(app);
    await app.seeValue(field('Name'), 'Jeans');
    await app.wait(2000);
    expect((await app.photoIn(FORM_PHOTO)).equals(before)).toBe(false);
    await app.tap(button('Save'));
    await app.see(heading('Jeans'));
    expect(app.phone.disk.leftovers).toEqual([]);
    await app.launch();
    await app.see(tile('Jeans'), 1);
  });

  test(`after ${interruption}, Add many has the shot, once`, async ({ app }) => {
    await start(app);
    await app.tap(button('Add many'));
    await shoot(app);
    await app.see(text('1 of 1 ready'));
    expect(app.phone.disk.leftovers).toEqual([]);
    await app.launch();
    await app.tap(button('Add many'));
    await app.see(waiting(), 1);
  });

  test(`after ${interruption}, "One by one" goes on behind the row that got its photo`, async ({
    app,
  }) => {
    await importSheet(app);
    await app.tap(button('One by one'));
    await app.tap(button('Skip'));
    await shoot(app);
    await app.see(text('1 to photograph'));
    await app.pressBack();
    await app.see(waiting(/^Jeans, Bottom.*Blue/));
    await app.see(waiting(), 2);
  });

  test(`after ${interruption}, a waiting row's sheet has its text and its photo`, async ({
    app,
  }) => {
    await importSheet(app);
    await app.tap(waiting(/^Jeans/));
    await app.type(field('Name'), 'Old jeans');
    await shoot(app);
    await app.seeValue(field('Name'), 'Old jeans');
    await app.see(button('Take photo'), 0);
    await app.tap(button('Done'));
    await app.see(waiting(/^Old jeans, Bottom.*Blue/));
    await app.see(waiting(), 2);
  });
}

test('a gallery pick reaches the form through a recreated activity', async ({ app }) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.tap(GALLERY);
  const gallery = await app.leave('gallery');
  app.phone.recreateActivity();
  gallery.choose([await photo()], { copyingMs: 3000 });
  await app.seePhoto(FORM_PHOTO);
});

test('a killed form comes back with its text, and a discarded one does not', async ({ app }) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.type(field('Name'), 'Linen shirt');
  await app.wait(1000);
  await app.launch();
  await app.seeValue(field('Name'), 'Linen shirt');
  await app.pressBack();
  await app.tap(button('Discard'));
  await app.see(text('Add your first item'));
  await app.wait(1000);
  await app.launch();
  await app.wait(1000);
  await app.see(text('Add your first item'));
});
