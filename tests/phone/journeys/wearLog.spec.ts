import { addItem } from '../../support/testStore';
import { smallPhoto } from '../../support/smallPhoto';
import { startWith, textFile } from '../driver/steps';
import { button, checked, radio, text, tile, wearCount } from '../driver/targets';
import { expect, test } from '../driver/test';

const LOG = textFile(
  'diary.csv',
  `Date,Top,Shoes,Note
3/14/2020,4 CAFE TEE - White,Clogs,rain
3/14/2020,Oxford shrit,Clogs,
3/15/2020,Café tee,,
3/16/2999,Café tee,,
`,
);

test('a wear log is checked, imported, undone and exported again', async ({ app }) => {
  await startWith(app, async (store) => {
    for (const name of ['Café tee', 'Oxford shirt'])
      await addItem(store, { name }, await smallPhoto());
  });
  async function importLog(): Promise<void> {
    await app.tap(button('Settings'));
    await app.choose(button('Import spreadsheet'), LOG);
    await app.see(checked(radio('Wear log')));
    await app.see(text('This date is in the future.'));
    await app.see(text('Which garment is “Oxford shrit”?'));
    await app.tap(button('Oxford shirt'));
    await app.tap(radio('Leave out'));
    await app.tap(button('Import'));
    await app.see(text('3 wears imported'));
  }
  await importLog();
  await app.tap(button('Undo'));
  await app.see(text('Undone'));
  await importLog();

  await app.tap(tile('Café tee'));
  await app.see(wearCount(2));
  await app.tap(button('Back'));
  await app.tap(button('Settings'));
  const { buffer } = await app.receive(button('Export outfit log'));
  expect(buffer.toString()).toContain('2020-03-14,Oxford shirt,Top,,,rain,,2,');
});
