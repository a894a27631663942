import { keepItem, undoKeep } from '@/data/declutter/commands';
import { readKeptDays } from '@/data/declutter/reads';
import { LimitError } from '@/domain/billing/limits';
import { addDays, type Day } from '@/domain/day';
import { planDeclutter, wornInstead, type KeptDays } from '@/domain/declutter/candidates';
import { AVAILABILITIES } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';

import { anItem } from '../../scripts/harness/items';
import { addItem, testStore, TODAY } from '../support/testStore';
import { outfit, wardrobeOf, wornEvery } from './wardrobes';

const on = (day: Day) => ({ day, timeZone: 'UTC' });
const added = (day: Day) => ({ createdAt: Date.parse(day) });
const ids = (items: Item[]) => items.map((item) => item.id);
const jeans = anItem({ id: 'jeans', category: 'bottom' });
const coat = anItem({ id: 'coat', category: 'outerwear' });

/** The plan on a day, for someone who has logged jeans daily up to `loggedUntil`. */
function planOn(
  day: Day,
  items: Item[],
  log: ReturnType<typeof outfit>[],
  { kept = {}, loggedUntil = day }: { kept?: KeptDays; loggedUntil?: Day } = {},
) {
  const daily = wornEvery(1, '2025-01-01', loggedUntil, 'jeans');
  const { catalog, outfits } = wardrobeOf([...items, jeans], log, daily);
  const plan = planDeclutter(catalog, outfits, kept, on(day));
  return { offered: ids(plan.candidates), held: ids(plan.outOfSeason) };
}

describe('seasons', () => {
  const winter = wornEvery(3, '2025-11-01', '2026-03-15', 'coat');

  test.each([
    ['in July', '2026-07-15', false],
    ['as the next winter starts', '2026-12-05', false],
    ['once it has sat out two months of that winter', '2027-01-05', true],
    ['the summer after it sat out a whole winter', '2027-07-15', true],
  ])('a coat worn all winter, %s', (_, day, isOffered) => {
    expect(planOn(day, [coat], winter)).toEqual(
      isOffered ? { offered: ['coat'], held: [] } : { offered: [], held: ['coat'] },
    );
  });

  test('a southern winter is a season too', () => {
    const log = wornEvery(3, '2025-05-15', '2025-09-10', 'coat');
    expect(planOn('2026-01-15', [coat], log).held).toEqual(['coat']);
  });

  test('a stray spring wear in an earlier year does not stretch the season', () => {
    const strays = [
      outfit('2025-05-03', 'coat'),
      outfit('2025-06-01', 'coat'),
      outfit('2025-07-02', 'coat'),
    ];
    expect(planOn('2026-07-15', [coat], [...winter, ...strays]).held).toEqual(['coat']);
  });

  const tee = anItem({ id: 'tee' });
  const allYear = wornEvery(1, '2025-01-01', '2026-03-31', 'tee');

  test('a piece worn all year is offered after 90 days, and not a day sooner', () => {
    expect(planOn(addDays('2026-03-31', 89), [tee], allYear).offered).toEqual([]);
    expect(planOn(addDays('2026-03-31', 90), [tee], allYear).offered).toEqual(['tee']);
  });

  test('a break from logging is not held against the clothes', () => {
    expect(planOn('2026-09-01', [tee], allYear, { loggedUntil: '2026-03-31' }).offered).toEqual([]);
  });

  describe('beside pieces like it', () => {
    const NOW = '2026-12-15';
    const inTurn = (first: Day, last: Day, ...turns: string[]) =>
      turns.flatMap((id, turn) => wornEvery(turns.length, addDays(first, turn), last, id));
    const tops = (kind: Item['kind'], ...names: string[]) =>
      names.map((id) => anItem({ id, kind }));

    test.each(['t-shirt', null] as const)(
      'a tee dropped seven months ago is offered, of kind %s',
      (kind) => {
        const log = [
          ...inTurn('2026-01-01', '2026-05-15', 'old', 'white', 'gray'),
          ...inTurn('2026-05-16', NOW, 'white', 'gray'),
        ];
        expect(planOn(NOW, tops(kind, 'old', 'white', 'gray'), log)).toEqual({
          offered: ['old'],
          held: [],
        });
      },
    );

    test('so is one that new tees have replaced', () => {
      const log = [
        ...inTurn('2026-01-01', '2026-05-15', 'old'),
        ...inTurn('2026-05-16', NOW, 'new'),
      ];
      expect(planOn(NOW, tops('t-shirt', 'old', 'new'), log).offered).toEqual(['old']);
    });

    test.each([
      ['tank-top', 'sweater'],
      [null, null],
    ] as const)(
      'summer tops wait while winter ones are worn, of kinds %s and %s',
      (summer, winter) => {
        const items = [...tops(summer, 'red', 'blue'), ...tops(winter, 'wool')];
        const log = [
          ...inTurn('2026-05-01', '2026-08-31', 'red', 'blue'),
          ...inTurn('2026-09-01', NOW, 'wool'),
        ];
        expect(planOn(NOW, items, log)).toEqual({ offered: [], held: ['blue', 'red'] });
      },
    );

    test('without kinds, a month that held both does not make them alike', () => {
      const log = [
        ...inTurn('2026-05-01', '2026-09-05', 'tank'),
        ...inTurn('2026-09-06', NOW, 'wool'),
      ];
      expect(planOn(NOW, tops(null, 'tank', 'wool'), log).held).toEqual(['tank']);
    });

    test('a coat is not offered in the first weeks that another is worn', () => {
      const coats = ['long', 'short'].map((id) =>
        anItem({ id, category: 'outerwear', kind: 'coat' }),
      );
      const log = [
        ...inTurn('2025-12-01', '2026-03-15', 'long', 'short'),
        ...inTurn('2026-11-20', NOW, 'short'),
      ];
      expect(planOn(NOW, coats, log).held).toEqual(['long']);
    });
  });

  test('a piece with too few wears follows the season of its category or tag', () => {
    const items = [
      { ...coat, tagIds: ['wool'] },
      anItem({ id: 'parka', category: 'outerwear', ...added('2026-03-01') }),
      anItem({ id: 'sweater', tagIds: ['wool'], ...added('2026-03-01') }),
      anItem({ id: 'shirt', ...added('2026-03-01') }),
    ];
    const plan = planOn('2026-07-15', items, winter);
    expect(plan.offered).toEqual(['shirt']);
    expect(plan.held.sort()).toEqual(['coat', 'parka', 'sweater']);
  });
});

test('the longest unworn come first and favorites last; new and archived items never', () => {
  const items = [
    anItem({ id: 'new', ...added(addDays(TODAY, -14)) }),
    anItem({ id: 'never worn', ...added(addDays(TODAY, -15)) }),
    anItem({ id: 'favorite', favorite: true }),
    anItem({ id: 'worn once' }),
    anItem({ id: 'archived', status: 'archived' }),
  ];
  expect(planOn(TODAY, items, [outfit('2026-01-05', 'worn once')]).offered).toEqual([
    'worn once',
    'never worn',
    'favorite',
  ]);
});

test('what is stored away or on a pile is not reviewed', () => {
  const items = AVAILABILITIES.map((availability) => anItem({ id: availability, availability }));
  expect(planOn(TODAY, items, [])).toEqual({
    offered: ['at-hand', 'wash', 'lent', 'repair'],
    held: [],
  });
});

test('Keep silences an item for 90 days', () => {
  const kept = { coat: TODAY };
  expect(planOn(addDays(TODAY, 89), [coat], [], { kept })).toEqual({ offered: [], held: [] });
  expect(planOn(addDays(TODAY, 90), [coat], [], { kept }).offered).toEqual(['coat']);
});

test('Keep is stored with its day, can be undone, and is premium', async () => {
  const { store, world } = await testStore();
  const id = await addItem(store);
  await keepItem(store, id);
  expect(await store.read(readKeptDays)).toEqual({ [id]: TODAY });
  await undoKeep(store, [id]);
  expect(await store.read(readKeptDays)).toEqual({});
  world.isPremium = false;
  await expect(keepItem(store, id)).rejects.toThrow(LimitError);
});

test('worn instead: the same category since the last wear, the same color first', () => {
  const { catalog, outfits } = wardrobeOf(
    [
      anItem({ id: 'idle', color: 'blue' }),
      anItem({ id: 'red', color: 'red' }),
      anItem({ id: 'blue', color: 'blue' }),
      anItem({ id: 'gone', color: 'blue', status: 'archived' }),
      jeans,
    ],
    wornEvery(1, '2026-01-01', '2026-01-05', 'idle', 'blue'),
    wornEvery(1, '2026-02-01', '2026-02-09', 'red', 'jeans', 'gone'),
    wornEvery(1, '2026-03-01', '2026-03-02', 'blue'),
  );
  const instead = wornInstead(catalog[0]!, catalog, outfits, on(TODAY));
  expect(instead.map(({ item, count }) => [item.id, count])).toEqual([
    ['blue', 2],
    ['red', 9],
  ]);
});
