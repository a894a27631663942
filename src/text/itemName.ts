import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import type { ItemFields } from '@/domain/item/item';
import { capitalize } from '@/domain/text';

import { categoryLabel, colorLabel, optionLabel } from './fields';
import { kindLabel } from './kinds';

type Named = Pick<ItemFields, 'name' | 'color' | 'pattern' | 'kind' | 'category'>;

/** "Jeans" loses its capital inside a name, and "T-shirt" or "UGG boots" does not. */
function inSentence(label: string): string {
  return /^.[^A-Z-]/.test(label) ? label.charAt(0).toLowerCase() + label.slice(1) : label;
}

function nounOf({ kind, category }: Named): string {
  if (kind !== null) return kindLabel(kind);
  return category === 'other' ? t`Item` : categoryLabel(category);
}

function nameFromLooks(item: Named): string {
  const kind = inSentence(nounOf(item));
  const color = item.color && inSentence(colorLabel(item.color));
  const pattern =
    item.pattern === 'plain'
      ? null
      : item.pattern && inSentence(optionLabel('pattern', item.pattern));
  if (color && pattern) return t`${color} ${pattern} ${kind}`;
  if (pattern) return t`${pattern} ${kind}`;
  return color ? t`${color} ${kind}` : kind;
}

/** Making up a name takes several messages, and a sort asks for every item's. */
const madeUp = new WeakMap<Readonly<Named>, { locale: string; name: string }>();

/** Its own name, or else one such as "Blue striped shirt". */
export function itemName(item: Readonly<Named>): string {
  if (item.name !== '') return item.name;
  const known = madeUp.get(item);
  if (known?.locale === i18n.locale) return known.name;
  const name = capitalize(nameFromLooks(item));
  madeUp.set(item, { locale: i18n.locale, name });
  return name;
}
