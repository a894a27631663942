import { baseName } from '@/domain/photo/match';
import { capitalize } from '@/domain/text';
import { standing, type WaitingItem } from '@/domain/waiting/entry';

export function entryName({ name, fileName }: Pick<WaitingItem, 'name' | 'fileName'>): string {
  return name || baseName(fileName) || 'Unnamed';
}

/** The category and color as they stand. */
export function entryLooks(entry: WaitingItem): string[] {
  const { category, color } = standing(entry);
  return [category, color].flatMap((value) => (value === null ? [] : capitalize(value)));
}
