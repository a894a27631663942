import { t } from '@lingui/core/macro';

import type { Facet, Filter } from '@/domain/item/filters';
import type { Tag } from '@/domain/item/tag';
import { fieldLabel } from '@/text/fields';
import { valueLabel } from '@/text/fieldValues';

export function filterTitle(by: Facet): string {
  return by === 'tag' ? t`Tags` : fieldLabel(by);
}

export function filterLabel({ by, value }: Filter, tags: readonly Tag[]): string {
  if (by === 'tag') return tags.find((tag) => tag.id === value)?.name ?? '';
  if (by === 'favorite') return t`Favorites`;
  return by === 'archived' ? t`Archived` : valueLabel(by, value);
}
