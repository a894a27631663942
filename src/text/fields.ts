import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { ArchiveReason, Category, Color } from '@/domain/item/choices';
import type { ChoiceField, FieldName, FIELDS } from '@/domain/item/fields';

import { label } from './label';

const FIELD_LABELS: Readonly<Record<FieldName, MessageDescriptor>> = {
  category: msg`Category`,
  kind: msg`Kind`,
  color: msg`Color`,
  name: msg`Name`,
  priceCents: msg`Price`,
  currency: msg`Currency`,
  brand: msg`Brand`,
  size: msg`Size`,
  purchaseDate: msg`Purchase date`,
  earlierWears: msg`Earlier wears`,
  favorite: msg`Favorite`,
  moreColors: msg`More colors`,
  pattern: msg`Pattern`,
  material: msg`Material`,
  warmth: msg`Warmth`,
  dressiness: msg`Dressiness`,
  place: msg`Kept in`,
  source: msg`Source`,
  notes: msg`Notes`,
};

/** How Item detail offers a field that is not filled in. */
const FIELD_OFFERS: Readonly<Partial<Record<FieldName, MessageDescriptor>>> = {
  kind: msg`Add kind`,
  color: msg`Add color`,
  name: msg`Add name`,
  priceCents: msg`Add price`,
  brand: msg`Add brand`,
  size: msg`Add size`,
  purchaseDate: msg`Add purchase date`,
  material: msg`Add material`,
  notes: msg`Add notes`,
};

export type OptionOf<Name extends ChoiceField> = (typeof FIELDS)[Name]['options'][number];

const COLOR_LABELS = {
  black: msg`Black`,
  white: msg`White`,
  gray: msg`Gray`,
  beige: msg`Beige`,
  brown: msg`Brown`,
  red: msg`Red`,
  orange: msg`Orange`,
  yellow: msg`Yellow`,
  green: msg`Green`,
  blue: msg`Blue`,
  purple: msg`Purple`,
  pink: msg`Pink`,
};

const OPTION_LABELS: { [Name in ChoiceField]: Record<OptionOf<Name>, MessageDescriptor> } = {
  category: {
    top: msg`Top`,
    bottom: msg`Bottom`,
    dress: msg`Dress`,
    outerwear: msg`Outerwear`,
    shoes: msg`Shoes`,
    bag: msg`Bag`,
    accessory: msg`Accessory`,
    other: msg`Other`,
  },
  color: COLOR_LABELS,
  moreColors: COLOR_LABELS,
  pattern: {
    plain: msg`Plain`,
    striped: msg`Striped`,
    checked: msg({ message: 'Checked', context: 'pattern' }),
    dotted: msg`Dotted`,
    floral: msg`Floral`,
    print: msg({ message: 'Print', context: 'pattern' }),
  },
  warmth: {
    light: msg({ message: 'Light', context: 'warmth' }),
    medium: msg({ message: 'Medium', context: 'warmth' }),
    warm: msg({ message: 'Warm', context: 'warmth' }),
  },
  dressiness: { sporty: msg`Sporty`, casual: msg`Casual`, smart: msg`Smart` },
  source: {
    new: msg`Bought new`,
    'second-hand': msg`Second-hand`,
    gift: msg`Gift`,
    handmade: msg`Handmade`,
  },
};

const CATEGORY_GROUPS: Readonly<Record<Category, MessageDescriptor>> = {
  top: msg`Tops`,
  bottom: msg`Bottoms`,
  dress: msg`Dresses`,
  outerwear: msg`Outerwear`,
  shoes: msg`Shoes`,
  bag: msg`Bags`,
  accessory: msg`Accessories`,
  other: msg`Other items`,
};

const ARCHIVE_LABELS: Readonly<Record<ArchiveReason, MessageDescriptor>> = {
  donated: msg`Donated`,
  sold: msg`Sold`,
  discarded: msg`Discarded`,
};

export function fieldLabel(name: FieldName): string {
  return label(FIELD_LABELS[name]);
}

/** "Add price". A rarer field goes by its label, beside a plus sign. */
export function fieldOffer(name: FieldName): string {
  return label(FIELD_OFFERS[name] ?? FIELD_LABELS[name]);
}

export function optionLabel<Name extends ChoiceField>(name: Name, option: OptionOf<Name>): string {
  return label(OPTION_LABELS[name][option]);
}

export function categoryLabel(category: Category): string {
  return optionLabel('category', category);
}

/** "Tops", as a heading over several. */
export function categoryGroupLabel(category: Category): string {
  return label(CATEGORY_GROUPS[category]);
}

export function colorLabel(color: Color): string {
  return optionLabel('color', color);
}

export function archiveLabel(reason: ArchiveReason): string {
  return label(ARCHIVE_LABELS[reason]);
}
