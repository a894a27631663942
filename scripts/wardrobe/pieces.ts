import { SAMPLE_GARMENTS, SAMPLE_TAGS } from '@/data/samples/garments';
import { addDays, type Day } from '@/domain/day';
import { ARCHIVE_REASONS, type ArchiveReason, type Color } from '@/domain/item/choices';
import { blankFields } from '@/domain/item/fields';
import type { ItemFields } from '@/domain/item/item';
import { capitalize } from '@/domain/text';

import type { Chance } from './chance';
import { KINDS, type Kind } from './kinds';

/** Five, so that a generated wardrobe of 30 items is within the free plan. */
export const TAGS = [...SAMPLE_TAGS, 'summer', 'winter'] as const;

/** A generated garment, with what decides when it gets worn. */
export interface Piece {
  kind: Kind;
  color: Color;
  fields: Omit<ItemFields, 'tagIds'>;
  tags: readonly (typeof TAGS)[number][];
  addedOn: Day;
  archived: { on: Day; reason: ArchiveReason } | null;
  /** How likely its owner is to put it on when it comes to hand. 0 is never. */
  appeal: number;
}

const KINDS_BY_SHARE = KINDS.flatMap((kind) => Array<Kind>(kind.share).fill(kind));
const STYLES = 'Classic Everyday Vintage Relaxed Weekend Soft Italian Favorite Café Smart'.split(
  ' ',
);
const BRANDS = [
  ...new Set(Object.values(SAMPLE_GARMENTS).map(({ brand }) => brand)),
  ...['Écru Atelier', 'Nordvik', 'Juniper & Co', 'Common Thread', 'O’Dell’s', 'Kōbō', '', ''],
];
const SHORTEST_HISTORY_DAYS = 120;
/** The share of a wardrobe that is cataloged on the first day. */
const FIRST_BATCH = 0.3;

function sizeOf({ key }: Kind, chance: Chance): string {
  const { category, size } = SAMPLE_GARMENTS[key];
  if (size === '') return '';
  return chance.pick(category === 'shoes' ? ['7.5', '8', '8', '8.5'] : ['S', 'M', 'M', 'M', 'L']);
}

function makePiece(today: Day, daysAgo: number, isFirstBatch: boolean, chance: Chance): Piece {
  const kind = chance.pick(KINDS_BY_SHARE);
  const { category, price, tags } = SAMPLE_GARMENTS[kind.key];
  const color = chance.pick(kind.colors);
  const appeal = chance.happens(0.1) ? 0 : 0.05 + 0.95 * chance.fraction() ** 2;
  const addedOn = addDays(today, -daysAgo);
  const style = chance.happens(0.7) ? `${chance.pick(STYLES)} ` : '';
  const paid = Math.ceil(price * (0.3 + chance.fraction())) * 100 - chance.pick([0, 0, 5, 50]);
  const daysOwnedBefore = isFirstBatch ? chance.between(10, 1500) : chance.between(0, 6);
  const isArchived = daysAgo > 60 && chance.happens(0.08);
  return {
    kind,
    color,
    appeal,
    addedOn,
    tags: [...tags, ...(kind.season ? [kind.season] : [])].filter(() => chance.happens(0.7)),
    archived: isArchived
      ? { on: addDays(addedOn, chance.between(30, daysAgo)), reason: chance.pick(ARCHIVE_REASONS) }
      : null,
    fields: {
      ...blankFields('USD'),
      category,
      color,
      name: chance.happens(0.06) ? '' : capitalize(`${style}${color} ${kind.noun}`),
      brand: chance.pick(BRANDS),
      size: sizeOf(kind, chance),
      priceCents: chance.happens(0.85) ? paid : null,
      purchaseDate: chance.happens(0.7) ? addDays(addedOn, -daysOwnedBefore) : null,
      earlierWears: isFirstBatch && chance.happens(0.3) ? Math.round(appeal * 60) : 0,
      favorite: appeal > 0.8,
    },
  };
}

/** Oldest first: one batch before the history begins, then a steady trickle. */
export function makePieces(count: number, today: Day, days: number, chance: Chance): Piece[] {
  const span = Math.max(days, SHORTEST_HISTORY_DAYS);
  return Array.from({ length: count }, (_, index) => {
    const progress = Math.max(0, (index / count - FIRST_BATCH) / (1 - FIRST_BATCH));
    return makePiece(today, Math.ceil(span * (1 - progress)), progress === 0, chance);
  });
}
