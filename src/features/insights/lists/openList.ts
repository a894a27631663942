import { router } from 'expo-router';

import { periodBetween, type DayRange } from '@/domain/insights/period';

import type { ListName } from './definitions';

export function openList(list: ListName, of?: string | number, range?: DayRange | null): void {
  router.navigate({
    pathname: '/insights/[list]',
    params: {
      list,
      ...(of !== undefined && { of }),
      ...(range && { period: periodBetween(range.from, range.to) }),
    },
  });
}
