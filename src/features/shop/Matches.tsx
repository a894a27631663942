import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { countUndescribedItems } from '@/data/recognition/reads';
import type { Item } from '@/domain/item/item';
import { SimilarItems } from '@/parts/item/SimilarItems';
import { useRead } from '@/state/useRead';
import { Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';

export function Matches({ items }: { items: readonly Item[] }): ReactElement {
  const waiting = useRead(['undescribed-items'], countUndescribedItems, {
    areas: ['wardrobe', 'descriptors'],
  });
  return (
    <>
      {waiting !== undefined && waiting > 0 && (
        <Notice
          message={plural(waiting, {
            one: 'Still looking through # item, so the matches may change.',
            other: 'Still looking through # items, so the matches may change.',
          })}
        />
      )}
      {waiting === 0 && items.length === 0 && (
        <Notice
          message={t`There is nothing to compare it with yet. Add some of your clothes first.`}
        />
      )}
      {items.length > 0 && (
        <Section
          title={t`Your closest items`}
          footnote={t`Most alike first, by color, print and cut. Similar does not mean the same.`}
        >
          <SimilarItems items={items} />
        </Section>
      )}
    </>
  );
}
