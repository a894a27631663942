import { start } from '../driver/steps';
import { button, text } from '../driver/targets';
import { test } from '../driver/test';

test('the model’s license ships with the app', async ({ app }) => {
  await start(app);
  await app.tap(button('Settings'));
  await app.tap(button('Licenses'));
  await app.see(text(/^Apache License Version 2\.0/));
});
