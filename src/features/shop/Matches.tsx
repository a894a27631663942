import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countUndescribedItems } from '@/data/recognition/reads';
import type { Item } from '@/domain/item/item';
import { SimilarTile } from '@/parts/item/SimilarTile';
import { useRead } from '@/state/useRead';
import { Section } from '@/ui/Card';
import { ChipStrip } from '@/ui/Chip';
import { Notice } from '@/ui/Notice';
import { useTextScale } from '@/ui/textScale';

export function Matches({ items }: { items: readonly Item[] }): ReactElement {
  const cell = { width: 100 * useTextScale() };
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
          <ChipStrip>
            {items.map((item) => (
              <View key={item.id} style={cell}>
                <SimilarTile item={item} />
              </View>
            ))}
          </ChipStrip>
        </Section>
      )}
    </>
  );
}
