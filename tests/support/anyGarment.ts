import fc from 'fast-check';

import { ARCHIVE_REASONS } from '@/domain/item/choices';
import { fieldsOf, mapFields, type FieldSpec, type GarmentFields } from '@/domain/item/fields';
import { checkItem } from '@/domain/item/input';
import {
  BUILT_IN_KINDS,
  categoryOfKind,
  isBuiltInKind,
  OWN_KIND_LENGTH,
  ownKind,
} from '@/domain/item/kinds';

import { itemInput } from '../../scripts/harness/items';
import { TODAY } from './testStore';

export const PIECES = [
  ...`=+-@',;|"“”é👕a7² `,
  'n/a',
  'Total',
  'Name',
  'jeans',
  'Tee',
  'Top',
  'No kind',
];
export const anyText = (most: number, pieces = PIECES) =>
  fc
    .array(fc.constantFrom(...pieces), { maxLength: 6 })
    .map((chosen) => [...chosen.join('')].slice(0, most).join('').trim());

function anyValue(spec: FieldSpec): fc.Arbitrary<unknown> {
  switch (spec.type) {
    case 'text':
      return anyText(spec.limit, spec.lines ? [...PIECES, '\n', '\n\n', '\t'] : PIECES);
    case 'choice':
      return fc.constantFrom(null, ...spec.options);
    case 'choices':
      return fc.shuffledSubarray([...spec.options], { maxLength: spec.most });
    case 'count':
      return fc.nat(spec.most);
    case 'kind':
      return fc.oneof(
        fc.constant(null),
        fc.constantFrom(...BUILT_IN_KINDS),
        anyText(OWN_KIND_LENGTH).filter(Boolean).map(ownKind),
      );
    case 'price':
      return fc.option(fc.nat(100_000_000));
    case 'currency':
      return fc.constantFrom('USD', 'JPY', 'KES', 'ALL', 'DEM');
    case 'day':
      return fc.constantFrom(null, '2020-10-07');
    case 'flag':
      return fc.boolean();
  }
}

/** Any value in every field of the table, as saving would keep them. */
const fields = fc.record(mapFields(anyValue)).map((values) => {
  const given = values as GarmentFields;
  const { kind } = given;
  const category = kind && isBuiltInKind(kind) ? categoryOfKind(kind) : (given.category ?? 'top');
  return { ...fieldsOf(checkItem(itemInput({ ...given, category }), TODAY)), category };
});
const extras = fc.record({
  colorChosen: fc.constant(true),
  archiveReason: fc.constantFrom(null, ...ARCHIVE_REASONS),
  tagNames: fc
    .uniqueArray(anyText(24).filter(Boolean), { maxLength: 3 })
    .map((names) => names.sort()),
});
export const anyGarment = fc.tuple(fields, extras).map(([own, more]) => ({ ...own, ...more }));
