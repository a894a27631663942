import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn } from '../../../scripts/project';
import { addByForm, photo, RED_SHIRT, restore, start, textFile } from '../driver/steps';
import { button, dialog, text, tile } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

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

test('the user’s own spreadsheet and photo are never deleted', async ({ app }) => {
  await start(app);
  await app.tap(button('Settings'));
  await app.choose(
    button('Import spreadsheet'),
    textFile('a.csv', 'Name,Category,Photo\nTee,Top,tee.jpg'),
  );
  await app.tap(button('Import'));
  await app.choose(button('Open Files'), await photo(RED_SHIRT, 'tee.jpg'));
  await app.see(text('1 of 1 ready'));
  expect(app.phone.disk.leftovers).toEqual([]);
  await app.launch();
  await app.wait(10_000);
  expect(filesIn(app.phone.disk.shared)).toEqual(['Download/a.csv', 'Download/tee.jpg']);
});
