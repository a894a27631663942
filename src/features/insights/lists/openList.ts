import { router } from 'expo-router';

import type { ListName } from './definitions';

export function openList(list: ListName, of?: string | number): void {
  router.navigate(`/insights/${list}${of === undefined ? '' : `?of=${of}`}`);
}
