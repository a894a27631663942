import type { FieldName } from '../item/fields';
import type { ItemFields } from '../item/item';

/** What is wrong with the value in one field. */
export type InputProblem =
  | { code: 'invalid-value' }
  | { code: 'field-too-long'; field: FieldName; limit: number }
  | { code: 'count-out-of-range'; field: FieldName; most: number }
  | { code: 'too-many-choices'; field: FieldName; most: number }
  | { code: 'kind-too-long'; limit: number }
  | { code: 'price-out-of-range'; mostCents: number }
  | { code: 'not-a-currency' }
  | { code: 'not-a-day' }
  | { code: 'purchase-in-future' }
  | { code: 'category-required' }
  | { code: 'photo-required' }
  | { code: 'tag-name-required' }
  | { code: 'tag-too-long'; limit: number }
  | { code: 'tag-taken'; name: string }
  | { code: 'name-required' }
  | { code: 'name-too-long'; limit: number }
  | { code: 'note-too-long'; limit: number }
  | { code: 'joined-notes-too-long'; limit: number }
  | { code: 'outfit-in-future' }
  | { code: 'plan-in-past' }
  | { code: 'items-required' }
  | { code: 'active-items-required' }
  | { code: 'item-archived'; item: ItemFields };
