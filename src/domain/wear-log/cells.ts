import { plainDigits } from '../money/digits';
import { remembered } from '../remembered';
import { anyContext, readCell } from '../spreadsheet/cells';
import { categoryIn } from '../spreadsheet/nouns';
import { colorsIn } from '../spreadsheet/optionWords';
import { isTerm, phrasesOf, saysNothing } from '../spreadsheet/terms';
import { wordsOf } from '../spreadsheet/words';

/** Counts and ticks are read the same anywhere. */
const ANYWHERE = anyContext();

export function countIn(cell: string): number | undefined {
  return readCell('earlierWears', cell, ANYWHERE).values?.earlierWears;
}

/** Whether a cell of a grid says worn. Undefined if it says something else. */
export function tickIn(cell: string): boolean | undefined {
  if (saysNothing(cell)) return false;
  if (/^(?:x+|[×✗✘☑●•*])\ufe0f?$/i.test(cell)) return true;
  if (/^\d\d?(?:[.,]0+)?$/.test(plainDigits(cell))) return countIn(cell) !== 0;
  return readCell('favorite', cell, ANYWHERE).values?.favorite;
}

/** A separator inside brackets belongs to the name. */
const LISTED = /(?:\([^()]*\)|[^,;|\n、，；])+/g;
const JOINED = new RegExp(`\\s*[+/&]\\s*|\\s(?:${[...phrasesOf('and')].join('|')})\\s`, 'i');
const BULLET = /^(?:[-•*]|and)\s+/;
/** How many pieces between commas a known name can span. */
const MOST_PIECES = 3;

/** Gives the garments that a cell lists. `isKnown` keeps a name with a comma in it whole. */
export function namesIn(isKnown: (name: string) => boolean): (cell: string) => string[] {
  const isColor = remembered(
    (text: string) =>
      colorsIn(text).length > 0 &&
      wordsOf(text).every((word) => colorsIn(word)[0]) &&
      !isKnown(text),
  );
  // "Shirt and jeans" are two, and a "Black and white shirt" is one.
  const unjoined = remembered((name: string): string[] => {
    if (isKnown(name)) return [name];
    if (saysNothing(name) || isTerm('no', name)) return [];
    const parts = name.split(JOINED);
    return parts.every((one) => isKnown(one) || categoryIn(one)) ? parts : [name];
  });
  return remembered((cell: string) => {
    const pieces = (cell.match(LISTED) ?? [])
      .map((piece) => piece.trim().replace(BULLET, ''))
      .filter(Boolean);
    const names: string[] = [];
    for (let at = 0; at < pieces.length;) {
      let end = Math.min(pieces.length, at + MOST_PIECES);
      while (end > at + 1 && !isKnown(pieces.slice(at, end).join(', '))) end--;
      // "Tank - Black, Red" is one garment.
      while (isColor(pieces[end] ?? '')) end++;
      names.push(...unjoined(pieces.slice(at, end).join(', ')));
      at = end;
    }
    return names;
  });
}
