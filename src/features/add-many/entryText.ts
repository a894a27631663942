import { plural, t } from '@lingui/core/macro';

import { baseName } from '@/domain/photo/match';
import { standing, type WaitingItem } from '@/domain/waiting/entry';
import { categoryLabel, colorLabel } from '@/text/fields';
import { kindLabel } from '@/text/kinds';
import { commaList } from '@/text/lists';

export function entryName({ name, fileName }: Pick<WaitingItem, 'name' | 'fileName'>): string {
  return name || baseName(fileName) || t`Unnamed`;
}

/** The category, kind and color as they stand. */
export function entryLooks(entry: WaitingItem): string[] {
  const { category, kind, color } = { ...entry, ...standing(entry) };
  return [
    category && categoryLabel(category),
    kind && kindLabel(kind),
    color && colorLabel(color),
  ].filter((look) => look !== null);
}

/** A, B, C and 2 more */
export function listWithOthers(named: readonly string[], more: number): string {
  const names = commaList(named);
  if (more === 0) return names;
  return plural(more, { one: `${names} and # more`, other: `${names} and # more` });
}
