import { i18n } from '@lingui/core';

import { CATEGORIES, COLORS, PATTERNS } from '@/domain/item/choices';
import { kindsOf, ownKind } from '@/domain/item/kinds';
import { LANGUAGES, type Language } from '@/domain/language';
import { itemName } from '@/text/itemName';
import { searchItems } from '@/text/search';

import { readCatalog } from '../../scripts/catalogs';
import { anItem } from '../../scripts/harness/items';

async function speak(locale: Language) {
  i18n.loadAndActivate({ locale, messages: await readCatalog(locale) });
}

const skirt = anItem({ id: 'skirt', category: 'bottom', kind: 'skirt', color: 'yellow' });
const boots = anItem({ id: 'boots', category: 'shoes', kind: 'boots', color: 'black' });
const shirt = anItem({ id: 'shirt', category: 'top', kind: 'shirt', color: 'white' });

test.each([
  ['en', 'Yellow skirt', 'Black boots', 'White shirt'],
  ['de', 'Gelber Rock', 'Schwarze Stiefel', 'Weißes Hemd'],
  ['es', 'Falda amarilla', 'Botas negras', 'Camisa blanca'],
  ['fr', 'Jupe jaune', 'Bottes noires', 'Chemise blanche'],
  ['it', 'Gonna gialla', 'Stivali neri', 'Camicia bianca'],
  ['nl', 'Gele rok', 'Zwarte laarzen', 'Wit overhemd'],
  ['pt-BR', 'Saia amarela', 'Botas pretas', 'Camisa branca'],
  ['ja', '黄色のスカート', '黒のブーツ', '白のシャツ'],
  ['zh-Hans', '黄色半身裙', '黑色靴子', '白色衬衫'],
] as const)('made-up names agree in %s', async (language, ...names) => {
  await speak(language);
  expect([skirt, boots, shirt].map(itemName)).toEqual(names);
});

test.each(LANGUAGES)('in %s every kind has a name for each color and pattern', async (language) => {
  await speak(language);
  const looks = [
    ...COLORS.map((color) => ({ color })),
    ...PATTERNS.map((pattern) => ({ pattern })),
    { color: 'red', pattern: 'striped' } as const,
  ];
  for (const category of CATEGORIES) {
    for (const kind of [null, ownKind('Kimono'), ...kindsOf(category)]) {
      const names = looks.map((look) => itemName(anItem({ category, kind, ...look })));
      expect([...new Set(names)]).toEqual(names);
      expect(names.join()).not.toMatch(/[{}]|undefined|null|false/);
    }
  }
});

test('search follows the language, and knows its inflections', async () => {
  const items = [{ ...skirt, name: 'Lola' }, boots];
  const found = (query: string) => searchItems(items, [], query).map(({ id }) => id);
  await speak('en');
  expect(found('yellow skirt')).toEqual(['skirt']);
  await speak('es');
  expect(found('falda amarilla')).toEqual(['skirt']);
  expect(found('amarillo')).toEqual(['skirt']);
  expect(found('yellow')).toEqual([]);
  await speak('ja');
  expect(found('ブーツ')).toEqual(['boots']);
});
