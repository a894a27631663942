import { readCatalog } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { todayOn } from '@/data/ports/clock';
import { basicInsights, premiumInsights } from '@/domain/insights/overview';
import { weekdayHabits } from '@/domain/insights/weekdays';

import { addItem, testStore, TODAY } from '../support/testStore';
import { outfit } from './wardrobes';

test('archived in totals: with both of two items worn and one archived, all is worn', async () => {
  const { store } = await testStore();
  const [kept, gone] = [await addItem(store), await addItem(store, { category: 'shoes' })];
  await logOutfit(store, outfit(TODAY, kept, gone), 'ask');
  await archiveItems(store, [gone], 'donated');

  const today = todayOn(store.clock);
  const { active, categories } = basicInsights(await store.read(readCatalog), today);
  expect(premiumInsights(active, today).recentShare).toBe(1);
  expect(categories).toEqual([{ key: 'top', items: 1, wears: 1, itemShare: 1, wearShare: 1 }]);
});

test.each([
  ['Sunday', 0, [1, 0, 0, 0, 0, 0, 0]],
  ['Monday', 1, [0, 0, 0, 0, 0, 0, 1]],
])('week start: a Sunday outfit is on Sunday in a week from %s', async (_, firstWeekday, days) => {
  const { store } = await testStore({ timeZone: 'America/Los_Angeles' });
  await logOutfit(store, outfit('2026-06-14', await addItem(store)), 'ask');
  const habits = weekdayHabits([], await store.read(readOutfits), firstWeekday);
  expect(habits.map((habit) => habit.days)).toEqual(days);
  expect(habits.find((habit) => habit.days === 1)?.weekday).toBe(0);
});
