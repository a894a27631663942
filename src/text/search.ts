import { i18n } from '@lingui/core';

import { fieldsThatAre } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { forgetWords, gatherWords, searchIn } from '@/domain/item/search';
import type { Tag } from '@/domain/item/tag';
import { valuesIn } from '@/domain/item/values';

import { valueLabel } from './fieldValues';
import { nameFromLooks } from './itemName';

const SEARCHED = fieldsThatAre('searched');

i18n.on('change', forgetWords);

function wordsOf(item: Item): string {
  // It has the forms that people type: "amarilla" for a skirt whose color is "Amarillo".
  let words = nameFromLooks(item);
  for (const name of SEARCHED) {
    for (const value of valuesIn(item, name)) words += ` ${valueLabel(name, value)}`;
  }
  return words;
}

/** Searches all of each item's text and choices, as the user reads them. */
export function searchItems(items: Item[], tags: readonly Tag[], query: string): Item[] {
  return searchIn(items, tags, query, wordsOf);
}

/** Makes the first search of these items as quick as later ones. */
export function prepareSearch(items: readonly Item[]): void {
  gatherWords(items, wordsOf);
}
