import { t } from '@lingui/core/macro';

import { baseName } from '@/domain/photo/match';
import { standing, type WaitingItem } from '@/domain/waiting/entry';
import { categoryLabel, colorLabel, optionLabel } from '@/text/fields';
import { itemName } from '@/text/itemName';
import { kindLabel } from '@/text/kinds';
import { commaList } from '@/text/lists';

export function entryName({ name, fileName }: Pick<WaitingItem, 'name' | 'fileName'>): string {
  return name || baseName(fileName) || t`Unnamed`;
}

/** What it will be called once saved. Without a category, that is not known yet. */
export function entryTitle(entry: WaitingItem): string {
  const { category, ...looks } = standing(entry);
  return category ? itemName({ ...entry, ...looks, category }) : entryName(entry);
}

/** Two lines, as the fields stand: the category and kind, then the color and any pattern. */
export function entryLooks(entry: WaitingItem): [what: string, look: string] {
  const { category, kind, color, pattern } = standing(entry);
  const line = (...labels: (string | null)[]): string =>
    commaList(labels.filter((one) => one !== null));
  return [
    line(category && categoryLabel(category), kind && kindLabel(kind)),
    line(
      color && colorLabel(color),
      pattern === 'plain' ? null : pattern && optionLabel('pattern', pattern),
    ),
  ];
}
