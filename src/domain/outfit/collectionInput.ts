import { type } from 'arktype';

import { accepted, boundedText } from '../validate';
import { COLLECTION_NAME_LENGTH } from './collection';

export const collectionNameRule = boundedText(
  { code: 'name-too-long', limit: COLLECTION_NAME_LENGTH },
  { code: 'name-required' },
);
const collection = type({ name: collectionNameRule });

/** The trimmed name, or `InvalidInput`. */
export function checkCollectionName(name: string): string {
  return accepted(collection({ name })).name;
}
