import { router } from 'expo-router';

import { createListeners } from '@/data/listeners';
import { monthOf, type Day } from '@/domain/day';

import { useMonthAhead } from './days';
import { todayNow } from './today';

const returns = createListeners<Day>();

/** Tells an open Calendar to go back to today. One that is not open yet starts there. */
export const onReturnToToday = returns.add;

/** Gives a function that opens a day in the Calendar with its month read, so that it draws once. */
export function useShowInCalendar(): (day: Day) => Promise<void> {
  const readMonth = useMonthAhead();
  return async (day) => {
    await readMonth(monthOf(day));
    if (day !== todayNow().day)
      return router.navigate({ pathname: '/calendar', params: { date: day } });
    // A parameter has to be taken off the route again, which is a second navigation.
    returns.emit(day);
    router.navigate('/calendar');
  };
}
