import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn } from '../../../scripts/project';
import { addByForm, restore, start } from '../driver/steps';
import { button, dialog, text, tile } from '../driver/targets';
import { phoneTest as test } from '../driver/test';

test('a backup is saved to a folder, unless that is cancelled', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Shirt');
  await app.tap(button('Settings'));
  const chooseFolder = async () => {
    await app.tap(button('Export backup'));
    await app.tap(button('Save to a folder', dialog));
    return app.leave('folder');
  };
  (await chooseFolder()).cancel();
  await app.see(text('Never'));

  const folder = (await chooseFolder()).choose();
  await app.see(text('Backup exported'));
  const [name] = filesIn(folder) as [string];
  await app.tap(button('Back'));
  await restore(app, { name, buffer: readFileSync(join(folder, name)) });
  await app.seePhoto(tile('Shirt'));
});
