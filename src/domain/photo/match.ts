import { bucketsOf } from '../lists';
import { foldCase } from '../text';

interface Named {
  fileName: string;
}

export function baseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

const EXTENSION = /\.[a-z]{3,4}$/i;
// Galleries convert as they hand over, so IMG_1.HEIC can arrive as IMG_1.jpg.
const NAME_FORMS = [
  (path: string) => foldCase(baseName(path)),
  (path: string) => foldCase(baseName(path)).replace(EXTENSION, ''),
];

/**
 * Gives a function from a picked file's name to the rows that name it. A name that rows give in
 * two folders matches none of them, since a picked file does not tell its folder.
 */
export function photoMatcher<Row extends Named>(rows: readonly Row[]): (fileName: string) => Row[] {
  const named = rows.filter((row) => row.fileName !== '');
  const indexes = NAME_FORMS.map((form) => {
    const index = bucketsOf(named, (row) => form(row.fileName));
    return (fileName: string) => index.get(form(fileName));
  });
  return (fileName) => {
    // A name without an extension, such as "Photo 2", was made up for a photo that had none.
    if (!EXTENSION.test(fileName)) return [];
    const matches = indexes.map((find) => find(fileName)).find((found) => found) ?? [];
    return matches.every((row) => row.fileName === matches[0]?.fileName) ? matches : [];
  };
}
