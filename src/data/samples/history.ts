import { addDays, isWeekend, weekdayOf, type Day } from '@/domain/day';
import { seededRandom } from '@/domain/seededRandom';

import { SAMPLE_GARMENTS, type SampleKey } from './garments';

/** Enough for the whole of last year, all through January. */
export const HISTORY_DAYS = 400;

type Look = readonly SampleKey[];

export interface SampleOutfit {
  date: Day;
  note: string;
  keys: Look;
  /** A second change of clothes. */
  later?: Look;
}

/** Each list has the best loved look first. */
const ROTATIONS: Readonly<Record<'cool' | 'warm', Record<'work' | 'weekend', readonly Look[]>>> = {
  cool: {
    work: [
      ['turtleneck', 'trousers', 'blazer', 'boots'],
      ['cardigan', 'jeans', 'boots'],
      ['sweater', 'trousers', 'trench', 'boots', 'blackTote'],
      ['oxford', 'trousers', 'boots', 'tote'],
      ['turtleneck', 'skirt', 'trench', 'boots', 'scarf'],
      ['sweater', 'trousers', 'boots', 'crossbody'],
      ['blouse', 'skirt', 'boots', 'tote'],
      ['oxford', 'jeans', 'blazer', 'boots', 'tote'],
    ],
    weekend: [
      ['sweater', 'jeans', 'scarf', 'boots'],
      ['cardigan', 'jeans', 'sneakers', 'crossbody'],
      ['graySweater', 'jeans', 'trench', 'boots'],
      ['tee', 'jeans', 'denimJacket', 'sneakers'],
    ],
  },
  warm: {
    work: [
      ['blouse', 'skirt', 'sneakers', 'tote'],
      ['oxford', 'jeans', 'sneakers', 'tote'],
      ['tee', 'skirt', 'sneakers', 'crossbody'],
      ['oxford', 'trousers', 'boots', 'blackTote'],
      ['breton', 'skirt', 'denimJacket', 'sneakers'],
      ['tee', 'trousers', 'blazer', 'boots'],
    ],
    weekend: [
      ['tee', 'jeans', 'denimJacket', 'sneakers'],
      ['greenDress', 'sneakers', 'crossbody'],
      ['breton', 'skirt', 'boots', 'crossbody'],
    ],
  },
};

const FRIDAY = 5;
const FRIDAY_LOOK: Look = ['breton', 'jeans', 'trench', 'sneakers'];

/** By days ago. The oldest are the only wears of some pieces, which leaves those neglected. */
const OCCASIONS: Readonly<Record<number, Omit<SampleOutfit, 'date'>>> = {
  2: { note: /* i18n */ 'Lunch with Maya', keys: ['cardigan', 'skirt', 'boots', 'crossbody'] },
  9: { note: /* i18n */ 'Presentation day', keys: ['blouse', 'trousers', 'blazer', 'tote'] },
  17: {
    note: /* i18n */ 'Gallery opening',
    keys: ['oxford', 'trousers', 'boots', 'tote'],
    later: ['turtleneck', 'skirt', 'boots', 'crossbody'],
  },
  24: { note: /* i18n */ 'Walk along the river', keys: ['sweater', 'jeans', 'scarf', 'sneakers'] },
  104: { note: /* i18n */ 'Anna’s wedding', keys: ['slipDress', 'trench', 'crossbody'] },
  121: { note: /* i18n */ 'At the coast', keys: ['breton', 'shorts', 'sneakers'] },
  122: { note: /* i18n */ 'At the coast', keys: ['tee', 'shorts', 'sneakers'] },
};

export const SAMPLE_LOOKS: readonly { name: string; keys: Look }[] = [
  { name: /* i18n */ 'Monday meeting', keys: ['oxford', 'trousers', 'blazer', 'boots', 'tote'] },
  { name: /* i18n */ 'Dinner out', keys: ['wrapDress', 'denimJacket', 'pumps', 'crossbody'] },
  { name: /* i18n */ 'Saturday market', keys: ['breton', 'jeans', 'trench', 'sneakers'] },
];

function wasAtHand(key: SampleKey, daysAgo: number): boolean {
  const { addedDaysAgo = Infinity, gone, away } = SAMPLE_GARMENTS[key];
  return daysAgo <= addedDaysAgo && daysAgo > ((gone ?? away)?.daysAgo ?? 0);
}

function looksFor(date: Day): readonly Look[] {
  const month = Number(date.slice(5, 7));
  const { work, weekend } = ROTATIONS[month >= 5 && month <= 9 ? 'warm' : 'cool'];
  const weekday = weekdayOf(date);
  if (weekday === FRIDAY) return [FRIDAY_LOOK, ...work.slice(-1)];
  return isWeekend(weekday) ? weekend : work;
}

/** Up to yesterday, with the gaps that a real log has. */
export function sampleOutfits(today: Day): SampleOutfit[] {
  return Array.from({ length: HISTORY_DAYS }, (_, index) => index + 1).flatMap((daysAgo) => {
    const date = addDays(today, -daysAgo);
    const occasion = OCCASIONS[daysAgo];
    if (occasion) return [{ date, ...occasion }];
    const looks = looksFor(date).filter((look) => look.every((key) => wasAtHand(key, daysAgo)));
    const keys = looks[Math.floor(seededRandom(daysAgo)() ** 1.4 * looks.length)];
    const forgotten = daysAgo % 13 === 0 || daysAgo % 19 === 0;
    return keys && !forgotten ? [{ date, note: '', keys }] : [];
  });
}

/** Today and tomorrow are left for the user to try. */
export function samplePlans(today: Day): SampleOutfit[] {
  return [
    {
      date: addDays(today, 2),
      note: /* i18n */ 'Dinner out',
      keys: ['wrapDress', 'denimJacket', 'pumps'],
    },
    { date: addDays(today, 4), note: '', keys: ['oxford', 'jeans', 'blazer', 'boots'] },
  ];
}
