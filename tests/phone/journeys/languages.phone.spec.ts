import { wordingOf } from '../../../e2e/support/wording';
import { button, heading, tab, text } from '../driver/targets';
import { phoneTest as test } from '../driver/test';

test('the app speaks the phone’s language, with its plurals, and follows a change', async ({
  app,
}) => {
  const french = await wordingOf('fr');
  app.phone.locale = { languageTag: 'fr-CA', decimalSeparator: ',', currencyCode: 'CAD' };
  await app.launch();
  await app.tap(button(french('Start')));
  await app.tap(button(french('Try a sample wardrobe')));
  await app.see(text(french('Floral wrap dress')));
  await app.see(text(french('… items')));
  await app.tap(tab(french('Log')));
  await app.see({ testId: 'suggestion' });
  await app.tap(tab(french('Calendar')));
  await app.see(heading(french('Calendar')));

  app.phone.setAppState('background');
  app.phone.locale = { languageTag: 'ja-JP', decimalSeparator: '.', currencyCode: 'JPY' };
  app.phone.setAppState('active');
  await app.see(heading('カレンダー'));
  await app.see(text(/2026年\d+月/));
});
