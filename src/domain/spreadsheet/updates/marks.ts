import type { SheetRow } from '../reading';
import { VALUE_NAMES, type ImportMarks, type ValueName } from './known';

/** Two 32-bit hashes. */
function hashes(text: string): [string, string] {
  let [first, second] = [0x811c9dc5, 0x9e3779b9];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ code, 0x85ebca6b);
  }
  return [(first >>> 0).toString(36), (second >>> 0).toString(36)];
}

/** Stands for a row's text. Cells that were not imported are not kept. */
export function importKey(cells: readonly string[]): string {
  return hashes(cells.join('\0').toLowerCase()).join('-');
}

/** These can follow from other cells, such as the name. */
const IMPLIED: readonly ValueName[] = ['category', 'kind', 'color', 'archiveReason'];

/** The values that a row states or implies. Its wear count goes to the tally instead. */
export function givenNames({ item, stated }: SheetRow): ValueName[] {
  return VALUE_NAMES.filter((name) =>
    stated[name] === undefined
      ? item[name] !== null && IMPLIED.includes(name)
      : name !== 'earlierWears',
  );
}

/** With the Id, what an export says is never taken for what the user's own sheet said before. */
export function markOf({ id, item, stated }: SheetRow, name: ValueName): string {
  const value = stated[name];
  return hashes(`${id} ${value === undefined ? `~${String(item[name])}` : String(value)}`)[0];
}

export function marksOf(row: SheetRow): ImportMarks {
  const marks: ImportMarks = {};
  for (const name of givenNames(row)) marks[name] = markOf(row, name);
  return marks;
}
