import { itemCount } from '@/text/counts';
import { andList, quotedNames, sentences } from '@/text/lists';

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('joins %j', (names, text) => {
  expect(andList(names)).toBe(text);
});

test('quotes three names and counts the rest', () => {
  expect(quotedNames(['A'])).toBe('“A”');
  expect(quotedNames(['A', 'B', 'C'])).toBe('“A”, “B” and “C”');
  expect(quotedNames(['A', 'B', 'C', 'D', 'E'])).toBe('“A”, “B”, “C” and 2 more');
});

test('a name that looks like a message stays as it was typed', () => {
  const names = ['{more}', '#1 fan', "it's", 'D'];
  expect(quotedNames(names)).toBe("“{more}”, “#1 fan”, “it's” and 1 more");
});

test('leaves out the sentences that do not apply', () => {
  expect(sentences('One.', false, null, '', 'Two.')).toBe('One. Two.');
  expect(sentences(undefined)).toBe('');
});

test('counts in the singular and the plural', () => {
  expect([0, 1, 1200].map(itemCount)).toEqual(['0 items', '1 item', '1,200 items']);
});
