import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Descriptor } from '@/domain/recognition/descriptor';
import { SimilarTile } from '@/parts/item/SimilarTile';
import { useSimilarItems } from '@/state/useRecognition';
import { ChipStrip } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';

/** Nobody asked for these, so a closest item that is nothing alike stays out. */
const LEAST_SIMILARITY = 0.4;

export function SimilarStrip({ descriptor }: { descriptor: Descriptor }): ReactElement | null {
  const items = useSimilarItems(descriptor, LEAST_SIMILARITY);
  if (!items?.length) return null;
  return (
    <FieldFrame label={t`Similar in your wardrobe`}>
      <ChipStrip>
        {items.map((item) => (
          <View key={item.id} style={styles.tile}>
            <SimilarTile item={item} />
          </View>
        ))}
      </ChipStrip>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ tile: { width: 88 } });
