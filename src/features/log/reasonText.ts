import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import type { Format } from '@/domain/format';
import type { Color } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import type { Neglect, PlainReason, Reason } from '@/domain/suggestions/reasons';
import { categoryLabel, colorLabel } from '@/text/fields';
import { itemName } from '@/text/itemName';
import { kindLabel } from '@/text/kinds';
import { label } from '@/text/label';

const PLAIN: Readonly<Record<PlainReason, MessageDescriptor>> = {
  'usual-pair': msg`You often wear these together`,
  'usual-piece': msg`You often wear this`,
  'this-season': msg`Worn at this time of year`,
  'worn-before': msg`You have worn this before`,
  favorite: msg`With one of your favorites`,
  'new-pair': msg`A new combination`,
  'one-piece': msg`One piece and done`,
  locked: msg`Around what you locked`,
  cold: msg`For a cold day`,
  mild: msg`For a mild day`,
  hot: msg`For a hot day`,
};

const COLORS_IN_SENTENCE: Readonly<Record<Color, MessageDescriptor>> = {
  black: msg({ message: 'black', context: 'color as a noun, inside a sentence' }),
  white: msg({ message: 'white', context: 'color as a noun, inside a sentence' }),
  gray: msg({ message: 'gray', context: 'color as a noun, inside a sentence' }),
  beige: msg({ message: 'beige', context: 'color as a noun, inside a sentence' }),
  brown: msg({ message: 'brown', context: 'color as a noun, inside a sentence' }),
  red: msg({ message: 'red', context: 'color as a noun, inside a sentence' }),
  orange: msg({ message: 'orange', context: 'color as a noun, inside a sentence' }),
  yellow: msg({ message: 'yellow', context: 'color as a noun, inside a sentence' }),
  green: msg({ message: 'green', context: 'color as a noun, inside a sentence' }),
  blue: msg({ message: 'blue', context: 'color as a noun, inside a sentence' }),
  purple: msg({ message: 'purple', context: 'color as a noun, inside a sentence' }),
  pink: msg({ message: 'pink', context: 'color as a noun, inside a sentence' }),
};

function colorsText(first: Color, second: Color): string {
  const [lead, color] = [colorLabel(first), label(COLORS_IN_SENTENCE[second])];
  return first === second ? t`All in ${color}` : t`${lead} goes with ${color}`;
}

function accentText(accent: Color): string {
  const color = label(COLORS_IN_SENTENCE[accent]);
  return t`Neutrals with ${color}`;
}

const ROOM_FOR_A_NAME = 10;

/** A caption has two short lines, and the kind is enough to point out a piece in the picture. */
function shortName(item: Item): string {
  const name = itemName(item);
  if (name.length <= ROOM_FOR_A_NAME) return name;
  const kind = item.kind && kindLabel(item.kind);
  return kind && kind.length <= ROOM_FOR_A_NAME ? kind : categoryLabel(item.category);
}

function neglectText(reason: Neglect, format: Format): string {
  const name = shortName(reason.item);
  switch (reason.code) {
    case 'not-worn':
      return t`Not worn yet: ${name}`;
    case 'not-logged':
      return t`Not logged yet: ${name}`;
    case 'idle-days': {
      const { days } = reason;
      return t`Not worn in ${plural(days, { one: '# day', other: '# days' })}: ${name}`;
    }
    case 'idle-since': {
      const month = format.month(reason.month, reason.needsYear ? 'full' : 'name');
      return t`Not worn since ${month}: ${name}`;
    }
  }
}

/** A few words on why an outfit is suggested. */
export function reasonText(reason: Reason | undefined, format: Format): string {
  if (reason === undefined) return '';
  if ('item' in reason) return neglectText(reason, format);
  if (reason.code === 'colors') return colorsText(reason.first, reason.second);
  if (reason.code === 'accent') return accentText(reason.color);
  if (reason.code !== 'weekday') return label(PLAIN[reason.code]);
  const weekday = format.weekday(reason.weekday);
  return t`A usual ${weekday} outfit`;
}
