import type { FieldsThatAre, GarmentFields } from './fields';
import { dressinessOf, warmthOf } from './kinds';

const NONE: readonly string[] = [];

/** What a field says, as search and filters see it. More colors count as colors. */
export function valuesIn(
  garment: GarmentFields,
  name: FieldsThatAre<'searched' | 'filtered'>,
): readonly string[] {
  let value = garment[name];
  if (name === 'warmth') value = warmthOf(garment);
  else if (name === 'dressiness') value = dressinessOf(garment);
  if (Array.isArray(value)) return value;
  const own = value ? [value] : NONE;
  return name === 'color' && garment.moreColors.length > 0 ? [...own, ...garment.moreColors] : own;
}
