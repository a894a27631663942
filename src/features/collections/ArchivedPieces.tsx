import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { isActive, type Item } from '@/domain/item/item';
import { ItemList } from '@/parts/outfit/ItemList';
import { Section } from '@/ui/Card';

/** Lists those of a collection's items that are archived, if any are. */
export function ArchivedPieces({ items }: { items: readonly Item[] }): ReactElement | null {
  const archived = items.filter((item) => !isActive(item));
  if (archived.length === 0) return null;
  return (
    <Section
      title={t`Archived`}
      footnote={t`These are left out until they return to your wardrobe.`}
    >
      <ItemList items={archived} />
    </Section>
  );
}
