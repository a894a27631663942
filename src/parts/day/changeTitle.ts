import { t } from '@lingui/core/macro';

/** What one of a day's several changes of clothes is called. The first has index 0. */
export function changeTitle(index: number): string {
  const number = index + 1;
  return t`Outfit ${number}`;
}
