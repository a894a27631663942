import { addByForm, addTag, leavePaywall, start } from '../driver/steps';
import { button, checkbox, checked, field, paywall, text, tile } from '../driver/targets';
import { test } from '../driver/test';

test('a sheet that led to the paywall works again after the purchase', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Shirt');
  await app.tap(button('Select'));
  await app.tap(tile('Shirt'));
  await app.tap(button('Tag'));
  for (const name of 'abcdef') await addTag(app, name);
  await app.see(text('5 tags', paywall));
  await leavePaywall(app, 'Subscribe');

  await app.see(checked(checkbox('f')));
  await app.see(field('Tag name'), 0);
  await app.tap(button('Apply'));
  await app.tap(tile('Shirt'));
  await app.see(button('Archive'));
});
