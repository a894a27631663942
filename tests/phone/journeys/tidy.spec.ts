import { addUncutItems } from '../../support/uncutItems';
import { startWith } from '../driver/steps';
import { button, dialog, heading, tile, type Target } from '../driver/targets';
import { test } from '../driver/test';

const CUT_OUT: Target = { testId: 'mend-canvas' };

test('a closet is tidied, and the edge of a cut-out mended', async ({ app }) => {
  await startWith(app, addUncutItems);
  for (const name of ['Settings', 'Tidy my closet', 'Start tidying']) await app.tap(button(name));
  await app.tap(button('Tidy 2 items'));
  await app.seePhoto(tile('Red T-shirt'));

  await app.tap(tile('Red T-shirt'));
  await app.tap(button('Mend edge'));
  await app.tap(CUT_OUT);
  await app.tap(button('Undo stroke'));
  await app.tap(CUT_OUT);
  await app.tap(button('Done'));
  await app.see(dialog, 0);
  await app.see(heading('Red T-shirt'));
  await app.seePhoto(button('View photo full screen'));
});
