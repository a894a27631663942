import { plural, t } from '@lingui/core/macro';

import type { RowKind } from '@/domain/problems/backup';

interface RowPhrases {
  /** `number` is the count as it is to be shown. */
  counted: (count: number, number: string) => string;
  uncounted: () => string;
  /** The subject of a sentence about a backup. */
  oneOf: () => string;
  /** The same, for rows that have a name. */
  named?: (name: string) => string;
}

/** What a person calls the rows of each table. */
export const ROW_PHRASES: Readonly<Record<RowKind, RowPhrases>> = {
  items: {
    counted: (count, number) => plural(count, { one: `${number} item`, other: `${number} items` }),
    uncounted: () => t`an unknown number of items`,
    oneOf: () => t`one of its items`,
    named: (name) => t`the item “${name}”`,
  },
  more_photos: {
    counted: (count, number) =>
      plural(count, { one: `${number} further photo`, other: `${number} further photos` }),
    uncounted: () => t`an unknown number of further photos`,
    oneOf: () => t`one of its further photos`,
  },
  tags: {
    counted: (count, number) => plural(count, { one: `${number} tag`, other: `${number} tags` }),
    uncounted: () => t`an unknown number of tags`,
    oneOf: () => t`one of its tags`,
    named: (name) => t`the tag “${name}”`,
  },
  item_tags: {
    counted: (count, number) =>
      plural(count, { one: `${number} tag on an item`, other: `${number} tags on items` }),
    uncounted: () => t`an unknown number of tags on items`,
    oneOf: () => t`one of its tags on items`,
  },
  outfits: {
    counted: (count, number) =>
      plural(count, { one: `${number} outfit`, other: `${number} outfits` }),
    uncounted: () => t`an unknown number of outfits`,
    oneOf: () => t`one of its outfits`,
  },
  outfit_items: {
    counted: (count, number) =>
      plural(count, { one: `${number} logged wear`, other: `${number} logged wears` }),
    uncounted: () => t`an unknown number of logged wears`,
    oneOf: () => t`one of its logged wears`,
  },
  day_photos: {
    counted: (count, number) =>
      plural(count, { one: `${number} outfit photo`, other: `${number} outfit photos` }),
    uncounted: () => t`an unknown number of outfit photos`,
    oneOf: () => t`one of its outfit photos`,
  },
  plans: {
    counted: (count, number) =>
      plural(count, { one: `${number} planned day`, other: `${number} planned days` }),
    uncounted: () => t`an unknown number of planned days`,
    oneOf: () => t`one of its planned days`,
  },
  plan_items: {
    counted: (count, number) =>
      plural(count, { one: `${number} planned piece`, other: `${number} planned pieces` }),
    uncounted: () => t`an unknown number of planned pieces`,
    oneOf: () => t`one of its planned pieces`,
  },
  collections: {
    counted: (count, number) =>
      plural(count, { one: `${number} collection`, other: `${number} collections` }),
    uncounted: () => t`an unknown number of collections`,
    oneOf: () => t`one of its collections`,
    named: (name) => t`the collection “${name}”`,
  },
  collection_items: {
    counted: (count, number) =>
      plural(count, {
        one: `${number} piece in a collection`,
        other: `${number} pieces in collections`,
      }),
    uncounted: () => t`an unknown number of pieces in collections`,
    oneOf: () => t`one of its pieces in collections`,
  },
  look_tags: {
    counted: (count, number) =>
      plural(count, { one: `${number} tag on a look`, other: `${number} tags on looks` }),
    uncounted: () => t`an unknown number of tags on looks`,
    oneOf: () => t`one of its tags on looks`,
  },
  trips: {
    counted: (count, number) => plural(count, { one: `${number} trip`, other: `${number} trips` }),
    uncounted: () => t`an unknown number of trips`,
    oneOf: () => t`one of its trips`,
  },
  trip_items: {
    counted: (count, number) =>
      plural(count, {
        one: `${number} piece in a trip’s outfit`,
        other: `${number} pieces in trip outfits`,
      }),
    uncounted: () => t`an unknown number of pieces in trip outfits`,
    oneOf: () => t`one of its pieces in trip outfits`,
  },
  trip_lines: {
    counted: (count, number) =>
      plural(count, { one: `${number} thing to pack`, other: `${number} things to pack` }),
    uncounted: () => t`an unknown number of things to pack`,
    oneOf: () => t`one of its things to pack`,
  },
  kept_items: {
    counted: (count, number) =>
      plural(count, { one: `${number} declutter answer`, other: `${number} declutter answers` }),
    uncounted: () => t`an unknown number of declutter answers`,
    oneOf: () => t`one of its declutter answers`,
  },
  waiting_items: {
    counted: (count, number) =>
      plural(count, {
        one: `${number} item waiting to be saved`,
        other: `${number} items waiting to be saved`,
      }),
    uncounted: () => t`an unknown number of items waiting to be saved`,
    oneOf: () => t`one of its items waiting to be saved`,
    named: (name) => t`the item waiting to be saved “${name}”`,
  },
  waiting_wears: {
    counted: (count, number) =>
      plural(count, {
        one: `${number} wear of an item waiting to be saved`,
        other: `${number} wears of items waiting to be saved`,
      }),
    uncounted: () => t`an unknown number of wears of items waiting to be saved`,
    oneOf: () => t`one of its wears of items waiting to be saved`,
  },
  wishes: {
    counted: (count, number) => plural(count, { one: `${number} wish`, other: `${number} wishes` }),
    uncounted: () => t`an unknown number of wishes`,
    oneOf: () => t`one of its wishes`,
    named: (name) => t`the wish “${name}”`,
  },
  settings: {
    counted: (count, number) =>
      plural(count, { one: `${number} setting`, other: `${number} settings` }),
    uncounted: () => t`an unknown number of settings`,
    oneOf: () => t`one of its settings`,
  },
};
