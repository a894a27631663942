import { t } from '@lingui/core/macro';
import Move from 'lucide-react-native/icons/move';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Collage, describeItems } from '../outfit/Collage';
import { Canvas } from './Canvas';
import { PiecePicker } from './PiecePicker';
import type { Composition } from './useComposition';

interface ComposerProps {
  composition: Composition;
}

function Preview({
  composition: { items, arrangement, setArranging },
}: ComposerProps): ReactElement {
  const collage = <Collage items={items} arrangement={arrangement} variant="full" />;
  if (items.length === 0) {
    return (
      <View style={styles.picture}>
        {collage}
        <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.hint]}>
          <Icon icon={Shirt} tone="muted" size={28} />
          <Text variant="detail" tone="muted" center maxFontSizeMultiplier={1.3}>
            {t`Pick pieces below`}
          </Text>
        </Column>
      </View>
    );
  }
  const pieces = describeItems(items);
  return (
    <Touchable
      testID="look-preview"
      label={t`Preview: ${pieces}`}
      onPress={() => setArranging(true)}
      style={styles.picture}
    >
      {collage}
    </Touchable>
  );
}

/** The wardrobe under a live preview, or the canvas. It fills a parent that does not scroll. */
export function Composer({ composition }: ComposerProps): ReactElement {
  const { items, itemIds, arrangement, isArranging } = composition;
  return (
    <>
      {isArranging && items.length > 0 && (
        <Canvas items={items} arrangement={arrangement} onChange={composition.arrange} />
      )}
      {/* Hidden, not removed, so that the search and the place in the grid are kept. */}
      <View style={isArranging ? styles.hidden : styles.choosing}>
        <View style={styles.preview}>{!isArranging && <Preview composition={composition} />}</View>
        <View style={styles.picker}>
          <PiecePicker pickedIds={itemIds} onToggle={composition.toggle} />
        </View>
      </View>
    </>
  );
}

/** Goes between choosing and arranging. It belongs in the footer's row. */
export function ComposerSwitch({ composition }: ComposerProps): ReactElement {
  const { items, isArranging, setArranging } = composition;
  return (
    <Button
      label={
        isArranging ? t`Choose items` : t({ message: 'Arrange', context: 'pieces on a canvas' })
      }
      icon={isArranging ? Shirt : Move}
      variant="secondary"
      grow
      disabled={items.length === 0}
      onPress={() => setArranging(!isArranging)}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  choosing: { flex: 1, gap: space.sm },
  preview: { flex: 2, alignItems: 'center' },
  picture: { position: 'absolute', height: '100%', aspectRatio: TILE_ASPECT, borderRadius: RADIUS },
  hint: { padding: space.sm },
  picker: { flex: 3 },
});
