import { filesIn } from '../../../scripts/project';
import { photo, RED_SHIRT, start, textFile } from '../driver/steps';
import { alert, button, text } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

test('of a spreadsheet and its photo, the copies go and the user’s own files stay', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Settings'));
  await app.choose(
    button('Import spreadsheet'),
    textFile('a.csv', 'Name,Category,Photo\nTee,Top,tee.jpg'),
  );
  await app.tap(button('Import'));
  await app.tap(button('Open Files'));
  (await app.leave('files')).cancel();
  await app.see(text('0 of 1 ready'));
  await app.see(alert(), 0);
  await app.choose(button('Open Files'), await photo(RED_SHIRT, 'tee.jpg'));
  await app.see(text('1 of 1 ready'));
  expect(app.phone.disk.leftovers).toEqual([]);
  await app.launch();
  await app.wait(10_000);
  expect(filesIn(app.phone.disk.shared)).toEqual(['Download/a.csv', 'Download/tee.jpg']);
});
