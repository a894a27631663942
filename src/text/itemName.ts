import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { ItemFields } from '@/domain/item/item';
import { isBuiltInKind } from '@/domain/item/kinds';
import { capitalize } from '@/domain/text';

import { categoryLabel } from './fields';
import { kindLabel } from './kinds';

type Looks = Readonly<Pick<ItemFields, 'color' | 'pattern' | 'kind' | 'category'>>;

const FORM = msg({
  context: 'automatic name',
  comment:
    'Not shown. Sorts the nouns by gender and number, which gives the rest of this context its {form}.',
  message: '{noun, select, other {any}}',
});
const COLOR = msg({
  context: 'automatic name',
  comment: 'Agrees with {form}.',
  message:
    '{color, select, black {black} white {white} gray {gray} beige {beige} brown {brown} red {red} orange {orange} yellow {yellow} green {green} blue {blue} purple {purple} other {pink}}',
});
const PATTERN = msg({
  context: 'automatic name',
  comment: 'Agrees with {form}.',
  message:
    '{pattern, select, striped {striped} checked {checked} dotted {dotted} floral {floral} other {print}}',
});
const WITH_COLOR = msg({
  context: 'automatic name',
  comment: 'Write {label} in place of {kind} to keep its capital.',
  message: '{color} {kind}',
});
const WITH_PATTERN = msg({ context: 'automatic name', message: '{pattern} {kind}' });
const WITH_BOTH = msg({ context: 'automatic name', message: '{color} {pattern} {kind}' });

function say(message: MessageDescriptor, values: Record<string, unknown>): string {
  // The extractor fails on a spread inside the call.
  const filled = { ...message, values };
  return i18n._(filled);
}

/** "Jeans" loses its capital inside a name, and "T-shirt" or "UGG boots" does not. */
function inSentence(label: string): string {
  return /^.[^A-Z-]/.test(label) ? label.charAt(0).toLowerCase() + label.slice(1) : label;
}

function labelOf({ kind, category }: Looks): string {
  if (kind !== null) return kindLabel(kind);
  return category === 'other' ? t`Item` : categoryLabel(category);
}

/** As a key of `select`, which allows no hyphen and keeps "other" for itself. */
function nounOf({ kind, category }: Looks): string {
  if (kind === null) return category === 'other' ? 'item' : category;
  return isBuiltInKind(kind) ? kind.replaceAll('-', '_') : 'own';
}

function compose(looks: Looks): string {
  const form = say(FORM, { noun: nounOf(looks) });
  const color = looks.color && say(COLOR, { color: looks.color, form });
  const hasPattern = looks.pattern !== null && looks.pattern !== 'plain';
  const pattern = hasPattern && say(PATTERN, { pattern: looks.pattern, form });
  const label = labelOf(looks);
  if (!color && !pattern) return label;
  const order = color && pattern ? WITH_BOTH : color ? WITH_COLOR : WITH_PATTERN;
  return say(order, { color, pattern, form, label, kind: inSentence(label) });
}

/** Making up a name takes several messages, and a sort or a search asks for every item's. */
const madeUp = new Map<string, string>();

/** "Blue striped shirt" or "Falda amarilla". */
export function nameFromLooks(looks: Looks): string {
  const key = `${i18n.locale}/${looks.color}/${looks.pattern}/${looks.kind ?? looks.category}`;
  let name = madeUp.get(key);
  if (name === undefined) madeUp.set(key, (name = capitalize(compose(looks))));
  return name;
}

export function itemName(item: Looks & Pick<ItemFields, 'name'>): string {
  return item.name === '' ? nameFromLooks(item) : item.name;
}
