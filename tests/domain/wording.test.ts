import { InvalidInput, UserError } from '@/domain/errors';
import { createFormat } from '@/domain/format';
import { UNNAMED_FILE } from '@/domain/standInName';
import { describeFailure, describeProblem } from '@/text/failures';
import { shownFileName } from '@/text/fileName';
import { withWords } from '@/text/format';
import '@/text/literalValues';

test('an error’s message gives logs its code and values', () => {
  expect(new UserError({ code: 'not-a-photo', name: 'a.txt' }).message).toBe(
    '{"code":"not-a-photo","name":"a.txt"}',
  );
});

test('a failure of unknown cause is quoted', () => {
  expect(describeFailure(new TypeError('x is null'))).toBe('Something went wrong: x is null');
});

test('the user’s own text is never read as a placeholder', () => {
  const name = "{name} # '{0}' \\u0041";
  expect(describeFailure(new InvalidInput({ name: { code: 'tag-taken', name } }))).toContain(name);
  expect(describeProblem({ code: 'photo-too-many-pixels', name, megapixels: 200 })).toContain(name);
});

test.each(['Photo', 'Photo 1200', 'File 3', 'Photo 007', 'Photo 2.jpg'])(
  'the file name “%s” reads the same in English',
  (name) => expect(shownFileName(name)).toBe(name),
);

test('a file without a name is called by a stand-in', () => {
  expect(shownFileName(UNNAMED_FILE)).toBe('The file');
});

test('the days around today have names', () => {
  const format = withWords(createFormat('en-US'));
  const days = ['2027-01-07', '2027-01-06', '2027-01-05', '2027-01-04'];
  expect(days.map((day) => format.recentDay(day, '2027-01-06'))).toEqual([
    'Tomorrow',
    'Today',
    'Yesterday',
    'Jan 4, 2027',
  ]);
});
