import type { OwnKinds } from '@/data/items/ownKinds';
import type { GarmentFields } from '@/domain/item/fields';
import { BUILT_IN_KINDS, categoryOfKind, ownKind, type Kind } from '@/domain/item/kinds';
import { foldForSearch } from '@/domain/text';
import { kindLabel } from '@/text/kinds';

type Filing = Pick<GarmentFields, 'category' | 'kind'>;

/** The kind that a form has chosen. A name that is typed counts without "Add kind". */
interface KindChoice extends Filing {
  newKind: string;
}

const spelling = (name: string): string => foldForSearch(name).replace(/[\s-]/g, '');

/** The kind to save. A typed name gives the kind that has it, and a built-in one its category. */
export function chosenKind(
  { category, kind, newKind }: KindChoice,
  { ownKinds }: { ownKinds: OwnKinds },
): Filing {
  const typed = newKind.trim().replace(/\s+/g, ' ');
  if (typed === '' || category === null) return { category, kind };
  const hasName = (known: Kind): boolean => spelling(kindLabel(known)) === spelling(typed);
  const builtIn = BUILT_IN_KINDS.find(hasName);
  if (builtIn) return { category: categoryOfKind(builtIn), kind: builtIn };
  return { category, kind: ownKinds[category]?.find(hasName) ?? ownKind(typed) };
}
