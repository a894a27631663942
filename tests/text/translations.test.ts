import { setupI18n } from '@lingui/core';

import { languageFor, LANGUAGES, wordsTag } from '@/domain/language';

import permissionTexts from '../../assets/permission-texts.json';
import { readCatalog } from '../../scripts/catalogs';

/** The values that a message asks for, found by saying it. */
function valuesIn(message: string): string[] {
  const asked = new Set<string>();
  const values = new Proxy({}, { get: (_, name: string) => (asked.add(name), 5) });
  setupI18n({ locale: 'en', messages: { en: { message } } })._('message', values);
  // Automatic names may also use these two.
  asked.delete('form');
  if (asked.delete('label')) asked.add('kind');
  return [...asked].sort();
}

test.each(LANGUAGES.slice(1))('%s has every message, with the same values', async (language) => {
  const english = await readCatalog('en');
  const translated = await readCatalog(language);
  const pairs = Object.entries(english).map(([id, source]) => [source, translated[id]] as const);
  expect(pairs.filter(([, text]) => !text)).toEqual([]);
  expect(
    pairs.filter(([source, text = '']) => String(valuesIn(source)) !== String(valuesIn(text))),
  ).toEqual([]);
});

test('every language explains the permissions', () => {
  expect(Object.keys(permissionTexts)).toEqual(LANGUAGES);
  for (const texts of Object.values(permissionTexts)) {
    expect(Object.keys(texts)).toEqual(Object.keys(permissionTexts.en));
  }
});

test.each([
  [['de-CH'], 'de'],
  [['es-419'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-SG'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['ca-ES', 'es-ES', 'en'], 'es'],
  [['en-NL', 'nl-NL'], 'en'],
  [['sv-SE'], 'en'],
])('a device set to %j speaks %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});

test('dates take the app’s words and the device’s region', () => {
  expect(wordsTag('de', 'de-AT')).toBe('de-AT');
  expect(wordsTag('en', 'sv-SE')).toBe('en-SE');
  expect(wordsTag('fr', 'zh-Hans-CA')).toBe('fr-CA');
  expect(wordsTag('pt-BR', 'en-US')).toBe('pt-BR');
  expect(wordsTag('zh-Hans', 'zh-TW')).toBe('zh-Hans');
});
