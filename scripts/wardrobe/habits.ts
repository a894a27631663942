import { addDays, weekdayOf, type Day } from '@/domain/day';
import type { Category } from '@/domain/item/choices';

import type { Chance } from './chance';
import type { Season } from './designs';
import type { Piece } from './pieces';

interface WornOutfit {
  date: Day;
  note: string;
  pieces: Piece[];
}

const NOTES = ['Dinner out', 'Rained all day', 'Too warm for this', 'Felt great', 'Travel day'];
const TRIES_PER_CHOICE = 40;

/** In the northern hemisphere. Spring and fall suit anything. */
function seasonOf(day: Day): Season | null {
  const month = Number(day.slice(5, 7));
  if (month >= 6 && month <= 9) return 'summer';
  return month >= 11 || month <= 3 ? 'winter' : null;
}

function suitability(piece: Piece, day: Day): number {
  if (piece.archived && piece.archived.on <= day) return 0;
  const season = seasonOf(day);
  const isOutOfSeason = season !== null && (piece.design.season ?? season) !== season;
  const occasion = weekdayOf(day) % 6 === 0 ? 'weekend' : 'work';
  return piece.appeal * (isOutOfSeason ? 0.02 : 1) * (piece.tags.includes(occasion) ? 1 : 0.4);
}

/** Reaches for the newest pieces first, as people do. The rack is oldest first. */
function choose(rack: readonly Piece[], day: Day, chance: Chance): Piece[] {
  for (let tries = 0; tries < TRIES_PER_CHOICE; tries += 1) {
    const piece = rack[rack.length - 1 - Math.floor(rack.length * chance.fraction() ** 2)];
    if (piece && chance.happens(suitability(piece, day))) return [piece];
  }
  return [];
}

function categoriesFor(day: Day, chance: Chance): Category[] {
  const season = seasonOf(day);
  const odds: [Category, number][] = [
    ['shoes', 0.95],
    ['outerwear', season === 'winter' ? 0.9 : season === 'summer' ? 0.1 : 0.5],
    ['bag', 0.45],
    ['accessory', 0.2],
  ];
  const wearsDress = chance.happens(season === 'summer' ? 0.3 : 0.1);
  return [
    ...(wearsDress ? (['dress'] as const) : (['top', 'bottom'] as const)),
    ...odds.filter(([, probability]) => chance.happens(probability)).map(([category]) => category),
  ];
}

/** An outfit on most of the last `days` days, up to yesterday. `pieces` is oldest first. */
export function wear(pieces: Piece[], today: Day, days: number, chance: Chance): WornOutfit[] {
  const racks: Partial<Record<Category, Piece[]>> = {};
  const toBuy = [...pieces].reverse();
  const outfits: WornOutfit[] = [];
  for (let daysAgo = days; daysAgo > 0; daysAgo -= 1) {
    const date = addDays(today, -daysAgo);
    for (let next = toBuy.at(-1); next && next.addedOn <= date; next = toBuy.at(-1)) {
      (racks[next.fields.category] ??= []).push(next);
      toBuy.pop();
    }
    if (daysAgo > 1 && chance.happens(0.06)) continue;
    const worn = categoriesFor(date, chance).flatMap((category) =>
      choose(racks[category] ?? [], date, chance),
    );
    const note = chance.happens(0.08) ? chance.pick(NOTES) : '';
    if (worn.length > 0) outfits.push({ date, note, pieces: worn });
  }
  return outfits;
}
