import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { FieldName } from '@/domain/item/fields';
import type { SheetColumn, SheetWords } from '@/domain/spreadsheet/exports';
import { isGarmentField } from '@/domain/spreadsheet/fields';

import { availabilityLabel } from './availability';
import { archiveLabel, fieldLabel } from './fields';
import { valueLabel } from './fieldValues';
import { itemName } from './itemName';
import { label } from './label';

const HEADINGS: Readonly<Record<Exclude<SheetColumn, FieldName>, MessageDescriptor>> = {
  tags: msg`Tags`,
  status: msg`Status`,
  removedOn: msg`Removed on`,
  photo: msg`Photo`,
  availability: msg`Availability`,
  storedIn: msg`Stored in`,
  salePrice: msg`Sale price`,
  saleCurrency: msg`Sale currency`,
  id: msg`Id`,
  lastWorn: msg`Last worn`,
  costPerWear: msg`Cost per wear`,
  date: msg`Date`,
  item: msg`Item`,
  note: msg`Note`,
  change: msg`Change of clothes`,
};

const WORDS = {
  wearCount: msg`Wear count`,
  color: msg`No color`,
  kind: msg`No kind`,
  yes: msg`Yes`,
  no: msg`No`,
  active: msg({ message: 'Active', context: 'item status' }),
};

export function columnLabel(column: SheetColumn): string {
  // A sheet holds all wears in one number.
  if (column === 'earlierWears') return label(WORDS.wearCount);
  return isGarmentField(column) ? fieldLabel(column) : label(HEADINGS[column]);
}

export const SHEET_WORDS: SheetWords = {
  heading: columnLabel,
  value: valueLabel,
  none: (field) => label(WORDS[field]),
  flag: (isSet) => label(isSet ? WORDS.yes : WORDS.no),
  status: (reason) => (reason === null ? label(WORDS.active) : archiveLabel(reason)),
  availability: availabilityLabel,
  itemName,
};
