import { addDays, weekdayOf, type Day } from '@/domain/day';
import { COLORS, type Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { seededRandom } from '@/domain/seededRandom';

import { anItem } from './items';

/** A simulated person. None of these traits is known to the code under test. */
export interface Wearer {
  name: string;
  /** The chance of reaching for a piece's one or two fixed partners. */
  loyalty: number;
  /** How steeply a few pieces are liked above the rest. 0 likes all alike. */
  favoritism: number;
  keepsWorkClothes: boolean;
  followsSeasons: boolean;
  /** The chance of wearing yesterday's bottom, shoes or coat again. */
  repeating: number;
}

const PLAIN = { favoritism: 0.6, keepsWorkClothes: false, followsSeasons: false, repeating: 0 };

export const WEARERS: readonly Wearer[] = [
  { ...PLAIN, name: 'Fixed outfits', loyalty: 0.85 },
  { ...PLAIN, name: 'Office and weekend', loyalty: 0.4, keepsWorkClothes: true },
  { ...PLAIN, name: 'Four seasons', loyalty: 0.4, followsSeasons: true },
  { ...PLAIN, name: 'Same jeans all week', loyalty: 0.2, favoritism: 1.2, repeating: 0.7 },
  { ...PLAIN, name: 'Mixes everything', loyalty: 0, favoritism: 0.3 },
];

const CLOSET = { top: 30, bottom: 14, dress: 6, shoes: 10, outerwear: 6 } as const;

/** A wardrobe with random colors, and an outfit for nine days in ten, oldest first. */
export function simulate(
  wearer: Wearer,
  seed: number,
  firstDay: Day,
  dayCount: number,
): { items: Item[]; outfits: Outfit[] } {
  const random = seededRandom(seed);
  const oneOf = <T>(values: readonly T[]): T => values[Math.floor(random() * values.length)] as T;
  const pieces = Object.entries(CLOSET).flatMap(([category, count]) =>
    Array.from({ length: count }, (_, rank) => ({
      item: anItem({
        id: `${category}-${rank}`,
        category: category as Category,
        color: oneOf(COLORS),
      }),
      liking: 1 / (rank + 1) ** wearer.favoritism,
      forWork: random() < 0.6,
      forCold: random() < 0.5,
      lastWorn: -Infinity,
    })),
  );
  type Piece = (typeof pieces)[number];
  const ofCategory = (category: Category) =>
    pieces.filter(({ item }) => item.category === category);
  const partners = new Map<string, Piece[]>();

  const outfits: Outfit[] = [];
  for (let index = 0; index < dayCount; index++) {
    const date = addDays(firstDay, index);
    const isCold = !['05', '06', '07', '08', '09'].includes(date.slice(5, 7));
    const isWorkday = weekdayOf(date) % 6 !== 0;
    const appeal = (piece: Piece): number =>
      piece.liking *
      (wearer.keepsWorkClothes && piece.forWork !== isWorkday ? 0.05 : 1) *
      (wearer.followsSeasons && piece.forCold !== isCold ? 0.05 : 1) *
      (index - piece.lastWorn < 4 ? 0.2 : 1);
    const draw = (from: readonly Piece[]): Piece => {
      let left = random() * from.reduce((sum, piece) => sum + appeal(piece), 0);
      return from.find((piece) => (left -= appeal(piece)) <= 0) ?? oneOf(from);
    };

    const lead = draw([...ofCategory('top'), ...ofCategory('dress')]);
    const goWith = (category: Category): Piece => {
      const all = ofCategory(category);
      const yesterdays = all.find((piece) => piece.lastWorn === index - 1);
      if (yesterdays && random() < wearer.repeating) return yesterdays;
      const key = `${lead.item.id} ${category}`;
      const fixed = partners.get(key) ?? [draw(all), draw(all)];
      partners.set(key, fixed);
      return random() < wearer.loyalty ? oneOf(fixed) : draw(all);
    };
    const chosen = [
      lead,
      ...(lead.item.category === 'top' ? [goWith('bottom')] : []),
      goWith('shoes'),
      ...(isCold && wearer.followsSeasons ? [goWith('outerwear')] : []),
    ];
    for (const piece of chosen) piece.lastWorn = index;
    if (random() < 0.9)
      outfits.push({ date, note: '', itemIds: chosen.map(({ item }) => item.id) });
  }
  return { items: pieces.map(({ item }) => item), outfits };
}
