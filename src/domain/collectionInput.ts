import { type } from 'arktype';

import { COLLECTION_NAME_LENGTH } from './collection';
import { accepted, boundedText } from './validate';

export const collectionNameRule = boundedText('A name', COLLECTION_NAME_LENGTH, 'Type a name.');
const collection = type({ name: collectionNameRule });

/** The trimmed name, or `InvalidInput`. */
export function checkCollectionName(name: string): string {
  return accepted(collection({ name })).name;
}
