import { i18n } from '@lingui/core';

import { ARCHIVE_REASONS, AVAILABILITIES } from '@/domain/item/choices';
import { FIELD_NAMES, FIELDS, fieldsOf } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { BUILT_IN_KINDS, categoryOfKind } from '@/domain/item/kinds';
import { LANGUAGES as TRANSLATIONS } from '@/domain/language';
import { parseDay } from '@/domain/spreadsheet/dates';
import { itemsCsv, type SheetWords } from '@/domain/spreadsheet/exports';
import type { SheetField } from '@/domain/spreadsheet/fields';
import { LANGUAGES } from '@/domain/spreadsheet/languages';
import type { Language } from '@/domain/spreadsheet/languages/language';
import { wordList } from '@/domain/spreadsheet/words';
import { SHEET_WORDS } from '@/text/sheetWords';

import { readCatalog } from '../../scripts/catalogs';
import { anItem } from '../../scripts/harness/items';
import { readCsv } from '../support/sheets';
import { TODAY } from '../support/testStore';

test.each([
  'Bezeichnung;Farbe;Preis;Gekauft am;Getragen\nWollmantel;dunkelblau;80;3. März 2024;5',
  'Nombre,Color,Precio,Fecha de compra,Usos\nAbrigo de lana,azul marino,80,3 de marzo de 2024,5',
  'Nom;Couleur;Prix;Date d’achat;Fois porté\nManteau en laine;bleu;80;3 mars 2024;5 fois',
  'Nome;Colore;Prezzo;Data di acquisto;Utilizzi\nCappotto di lana;blu;80;3 marzo 2024;5',
  'Naam;Kleur;Prijs;Gekocht op;Keer gedragen\nWinterjas;donkerblauw;80;3 mrt 2024;5',
  'Peça;Cor;Preço;Data da compra;Vezes usada\nCasaco de lã;azul;80;3 de março de 2024;5',
  '名前,色,価格,購入日,着用回数\nウールコート,ネイビー,80,2024年3月3日,5回',
  '名称,颜色,价格,购买日期,穿着次数\n羊毛大衣,深蓝色,80,2024年3月3日,5',
])('%j is a blue coat', (text) => {
  expect(readCsv(text)).toMatchObject({
    items: [
      {
        category: 'outerwear',
        color: 'blue',
        priceCents: 8000,
        purchaseDate: '2024-03-03',
        earlierWears: 5,
      },
    ],
    problems: [],
  });
});

test('a Spanish closet’s categories beat its names', () => {
  const text =
    'nombre,categoria,color\nChaqueta,superior,negro\nBotines,calzado,marrón\nPiratas,inferior,azul';
  expect(readCsv(text).items).toMatchObject([
    { category: 'top', color: 'black' },
    { category: 'shoes', kind: 'boots', color: 'brown' },
    { category: 'bottom', color: 'blue' },
  ]);
});

test.each(['1er août 2024', 'jueves, 1 de agosto de 2024', '1. Aug. 2024', '1 augustus 2024'])(
  '%j is one day',
  (cell) => expect(parseDay(cell, 'month-first', TODAY)).toBe('2024-08-01'),
);

const SOLD = { archivedOn: '2025-01-02', sale: { cents: 900, currency: 'EUR' } };
const FILLED = { name: 'Tee', brand: 'A', size: 'M', material: 'B', place: 'C', notes: 'D' };
const EVERY_WORD: Item[] = [
  anItem({ ...FILLED, kind: null, color: null, moreColors: ['red'], favorite: true }),
  anItem({ priceCents: 1250, purchaseDate: '2024-01-02', earlierWears: 2, lastWorn: '2025-01-02' }),
  anItem({ name: 'Skinny jeans', category: 'bottom', kind: 'pants' }),
  anItem({ archiveReason: 'sold', ...SOLD }),
  ...ARCHIVE_REASONS.map((archiveReason) => anItem({ archiveReason })),
  ...AVAILABILITIES.map((availability) => anItem({ availability, storedIn: 'Attic' })),
  ...BUILT_IN_KINDS.map((kind) => anItem({ kind, category: categoryOfKind(kind) })),
  ...FIELD_NAMES.flatMap((name) => {
    const spec = FIELDS[name];
    return spec.type === 'choice' ? spec.options.map((option) => anItem({ [name]: option })) : [];
  }),
];

function expectToReadBack(words: SheetWords): void {
  const csv = itemsCsv(EVERY_WORD, [], { words, decimalSeparator: ',', withCostPerWear: true });
  const { rows, problems } = readCsv(csv);
  expect(problems).toEqual([]);
  expect(rows).toMatchObject(
    EVERY_WORD.map((item) => {
      const { id, archiveReason, archivedOn, availability, storedIn, sale } = item;
      const standing = { archiveReason, archivedOn, availability, storedIn };
      const sold = { saleCents: sale?.cents ?? null, saleCurrency: sale?.currency ?? null };
      return { id, item: { ...fieldsOf(item), ...standing, ...sold } };
    }),
  );
}

/** An export in the first word that the importer knows for each thing. */
function firstWordsOf({
  headings,
  terms,
  categories,
  kinds,
  colors,
  options,
}: Language): SheetWords {
  const lists: Record<string, string> = {
    ...categories,
    ...kinds,
    ...colors,
    ...options,
    ...terms,
  };
  const first = (name: string): string => wordList(lists[name] ?? '')[0] ?? name;
  return {
    ...SHEET_WORDS,
    heading: (column) =>
      headings[column as SheetField]?.split(',')[0] ?? SHEET_WORDS.heading(column),
    value: (_, value) => first(value),
    none: (field) => first(field === 'color' ? 'noColor' : 'noKind'),
    flag: (isSet) => first(isSet ? 'yes' : 'no'),
    status: (reason) => first(reason ?? 'active'),
    availability: first,
  };
}

test.each(LANGUAGES.slice(1).map((language) => [language.headings.color, language] as const))(
  'no other language claims the main words of the one with %j',
  (_, language) => expectToReadBack(firstWordsOf(language)),
);

// After a new translation this fails until `domain/spreadsheet/languages` has the words it chose.
test.each(TRANSLATIONS)('an export in the words of %s imports in any language', async (locale) => {
  i18n.loadAndActivate({ locale, messages: await readCatalog(locale) });
  expectToReadBack(SHEET_WORDS);
});
