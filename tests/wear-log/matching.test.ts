import { CATEGORIES, COLORS, PATTERNS } from '@/domain/item/choices';
import { BUILT_IN_KINDS, categoryOfKind } from '@/domain/item/kinds';
import type { Garment, Mention } from '@/domain/matching/garment';
import { likelyFinder } from '@/domain/matching/likely';
import { matchGarments, type Sharing } from '@/domain/matching/match';
import { itemName } from '@/text/itemName';

import { anItem } from '../../scripts/harness/items';

type Given<T> = string | Partial<T>;
const UUID = '0d9d0dc9-1111-4222-8333-444455556666';

const mention = (given: Given<Mention>): Mention => ({
  ...{ sheetId: '', fileName: '', name: '', category: null, kind: null, color: null, brand: '' },
  ...(typeof given === 'string' ? { name: given } : given),
});
const garment = (given: Given<Garment>, index: number): Garment => ({
  ...{ id: `g${index}`, pattern: null, sheetNames: [], importKey: null, photoId: null },
  ...{ takenPhotoId: null, isWaiting: false, isSample: false },
  ...mention(given),
});

/** The place of each mention's garment, or -1. */
function matched(said: Given<Mention>[], saved: Given<Garment>[], sharing: Sharing = 'shared') {
  const garments = saved.map(garment);
  return matchGarments(said.map(mention), garments, sharing).map((match) =>
    garments.findIndex((one) => one === match.garment),
  );
}

test('an Id beats a photo, and a photo a name', () => {
  const saved = [{ id: UUID }, { takenPhotoId: 'abc' }, 'Tee', { fileName: 'IMG_7.HEIC' }];
  const row = { sheetId: UUID, fileName: 'abc.jpg', name: 'Tee' };
  expect(matched([row], saved)).toEqual([0]);
  expect(matched([{ ...row, sheetId: 'gone' }], saved)).toEqual([1]);
  expect(matched([{ ...row, sheetId: '', fileName: 'gone.jpg' }], saved)).toEqual([2]);
  expect(matched([{ fileName: 'C:\\photos\\img_7.jpg' }], saved)).toEqual([3]);
});

test.each([
  'ECHARPE  en laine',
  '4 Écharpe en laine - White',
  '#12. Écharpe en laine (Alder Row, denim)',
  'Alder Row écharpe en laine',
  'Red écharpe en laine',
])('“%s” is the only such scarf, whichever side says it', (name) => {
  const facts = { brand: 'Alder Row', color: 'red' } as const;
  expect(matched([name], ['Écharpe', { name: 'Écharpe en laine', ...facts }])).toEqual([1]);
  expect(matched(['Écharpe en laine'], ['Écharpe', { name, ...facts }])).toEqual([1]);
});

test.each<[string, Given<Garment>[]]>([
  ['Tee', ['Tee', 'tee']],
  ['Tee', ['White tee', 'Black tee']],
  ['Blue shirt', ['White shirt']],
  ['Levi’s 511', ["Levi's 501"]],
  ['Black boots', [{ name: 'Boots', color: 'brown' }]],
  ['Linen shirt', [{ name: 'Linen shirt', isSample: true }]],
  ['👕', ['👖']],
  ['', ['']],
])('“%s” is not sure among %j', (name, saved) => {
  expect(matched([name], saved)).toEqual([-1]);
});

test('a color or brand decides between garments of one name', () => {
  const saved: Given<Garment>[] = [
    { name: 'Tee', color: 'white' },
    { name: 'Tee', color: 'black', brand: 'Acme' },
  ];
  const said = ['1 Tee - White', 'Acme tee', { name: 'Tee', color: 'black' } as const];
  expect(matched(said, saved)).toEqual([0, 1, 1]);
});

test('a name must be unique in the sheet too, though a log may spell it in several ways', () => {
  expect(matched(['Tee', 'Tee'], ['Tee'], 'one-each')).toEqual([-1, -1]);
  expect(matched(['Tee 2', 'Tee'], ['Tee'], 'one-each')).toEqual([-1, 0]);
  expect(matched(['Tee', 'TEE!', '4 Tee - White', 'Tee 2'], ['Tee'])).toEqual([0, 0, 0, -1]);
  expect(matched(['4 Tee - White', '5 Tee - White'], ['Tee'])).toEqual([-1, -1]);
  expect(matched(['Tee', 'White tee', 'Black tee'], ['Tee'])).toEqual([0, -1, -1]);
});

test('of two rows with one Id, the copy is a new garment', () => {
  const rows = ['Coat', 'Tee'].map((name) => ({ sheetId: UUID, name }));
  expect(matched(rows, [{ id: UUID, name: 'Tee' }], 'one-each')).toEqual([-1, 0]);
});

test('row numbers are Ids only in the sheet that they came from', () => {
  const numbered = (...names: string[]) => names.map((name, at) => ({ sheetId: `${at}`, name }));
  const saved = numbered('Tee', 'Coat');
  expect(matched(numbered('Tee', 'Renamed'), saved)).toEqual([0, 1]);
  expect(matched(numbered('', ''), saved)).toEqual([0, 1]);
  expect(matched(numbered('Boots', 'Tee'), saved)).toEqual([-1, 0]);
});

test('every automatic name matches, as it is now and as it was before kinds', () => {
  const looks = [
    ...BUILT_IN_KINDS.map((kind) => ({ kind, category: categoryOfKind(kind) })),
    ...CATEGORIES.map((category) => ({ kind: null, category })),
    { kind: 'own:Kimono', category: 'other' } as const,
  ];
  const missed = looks.flatMap((look, at) => {
    const [color = null, pattern = null] = [COLORS[at % 13], PATTERNS[at % 7]];
    const item = anItem({ ...look, id: 'item', name: '', color, pattern });
    const names = [itemName(item), itemName({ ...item, kind: null, pattern: null })];
    const saved = [{ ...item, id: 'other', color: COLORS[(at + 1) % 13] ?? null }, item];
    return names.filter((name) => matched([name], saved)[0] !== 1);
  });
  expect(missed).toEqual([]);
});

test.each([
  'Falda amarilla de rayas',
  'Gelber Rock',
  'Jupe jaune',
  'Gonna gialla',
  'Gele rok',
  'Saia amarela',
  '黄色のスカート',
  'イエローのストライプスカート',
  '黄色条纹半身裙',
])('“%s” is an automatic name too', (name) => {
  const skirt = { category: 'bottom', kind: 'skirt', pattern: 'striped' } as const;
  expect(
    matched(
      [name],
      [
        { ...skirt, color: 'red' },
        { ...skirt, color: 'yellow' },
      ],
    ),
  ).toEqual([1]);
});

test('the row of an item that was deleted since its export goes to no other', () => {
  const gone = UUID.replace('0', 'f');
  const saved = [
    { id: UUID },
    'Tee',
    { category: 'bottom', kind: 'jeans', color: 'blue' } as const,
  ];
  expect(matched([{ sheetId: gone, name: 'Blue jeans' }], saved)).toEqual([-1]);
  expect(matched([{ sheetId: gone, name: 'Tee' }, { sheetId: UUID }], saved)).toEqual([-1, 0]);
  // The export of another wardrobe still finds a garment by its own name.
  expect(matched([{ sheetId: gone, name: 'Tee' }], saved)).toEqual([1]);
});

test('the likely garments have a close name, or no name and such looks', () => {
  const jeans = { category: 'bottom', kind: 'jeans' } as const;
  const likely = likelyFinder(['Linen shirt', 'Denim shirt', 'Rain coat', jeans].map(garment));
  const ids = (name: string) => likely(mention(name)).map(({ id }) => id);
  expect(ids('Linen shrit')).toEqual(['g0']);
  expect(ids('Shirt')).toEqual(['g0', 'g1']);
  expect(ids('Mom jeans')).toEqual(['g3']);
  expect(ids('Wool coat')).toEqual([]);
});
