import { seedItem } from '../../../e2e/support/seed';
import { startWith } from '../driver/steps';
import { button, heading, radio, tile } from '../driver/targets';
import { test } from '../driver/test';

test('the language chosen in Settings shows at once, and lasts', async ({ app }) => {
  await startWith(app, (store) =>
    seedItem(store, { category: 'bottom', kind: 'skirt', color: 'yellow' }),
  );
  await app.see(tile('Yellow skirt'));
  await app.tap(button('Settings'));
  await app.tap(button('Language, English'));
  await app.tap(radio('Español'));
  await app.see(heading('Ajustes'));
  await app.tap(button('Atrás'));
  await app.see(tile('Falda amarilla'));

  await app.launch();
  await app.tap(button('Ajustes'));
  await app.tap(button('Idioma, Español'));
  await app.tap(radio(/dispositivo/));
  await app.see(heading('Settings'));
});
