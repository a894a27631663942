import { t } from '@lingui/core/macro';

import { FIELD_NAMES, FIELDS } from '@/domain/item/fields';
import type { BackupFault } from '@/domain/problems/backup';

import { fieldLabel } from '../fields';
import { ROW_PHRASES } from '../rows';
import type { Texts } from './texts';

const INVALID_COLUMNS: Readonly<Record<string, (row: string) => string>> = {
  name: (row) => t`${row} has an invalid name`,
  photo_id: (row) => t`${row} has an invalid photo`,
  original_photo_id: (row) => t`${row} has an invalid photo`,
  category: (row) => t`${row} has an invalid category`,
  color: (row) => t`${row} has an invalid color`,
  brand: (row) => t`${row} has an invalid brand`,
  size: (row) => t`${row} has an invalid size`,
  price_cents: (row) => t`${row} has an invalid price`,
  currency: (row) => t`${row} has an invalid currency`,
  purchase_date: (row) => t`${row} has an invalid purchase date`,
  earlier_wears: (row) => t`${row} has an invalid number of earlier wears`,
  archive_reason: (row) => t`${row} has an invalid reason for archiving`,
  archived_on: (row) => t`${row} has an invalid date of archiving`,
  created_at: (row) => t`${row} has an invalid date of creation`,
  tag_names: (row) => t`${row} has an invalid list of tags`,
  date: (row) => t`${row} has an invalid date`,
  note: (row) => t`${row} has an invalid note`,
};

/** Any other field goes by its label. The remaining columns are the app's own, and go unnamed. */
function invalidColumn(row: string, column: string): string {
  const known = INVALID_COLUMNS[column];
  if (known) return known(row);
  const field = FIELD_NAMES.find((name) => FIELDS[name].column === column);
  if (field === undefined) return t`${row} is not valid`;
  const label = fieldLabel(field);
  return t`${row} has an invalid value for “${label}”`;
}

/** Each is the clause after "This backup is damaged:". */
export const FAULT_TEXTS: Texts<BackupFault> = {
  'cut-short': () => t`the end of the file is missing`,
  'directory-unreadable': () => t`its list of files cannot be read`,
  'manifest-unreadable': () => t`its list of contents cannot be read`,
  'manifest-incomplete': () => t`its list of contents is incomplete`,
  'part-missing': ({ part }) =>
    ({
      manifest: t`its list of contents is missing`,
      catalog: t`its catalog is missing`,
      photo: t`one of its photos is missing`,
    })[part],
  'part-altered': ({ part }) =>
    ({
      manifest: t`its list of contents has changed since it was exported`,
      catalog: t`its catalog has changed since it was exported`,
      photo: t`one of its photos has changed since it was exported`,
    })[part],
  'not-a-picture': () => t`one of its photos is not a picture`,
  'catalog-unreadable': () => t`its catalog cannot be read`,
  'catalog-holds-code': () => t`its catalog holds something that the app never writes`,
  'mixed-versions': () => t`its parts come from different versions of the app`,
  'invalid-row': ({ table, column, name }) => {
    const { named, oneOf } = ROW_PHRASES[table];
    return invalidColumn(name && named ? named(name) : oneOf(), column);
  },
  'repeated-row': ({ table }) => {
    const row = ROW_PHRASES[table].oneOf();
    return t`${row} is in it twice`;
  },
  'orphaned-row': ({ table }) => {
    const row = ROW_PHRASES[table].oneOf();
    return t`${row} belongs to something that is not there`;
  },
  'archived-and-active': () => t`an item is marked as both archived and in the wardrobe`,
  'mistyped-setting': () => t`a setting has a value that it cannot take`,
  'empty-outfit': () => t`an outfit has no items`,
};
