import { addByForm, start } from '../driver/steps';
import { button, dialog, field, tile, wearCount } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

test('the back button closes a sheet, then a screen, then the app', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Shirt');
  await app.tap(tile('Shirt'));
  await app.tap(button('Archive'));
  await app.see(dialog);
  await app.pressBack();
  await app.see(dialog, 0);
  await app.see(wearCount());
  await app.pressBack();
  await app.see(tile('Shirt'));
  expect(app.phone.appState).toBe('active');
  await app.pressBack();
  expect(app.phone.appState).toBe('background');
});

test('the back button asks before it drops what was typed', async ({ app }) => {
  await start(app);
  await app.tap(button('Add item'));
  await app.type(field('Name'), 'Scarf');
  await app.pressBack();
  await app.see(dialog);
  await app.pressBack();
  await app.seeValue(field('Name'), 'Scarf');
  await app.pressBack();
  await app.tap(button('Discard', dialog));
  await app.see(button('Add item'));
});
