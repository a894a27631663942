import { type } from 'arktype';

import { accepted, boundedText } from '../validate';
import { TAG_NAME_LENGTH } from './tag';

export const tagNameRule = boundedText(
  { code: 'tag-too-long', limit: TAG_NAME_LENGTH },
  { code: 'tag-name-required' },
);
const tag = type({ name: tagNameRule });

/** The trimmed name, or `InvalidInput`. */
export function checkTagName(name: string): string {
  return accepted(tag({ name })).name;
}
