import { plural, t } from '@lingui/core/macro';

import { isActive, type Item } from '@/domain/item/item';
import { mainPieces } from '@/domain/outfit/collage';

import { itemName } from './itemName';
import { quotedNames } from './lists';

/** Its own name. A look without one goes by its two main pieces. */
export function collectionName({ name, items }: { name: string; items: readonly Item[] }): string {
  if (name !== '') return name;
  const shown = items.some(isActive) ? items.filter(isActive) : items;
  const [first, second] = mainPieces(shown, 2).map(itemName);
  if (first === undefined) return t({ message: 'Look', context: 'a saved outfit' });
  if (second === undefined) return first;
  return t({ message: `${first} + ${second}`, context: 'a look named by two of its pieces' });
}

/** For a sentence. Looks without a name are counted. */
export function quotedCollections(names: readonly string[]): string {
  const named = names.filter((name) => name !== '');
  const unnamed = names.length - named.length;
  if (named.length > 0) return quotedNames(named, unnamed);
  return plural(unnamed, { one: '# unnamed look', other: '# unnamed looks' });
}
