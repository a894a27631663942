import { categoryOfKind, type BuiltInKind } from '@/domain/item/kinds';

import { anItem } from '../../scripts/harness/items';

/** Its id is its kind. */
export const cutOut = (kind: BuiltInKind) =>
  anItem({ id: kind, kind, category: categoryOfKind(kind), originalPhotoId: 'taken' });
