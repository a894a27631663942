import { FIELD_NAMES, FIELDS, type FieldName, type FieldSpec } from '../item/fields';

/** What a sheet says about a garment besides its fields. */
const EXTRAS = {
  tags: { type: 'tags', headings: 'Tags, tag, labels, keywords' },
  status: { type: 'status', headings: 'Status' },
  removedOn: {
    type: 'day',
    headings:
      'Removed on, date removed, archived on, date divested, divested, date sold, sold on, date donated, donated on, retired on, date retired',
  },
  photo: { type: 'photo', headings: 'Photo, image, picture, pic, img, filename, file' },
  availability: { type: 'status', headings: 'Availability', uses: ['more'] },
  storedIn: { type: 'text', headings: 'Stored in', uses: ['more'] },
  salePrice: {
    type: 'price',
    headings: 'Sale price, sold for, selling price, sold price, price sold',
    uses: ['more'],
  },
  saleCurrency: { type: 'currency', headings: 'Sale currency', uses: ['more'] },
  id: { type: 'text', headings: 'Id, item id, garment id', uses: ['more'] },
} as const;

export type ExtraField = keyof typeof EXTRAS;

/** What a column can be read as. */
export type SheetField = FieldName | ExtraField;
export const SHEET_FIELDS = [...FIELD_NAMES, ...Object.keys(EXTRAS)] as readonly SheetField[];

export type SheetSpec = FieldSpec | (typeof EXTRAS)[ExtraField];
export const SHEET_SPECS: Readonly<Record<SheetField, SheetSpec>> = { ...FIELDS, ...EXTRAS };

export function isGarmentField(field: string): field is FieldName {
  return Object.hasOwn(FIELDS, field);
}

/** Such a field takes anything, so a cell's look says nothing about it. */
export function takesAnyText(field: SheetField): boolean {
  const { type } = SHEET_SPECS[field];
  return type === 'text' || type === 'tags';
}

/** Few sheets have such a field, so it takes more to believe that a column holds it. */
export function isRare(field: SheetField): boolean {
  const spec = SHEET_SPECS[field];
  return 'uses' in spec && spec.uses.some((use) => use === 'more');
}
