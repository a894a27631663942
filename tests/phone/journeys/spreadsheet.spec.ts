import { workbook } from '../../support/workbook';
import { BLUE_PANTS, GALLERY, photo, RED_SHIRT, start, textFile } from '../driver/steps';
import { button, text, tile, waiting } from '../driver/targets';
import { expect, test } from '../driver/test';

const SHEET = textFile(
  'closet.csv',
  'Name,Category,Price,Photo\nCafé tee,Top,12.50,tee.jpg\nJeans,Bottom,,my jeans.jpg\n',
);

test('a spreadsheet’s rows get the photos that they name, are exported, and are updated by a workbook', async ({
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

  const prices = workbook({
    About: [['My closet'], ['Begun in May']],
    Prices: [
      ['Name', 'Price', 'Purchase date'],
      ['Jeans', { formula: '100*0.8', value: 80 }, new Date('2024-03-04')],
    ],
  });
  await app.choose(button('Import spreadsheet'), { name: 'prices.xlsx', buffer: prices });
  await app.see(text('1 row in Prices'));
  await app.see(button(/^Jeans, Price: none → \$80\.00\sPurchase date: none → Mar 4, 2024/));
  await app.tap(button('Import'));
  await app.see(text('Updated 1 garment.'));
  await app.tap(button('Undo'));
  await app.see(text('Undone'));
});
