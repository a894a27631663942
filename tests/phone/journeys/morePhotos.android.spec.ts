import { addByForm, BLUE_PANTS, photo, start } from '../driver/steps';
import { button, heading, tile } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const FORM_PHOTO = { name: 'Photo of the item' };

for (const interruption of ['recreateActivity', 'kill'] as const) {
  test(`after ${interruption}, a label's shot does not replace the main photo`, async ({ app }) => {
    await start(app);
    await addByForm(app, 'Shirt');
    await app.tap(tile('Shirt'));
    await app.tap(button('Edit'));
    const before = await app.photoIn(FORM_PHOTO);
    await app.tap(button('More details'));
    await app.tap(button('Photograph one'));
    const camera = await app.leave('camera');
    app.phone[interruption]();
    camera.shoot((await photo(BLUE_PANTS)).buffer);
    if (interruption === 'kill') await app.launch();

    await app.see(button('Remove photo 1'));
    expect((await app.photoIn(FORM_PHOTO)).equals(before)).toBe(true);
    await app.tap(button('Save'));
    await app.see(heading('Shirt'));
    expect(app.phone.disk.leftovers).toEqual([]);
  });
}
