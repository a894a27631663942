import { type } from 'arktype';

import { accepted, boundedText } from '../validate';
import { TAG_NAME_LENGTH } from './tag';

export const tagNameRule = boundedText('A tag', TAG_NAME_LENGTH, 'Type a name for the tag.');
const tag = type({ name: tagNameRule });

/** The trimmed name, or `InvalidInput`. */
export function checkTagName(name: string): string {
  return accepted(tag({ name })).name;
}
