import { BLUE_PANTS, GALLERY, photo, RED_SHIRT, start, textFile } from '../driver/steps';
import { button, text, tile, waiting } from '../driver/targets';
import { expect, test } from '../driver/test';

const SHEET = textFile(
  'closet.csv',
  'Name,Category,Price,Photo\nCafé tee,Top,12.50,tee.jpg\nJeans,Bottom,,my jeans.jpg\n',
);

test('a spreadsheet’s rows get the photos that they name, and are exported again', async ({
  app,
}) => {
  await start(app);
  await app.tap(button('Settings'));
  await app.choose(button('Import spreadsheet'), SHEET);
  await app.tap(button('Import'));
  await app.see(waiting(), 2);

  // A phone's gallery gives no file names.
  const files = [await photo(BLUE_PANTS, 'my jeans.jpg'), await photo(RED_SHIRT, 'TEE.JPG')];
  await app.choose(app.platform === 'web' ? GALLERY : button('Open Files'), ...files);
  await app.see(text('2 of 2 ready'));
  await app.see(waiting(/^Café tee, Top.*Red/));
  await app.see(waiting(/^Jeans, Bottom.*Blue/));
  await app.tap(button('Save all'));
  await app.seePhoto(tile('Café tee'));

  await app.tap(button('Settings'));
  const { name, buffer } = await app.receive(button('Export spreadsheet'));
  expect(name).toMatch(/\.csv$/);
  expect(buffer.toString()).toMatch(/Café tee,Top,.*12\.50?,USD/);
});
