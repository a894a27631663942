import { GALLERY, start } from '../driver/steps';
import { button, heading, tab } from '../driver/targets';
import { test } from '../driver/test';

test('without clothes there is no week to plan, and the Log leads to the first item', async ({
  app,
}) => {
  await start(app);
  await app.tap(tab('Calendar'));
  await app.see(button('Log today’s outfit'));
  await app.see(button('Plan the week'), 0);
  await app.tap(tab('Log'));
  await app.see(heading('Nothing to wear yet'));
  await app.tap(button('Add item'));
  await app.see(GALLERY);
});
