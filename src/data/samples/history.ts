import { addDays, weekdayOf, type Day } from '@/domain/day';

import type { SampleKey } from './garments';

export const HISTORY_DAYS = 150;

type Look = readonly SampleKey[];

export interface SampleOutfit {
  date: Day;
  note: string;
  keys: Look;
}

// The lists' lengths share no factor with a week, so no weekday keeps getting the same look.
const WORK_LOOKS: readonly Look[] = [
  ['oxford', 'trousers', 'boots', 'tote'],
  ['breton', 'jeans', 'trench', 'sneakers'],
  ['blouse', 'skirt', 'boots', 'tote'],
  ['turtleneck', 'trousers', 'blazer', 'boots'],
  ['cardigan', 'jeans', 'boots'],
  ['sweater', 'trousers', 'boots', 'crossbody'],
  ['oxford', 'jeans', 'blazer', 'tote'],
  ['blouse', 'trousers', 'trench', 'tote'],
  ['breton', 'jeans', 'sneakers', 'tote'],
  ['turtleneck', 'skirt', 'trench', 'scarf'],
  ['sweater', 'jeans', 'boots'],
];

const WEEKEND_LOOKS: readonly Look[] = [
  ['tee', 'jeans', 'denimJacket', 'sneakers'],
  ['cardigan', 'jeans', 'sneakers', 'crossbody'],
  ['breton', 'skirt', 'denimJacket', 'sneakers'],
  ['sweater', 'jeans', 'scarf', 'boots'],
  ['tee', 'skirt', 'sneakers', 'crossbody'],
];

/** By days ago. The oldest are the only wears of some pieces, which leaves those neglected. */
const OCCASIONS: Readonly<Record<number, Omit<SampleOutfit, 'date'>>> = {
  2: { note: 'Lunch with Maya', keys: ['cardigan', 'skirt', 'boots', 'crossbody'] },
  9: { note: 'Presentation day', keys: ['blouse', 'trousers', 'blazer', 'tote'] },
  17: { note: 'Gallery opening', keys: ['turtleneck', 'skirt', 'boots', 'crossbody'] },
  24: { note: 'Walk along the river', keys: ['sweater', 'jeans', 'scarf', 'sneakers'] },
  104: { note: 'Anna’s wedding', keys: ['slipDress', 'trench', 'crossbody'] },
  121: { note: 'At the coast', keys: ['breton', 'shorts', 'sneakers'] },
  122: { note: 'At the coast', keys: ['tee', 'shorts', 'sneakers'] },
};

export const SAMPLE_LOOKS: readonly { name: string; keys: Look }[] = [
  { name: 'Monday meeting', keys: ['oxford', 'trousers', 'blazer', 'boots', 'tote'] },
  { name: 'Dinner out', keys: ['wrapDress', 'denimJacket', 'pumps', 'crossbody'] },
  { name: 'Saturday market', keys: ['breton', 'jeans', 'trench', 'sneakers'] },
];

/** Up to yesterday, with the gaps that a real log has. */
export function sampleOutfits(today: Day): SampleOutfit[] {
  return Array.from({ length: HISTORY_DAYS }, (_, index) => index + 1).flatMap((daysAgo) => {
    const date = addDays(today, -daysAgo);
    const occasion = OCCASIONS[daysAgo];
    if (occasion) return [{ date, ...occasion }];
    const looks = weekdayOf(date) % 6 === 0 ? WEEKEND_LOOKS : WORK_LOOKS;
    const keys = looks[daysAgo % looks.length];
    const forgotten = daysAgo % 13 === 0 || daysAgo % 19 === 0;
    return keys && !forgotten ? [{ date, note: '', keys }] : [];
  });
}
