import { t } from '@lingui/core/macro';

import type { Availability } from '@/domain/item/choices';
import type { Facet, Filter } from '@/domain/item/filters';
import type { Tag } from '@/domain/item/tag';
import { availabilityLabel } from '@/text/availability';
import { fieldLabel } from '@/text/fields';
import { valueLabel } from '@/text/fieldValues';

export function filterTitle(by: Facet): string {
  if (by === 'availability') return t`Availability`;
  return by === 'tag' ? t`Tags` : fieldLabel(by);
}

export function filterLabel({ by, value }: Filter, tags: readonly Tag[]): string {
  if (by === 'tag') return tags.find((tag) => tag.id === value)?.name ?? '';
  if (by === 'availability') return availabilityLabel(value as Availability);
  if (by === 'favorite') return t`Favorites`;
  return by === 'archived' ? t`Archived` : valueLabel(by, value);
}
