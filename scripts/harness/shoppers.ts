import { addDays, startOfDay, weekdayOf, type Day } from '@/domain/day';
import { COLORS, type Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { dressinessOf, kindsOf, warmthOf } from '@/domain/item/kinds';
import type { Outfit } from '@/domain/outfit/outfit';

import { seededChance } from '../wardrobe/chance';
import { wear } from '../wardrobe/habits';
import { makePieces } from '../wardrobe/pieces';
import { anItem } from './items';

export const FIRST_DAY = '2022-01-01';
export const DAYS = 3 * 365;

/** Three years of buying, wearing and letting go. Outfits are oldest first. */
export interface Life {
  items: Item[];
  outfits: Outfit[];
}

/** None of these is known to the forecast. Spreads are standard deviations of a logarithm. */
interface Traits {
  /** Times 56 pieces. */
  closet: number;
  /** The spread of a piece's own appeal, such as its fit, which nothing on record tells. */
  luck: number;
  /** The spread of likings for kinds and colors. */
  taste: number;
  dressesForTheDay: boolean;
  /** How much more a piece appeals when it is new. Below 0, it is saved for best. */
  novelty: number;
  /** Each year brings other likings. */
  isFickle: boolean;
  loggedShare: number;
  /** The chance that a piece's kind, or its color, is on record wrongly or not at all. */
  sloppiness: number;
}

const CLOSET = { top: 24, bottom: 12, dress: 6, shoes: 8, outerwear: 6 };
const CATEGORIES_BY_SHARE = Object.entries(CLOSET).flatMap(([category, count]) =>
  Array<Category>(count).fill(category as Category),
);
const BEST_AT = { light: 1, medium: 0, warm: -1 };

const firstDayFor = (seed: number): Day => addDays(FIRST_DAY, (seed * 97) % 365);

/** Pieces compete for each day, so no wear count is drawn from a formula. */
function live(traits: Traits, seed: number): Life {
  const chance = seededChance(seed);
  const firstDay = firstDayFor(seed);
  const spread = (width: number): number =>
    Math.exp(width * 2 * (chance.fraction() + chance.fraction() + chance.fraction() - 1.5));
  const likings = new Map<string, number>();
  const liking = (name: string): number => {
    if (!likings.has(name)) likings.set(name, spread(traits.taste));
    return likings.get(name)!;
  };
  const recorded = <T>(truth: T, others: readonly T[]): T | null =>
    chance.happens(traits.sloppiness) ? chance.pick([null, chance.pick(others)]) : truth;

  const items: Item[] = [];
  const buy = (category: Category, day: number) => {
    const [kind, color] = [chance.pick(kindsOf(category)), chance.pick(COLORS)];
    const item = anItem({
      id: `piece-${items.length}`,
      category,
      kind: recorded(kind, kindsOf(category)),
      color: recorded(color, COLORS),
      createdAt: Date.parse(addDays(firstDay, Math.max(0, day))),
    });
    items.push(item);
    const fit = spread(traits.luck) * (chance.happens(0.12) ? 0.03 : 1);
    return { item, kind, color, warmth: null, dressiness: null, fit, bought: day, lastWorn: -99 };
  };
  const owned = Array.from({ length: CATEGORIES_BY_SHARE.length * traits.closet }, (_, at) =>
    buy(CATEGORIES_BY_SHARE[Math.floor(at / traits.closet)]!, -chance.between(1, 1200)),
  );

  const outfits: Outfit[] = [];
  for (let day = 0; day < DAYS; day++) {
    const date = addDays(firstDay, day);
    if (traits.isFickle && day % 365 === 0) likings.clear();
    if (chance.happens(0.05 * traits.closet))
      owned.push(buy(chance.pick(CATEGORIES_BY_SHARE), day));
    if (chance.happens(0.035 * traits.closet)) {
      const [one, other] = [chance.pick(owned), chance.pick(owned)];
      const gone = one.lastWorn < other.lastWorn ? one : other;
      owned.splice(owned.indexOf(gone), 1);
      Object.assign(gone.item, { status: 'archived', archivedOn: date });
    }

    const heat =
      -Math.cos(((Number(date.slice(5, 7)) - 1) / 6) * Math.PI) + chance.fraction() - 0.5;
    const isWorkday = weekdayOf(date) % 6 !== 0;
    const appeal = (piece: (typeof owned)[number]): number => {
      const forWeather = Math.exp(-((heat - BEST_AT[warmthOf(piece) ?? 'medium']) ** 2));
      const forOccasion = dressinessOf(piece) === (isWorkday ? 'sporty' : 'smart') ? 0.2 : 1;
      return (
        piece.fit *
        liking(piece.kind) *
        liking(piece.color) *
        (traits.dressesForTheDay ? forWeather * forOccasion : 1) *
        (1 + traits.novelty * Math.exp((piece.bought - day) / 120)) *
        (piece.item.category === 'top' && day - piece.lastWorn < 5 ? 0.1 : 1)
      );
    };
    const categories: Category[] = chance.happens(0.15) ? ['dress'] : ['top', 'bottom'];
    categories.push('shoes', ...(heat < 0 ? (['outerwear'] as const) : []));
    const itemIds = categories.flatMap((category) => {
      const rack = owned.filter(({ item }) => item.category === category);
      const appeals = rack.map(appeal);
      let left = chance.fraction() * appeals.reduce((sum, one) => sum + one, 0);
      const piece = rack.find((_, at) => (left -= appeals[at]!) <= 0);
      if (piece) piece.lastWorn = day;
      return piece?.item.id ?? [];
    });
    if (chance.happens(traits.loggedShare)) outfits.push({ date, note: '', itemIds });
  }
  return { items, outfits };
}

/** The wearer behind `npm run sample`, who was written with no forecast in mind. */
function generated(seed: number): Life {
  const chance = seededChance(seed);
  const end = addDays(firstDayFor(seed), DAYS);
  const pieces = makePieces(100, end, DAYS, chance);
  return {
    items: pieces.map(({ fields, addedOn, archived }, at) =>
      anItem({
        ...fields,
        id: `piece-${at}`,
        createdAt: startOfDay(addedOn, 'UTC'),
        ...(archived && { status: 'archived', archivedOn: archived.on }),
      }),
    ),
    outfits: wear(pieces, end, DAYS, chance).map(({ date, pieces: worn }) => ({
      date,
      note: '',
      itemIds: worn.map((piece) => `piece-${pieces.indexOf(piece)}`),
    })),
  };
}

const USUAL: Traits = {
  ...{ closet: 1, luck: 0.8, taste: 0.4, dressesForTheDay: true, novelty: 1 },
  ...{ isFickle: false, loggedShare: 0.9, sloppiness: 0.15 },
};
const shopper = (traits: Partial<Traits>) => (seed: number) => live({ ...USUAL, ...traits }, seed);

export const SHOPPERS: Readonly<Record<string, (seed: number) => Life>> = {
  'Steady taste': shopper({}),
  'Small closet': shopper({ closet: 0.5 }),
  'Loves what is new': shopper({ novelty: 5 }),
  'Saves new things for best': shopper({ novelty: -0.8 }),
  'New taste every year': shopper({ taste: 0.8, isFickle: true }),
  'Logs little, labels badly': shopper({ loggedShare: 0.35, sloppiness: 0.6 }),
  'Kind, color and age mean nothing': shopper({ taste: 0, dressesForTheDay: false, novelty: 0 }),
  'The generated wardrobe': generated,
};
