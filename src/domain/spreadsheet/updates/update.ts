import type { Day } from '../../day';
import { isBlank } from '../../item/fields';
import { kindWithin } from '../../item/kinds';
import { distinctTags, type Arrival } from '../../waiting/entry';
import { withTotal } from '../../wear-log/tally';
import type { SheetRow } from '../reading';
import { GUESS_MARK, isLonePhoto, VALUE_NAMES, type KnownGarment, type ValueName } from './known';
import { givenNames, importKey, markOf } from './marks';
import { settleStanding } from '../standing';

export interface Update {
  row: SheetRow;
  garment: KnownGarment;
  /** The garment as the row leaves it. */
  next: KnownGarment;
  changed: ValueName[];
  /** The row also says something that the user has set otherwise in the app. */
  hasConflict: boolean;
}

export interface UpdateContext {
  /** Whose value stands in a conflict. */
  winner: 'app' | 'sheet';
  today: Day;
  /** Those of an item's tags that the plan has room for. */
  fitTags(names: string[]): string[];
}

function isSame(name: ValueName, first: Arrival, second: Partial<Arrival>): boolean {
  if (first[name] === second[name]) return true;
  if (name === 'moreColors') return String(first[name]) === String(second[name]);
  if (name !== 'tagNames') return false;
  const others = second.tagNames ?? [];
  return first.tagNames.length === others.length && !distinctTags(first.tagNames, others)[0];
}

/** Whether the user, or a sheet, has said anything about it. */
function isSet(garment: KnownGarment, name: ValueName): boolean {
  if (garment.marks[name] === `${GUESS_MARK}${String(garment[name])}`) return false;
  if (name === 'currency') return garment.priceCents !== null;
  if (name === 'category' && garment.categoryFromName) return false;
  if (name === 'color') return garment.colorChosen && !garment.colorFromName;
  if ((name === 'kind' || name === 'pattern') && garment[`${name}Chosen`]) return true;
  // Tags add up, so those that are there never stand in the way.
  if (name === 'tagNames') return false;
  const value = garment[name];
  return !isBlank(value) && value !== false && value !== 'at-hand';
}

/** Whether the user said it of a photo before the photo's row came. */
function cameFirst(garment: KnownGarment, row: SheetRow, name: ValueName): boolean {
  if (!isSet(garment, name)) return false;
  const isItsPhoto = row.item.fileName !== '' && row.id !== garment.id;
  return isLonePhoto(garment) || (isItsPhoto && garment.marks[name]?.[0] === GUESS_MARK);
}

/** Keeps the fields that depend on each other in agreement. */
function settle(next: KnownGarment, garment: KnownGarment, row: SheetRow, today: Day): void {
  if (next.priceCents !== garment.priceCents) {
    const pricedIn = garment.priceCents === null ? row.item.currency : garment.currency;
    next.currency = row.stated.currency ?? pricedIn;
  }
  const oldKind = next.category === garment.category ? garment.kind : null;
  if (next.category !== (row.item.category ?? next.category)) next.kind = oldKind;
  else if (next.category !== garment.category) next.kind = row.item.kind;
  if (next.kind !== null && next.kind !== garment.kind) {
    next.kind = kindWithin(next.category, next.kind) ?? oldKind;
  }
  next.moreColors = next.moreColors.filter((color) => color !== next.color);

  settleStanding(next);
  if (next.archiveReason !== null && !next.isWaiting) next.archivedOn ??= today;
}

/** An export's count that was not edited says nothing, though more has been worn since. */
function isCountAsExported({ id, stated, lastWorn }: SheetRow, garment: KnownGarment): boolean {
  if (lastWorn === undefined || id !== garment.id) return false;
  const { earlierWears, days } = garment.tally;
  return (
    stated.earlierWears === earlierWears + days.filter((day) => day <= (lastWorn ?? '')).length
  );
}

/**
 * What a row does to its garment. A blank cell erases nothing, and what follows from a name only
 * fills gaps. A cell that is as it was at the last import yields to what the user has done in the
 * app, and so does any cell on a photo that they described.
 */
export function updateOf(row: SheetRow, garment: KnownGarment, context: UpdateContext): Update {
  // Format 1 kept no marks, so its rows can only be compared whole.
  if (Object.keys(garment.marks).length === 0 && garment.importKey !== null) {
    const isUnchanged = garment.importKey === importKey(row.cells);
    if (isUnchanged) return { row, garment, next: garment, changed: [], hasConflict: false };
  }
  const { item, stated } = row;
  const given = { ...item, ...stated };
  // Only the app's export lists all of a garment's tags, so only it can take one away.
  if (stated.tagNames && row.id !== garment.id) {
    given.tagNames = distinctTags([...garment.tagNames, ...stated.tagNames]);
  }
  const next = { ...garment };
  let hasConflict = false;
  const yields = (isConflict: boolean): boolean => {
    hasConflict ||= isConflict;
    return isConflict && context.winner === 'app';
  };

  for (const name of givenNames(row)) {
    const isImplied = stated[name] === undefined;
    if (isImplied && isSet(garment, name)) continue;
    if (!isSame(name, garment, given)) {
      const isStale = garment.marks[name] === markOf(row, name);
      const isUsers = isStale || cameFirst(garment, row, name);
      const isSilent = isImplied || garment.importKey === importKey(row.cells);
      if (isSilent ? isStale : yields(isUsers)) continue;
      Object.assign(next, { [name]: given[name] });
    }
    if (!garment.isWaiting) continue;
    if (name === 'category') next.categoryFromName = isImplied;
    if (name === 'color') Object.assign(next, { colorChosen: true, colorFromName: isImplied });
  }
  if (next.tagNames !== garment.tagNames && !garment.isWaiting) {
    next.tagNames = context.fitTags(next.tagNames);
  }
  settle(next, garment, row, context.today);

  if (stated.earlierWears !== undefined && !isCountAsExported(row, garment)) {
    const tally = withTotal(garment.tally, stated.earlierWears, context.today);
    const isTyped =
      isLonePhoto(garment) && garment.earlierWears > 0 && !Object.keys(garment.tally.stated)[0];
    if (!yields(isTyped && tally.earlierWears !== garment.earlierWears)) {
      Object.assign(next, { tally, earlierWears: tally.earlierWears });
    }
  }
  const changed = VALUE_NAMES.filter((name) => !isSame(name, garment, next));
  return { row, garment, next, changed, hasConflict };
}
