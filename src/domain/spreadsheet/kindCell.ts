import type { Category } from '../item/choices';
import { ownKind, type Kind } from '../item/kinds';
import { isCategoryName, kindIn } from './nouns';
import { isTerm, saysNothing } from './terms';

const QUOTED = /^[“"](\S.*)[”"]$/;

/** Makes a cell the user's own kind, though the app knows its words: “Jumper”. */
export function asTyped(name: string): string {
  return `“${name}”`;
}

/** What a Kind cell says of a garment in a category. Undefined if it leaves the kind open. */
export function kindOfCell(cell: string, category: Category | null): Kind | null | undefined {
  const [, quoted] = QUOTED.exec(cell) ?? [];
  if (quoted !== undefined) return ownKind(quoted);
  if (isTerm('noKind', cell)) return null;
  if (saysNothing(cell) || isCategoryName(cell)) return undefined;
  return kindIn(cell, category) ?? ownKind(cell.replace(/\s+/g, ' '));
}
