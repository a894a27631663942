import { SAMPLE_GARMENTS, SAMPLE_TAGS, sampleFields } from '@/data/samples/garments';
import { addDays, type Day } from '@/domain/day';
import { ARCHIVE_REASONS, type ArchiveReason, type Color } from '@/domain/item/choices';
import { blankFields } from '@/domain/item/fields';
import type { ItemFields } from '@/domain/item/item';
import { capitalize } from '@/domain/text';

import { seededChance, type Chance } from './chance';
import { DESIGNS, type Design } from './designs';

/** Five, so that a generated wardrobe of 30 items is within the free plan. */
export const TAGS = [...SAMPLE_TAGS, 'summer', 'winter'] as const;

/** A generated garment, with what decides when it gets worn. */
export interface Piece {
  design: Design;
  color: Color;
  fields: Omit<ItemFields, 'tagIds'>;
  tags: readonly (typeof TAGS)[number][];
  addedOn: Day;
  archived: { on: Day; reason: ArchiveReason } | null;
  /** How likely its owner is to put it on when it comes to hand. 0 is never. */
  appeal: number;
}

const DESIGNS_BY_SHARE = DESIGNS.flatMap((design) => Array<Design>(design.share).fill(design));
const STYLES = 'Classic Everyday Vintage Relaxed Weekend Soft Italian Favorite Café Smart'.split(
  ' ',
);
const BRANDS = [
  ...new Set(Object.values(SAMPLE_GARMENTS).map(({ brand }) => brand)),
  ...['Écru Atelier', 'Nordvik', 'Juniper & Co', 'Common Thread', 'O’Dell’s', 'Kōbō', '', ''],
];
const PLACES = ['Bedroom closet', 'Dresser', 'Hall closet', 'Under the bed'];
const SOURCES_BY_SHARE = ['new', 'new', 'new', 'second-hand', 'second-hand', 'gift'] as const;
const NOTES = ['Runs small.', 'Bought in Lisbon.', 'Mended once.\nThe receipt is in the drawer.'];
const SHORTEST_HISTORY_DAYS = 120;
/** The share of a wardrobe that is cataloged on the first day. */
const FIRST_BATCH = 0.3;

function sizeOf({ key }: Design, chance: Chance): string {
  const { category, size } = SAMPLE_GARMENTS[key];
  if (size === '') return '';
  return chance.pick(category === 'shoes' ? ['7.5', '8', '8', '8.5'] : ['S', 'M', 'M', 'M', 'L']);
}

/** The looks are those of the drawing. Few people fill in the rest for every garment. */
function detailsOf({ key }: Design, chance: Chance): Partial<Piece['fields']> {
  const { kind, pattern, moreColors, warmth, dressiness } = sampleFields(
    SAMPLE_GARMENTS[key],
    'USD',
  );
  return {
    ...{ kind, pattern, moreColors, warmth, dressiness },
    place: chance.happens(0.3) ? chance.pick(PLACES) : '',
    source: chance.happens(0.4) ? chance.pick(SOURCES_BY_SHARE) : null,
    notes: chance.happens(0.1) ? chance.pick(NOTES) : '',
  };
}

function makePiece(today: Day, daysAgo: number, isFirstBatch: boolean, chance: Chance): Piece {
  const design = chance.pick(DESIGNS_BY_SHARE);
  const { category, price, tags } = SAMPLE_GARMENTS[design.key];
  const color = chance.pick(design.colors);
  const appeal = chance.happens(0.1) ? 0 : 0.05 + 0.95 * chance.fraction() ** 2;
  const addedOn = addDays(today, -daysAgo);
  const style = chance.happens(0.7) ? `${chance.pick(STYLES)} ` : '';
  const paid = Math.ceil(price * (0.3 + chance.fraction())) * 100 - chance.pick([0, 0, 5, 50]);
  const daysOwnedBefore = isFirstBatch ? chance.between(10, 1500) : chance.between(0, 6);
  const isArchived = daysAgo > 60 && chance.happens(0.08);
  return {
    design,
    color,
    appeal,
    addedOn,
    tags: [...tags, ...(design.season ? [design.season] : [])].filter(() => chance.happens(0.7)),
    archived: isArchived
      ? { on: addDays(addedOn, chance.between(30, daysAgo)), reason: chance.pick(ARCHIVE_REASONS) }
      : null,
    fields: {
      ...blankFields('USD'),
      category,
      color,
      name: chance.happens(0.06) ? '' : capitalize(`${style}${color} ${design.noun}`),
      brand: chance.pick(BRANDS),
      size: sizeOf(design, chance),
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
  // With chances of their own, more details change no name, price or outfit.
  const detailChance = seededChance(count);
  return Array.from({ length: count }, (_, index) => {
    const progress = Math.max(0, (index / count - FIRST_BATCH) / (1 - FIRST_BATCH));
    const piece = makePiece(today, Math.ceil(span * (1 - progress)), progress === 0, chance);
    return { ...piece, fields: { ...piece.fields, ...detailsOf(piece.design, detailChance) } };
  });
}
