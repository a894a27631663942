import { type } from 'arktype';

import { InvalidInput } from '../errors';
import { accepted, boundedText } from '../validate';
import { COLLECTION_NAME_LENGTH, type CollectionKind } from './collection';

export const collectionNameRule = boundedText({
  code: 'name-too-long',
  limit: COLLECTION_NAME_LENGTH,
});
const collection = type({ name: collectionNameRule });

/** The trimmed name, or `InvalidInput`. A look needs none. */
export function checkCollectionName(typed: string, kind: CollectionKind): string {
  const { name } = accepted(collection({ name: typed }));
  if (name === '' && kind !== 'look') throw new InvalidInput({ name: { code: 'name-required' } });
  return name;
}
