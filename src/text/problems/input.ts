import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import type { InputProblem } from '@/domain/problems/input';

import { fieldLabel } from '../fields';
import { itemName } from '../itemName';
import type { Texts } from './texts';

export const INPUT_TEXTS: Texts<InputProblem> = {
  'invalid-value': () => t`That is not a value that this field takes.`,
  'field-too-long': ({ field, limit }) => {
    const label = fieldLabel(field);
    return plural(limit, {
      one: `“${label}” can have at most # character.`,
      other: `“${label}” can have at most # characters.`,
    });
  },
  'count-out-of-range': ({ field, most }) => {
    const label = fieldLabel(field);
    const highest = i18n.number(most);
    return t`${label} must be a whole number from 0 to ${highest}.`;
  },
  'too-many-choices': ({ field, most }) => {
    const label = fieldLabel(field);
    return plural(most, {
      one: `“${label}” can have at most # choice.`,
      other: `“${label}” can have at most # choices.`,
    });
  },
  'kind-too-long': ({ limit }) =>
    plural(limit, {
      one: 'A kind can have at most # character.',
      other: 'A kind can have at most # characters.',
    }),
  'price-out-of-range': ({ mostCents }) => {
    const highest = i18n.number(mostCents / 100);
    return t`A price must be between 0 and ${highest}.`;
  },
  'not-a-currency': () => t`A currency is a three-letter code.`,
  'not-a-day': () => t`That is not a date on the calendar.`,
  'purchase-in-future': () => t`A purchase date cannot be in the future.`,
  'category-required': () => t`Choose a category.`,
  'photo-required': () => t`Add a photo of the item.`,
  'tag-name-required': () => t`Type a name for the tag.`,
  'tag-too-long': ({ limit }) =>
    plural(limit, {
      one: 'A tag can have at most # character.',
      other: 'A tag can have at most # characters.',
    }),
  'tag-taken': ({ name }) => t`You already have a tag called “${name}”.`,
  'name-required': () => t`Type a name.`,
  'name-too-long': ({ limit }) =>
    plural(limit, {
      one: 'A name can have at most # character.',
      other: 'A name can have at most # characters.',
    }),
  'note-too-long': ({ limit }) =>
    plural(limit, {
      one: 'A note can have at most # character.',
      other: 'A note can have at most # characters.',
    }),
  'joined-notes-too-long': ({ limit }) =>
    plural(limit, {
      one: 'Together the two notes are over # character. Shorten one first.',
      other: 'Together the two notes are over # characters. Shorten one first.',
    }),
  'outfit-in-future': () => t`An outfit cannot be logged for a future day.`,
  'plan-in-past': () => t`That day is over, so it cannot be planned.`,
  'items-required': () => t`Pick at least one item.`,
  'active-items-required': () => t`Pick at least one item that is in your wardrobe.`,
  'item-archived': ({ item }) => {
    const name = itemName(item);
    return t`${name} is no longer in your wardrobe.`;
  },
};
