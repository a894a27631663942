import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { stepped, withPose, type Step } from '@/domain/canvas/handling';
import { layOut } from '@/domain/canvas/layOut';
import { arrangementOf, CANVAS, type Arrangement } from '@/domain/canvas/pose';
import type { Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import { fitInside, type Size } from '@/domain/photo/size';
import { itemName } from '@/text/itemName';
import { Button, IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_WIDTH, space } from '@/ui/theme';

import { Board } from './Board';
import { toolKeys, Tools } from './Tools';

const MOST_UNDONE = 100;

interface CanvasProps {
  /** They need not be stored items. Keep the list stable between renders. */
  items: readonly Item[];
  /** Empty lays the pieces out by themselves. */
  arrangement: Arrangement;
  onChange: (arrangement: Arrangement) => void;
}

/** Pieces to move, size, turn and layer. It fills a parent that does not scroll, and stores nothing. */
export function Canvas({ items, arrangement, onChange }: CanvasProps): ReactElement {
  const pieces = useMemo(() => layOut(items, arrangement), [items, arrangement]);
  const [selectedId, setSelectedId] = useState(() => inDressingOrder(items)[0]?.id ?? null);
  const [earlier, setEarlier] = useState<readonly Arrangement[]>([]);
  const [room, setRoom] = useState<Size>();
  const selected = pieces.find(({ item }) => item.id === selectedId);
  const hasKeyboard = useWindowDimensions().width > MAX_WIDTH.reading && Platform.OS === 'web';
  const navigation = useNavigation();
  // On iOS a drag to the right, anywhere on the screen, would go back.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  const change = (next: Arrangement): void => {
    setEarlier([arrangement, ...earlier].slice(0, MOST_UNDONE));
    onChange(next);
  };
  const undo = (): void => {
    setEarlier(earlier.slice(1));
    if (earlier[0]) onChange(earlier[0]);
  };
  const step = (how: Step): void => {
    if (selected) change(arrangementOf(stepped(pieces, selected.item.id, how)));
  };
  return (
    <View style={styles.canvas} {...toolKeys(step)}>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        {room && room.height > 0 && (
          <Board
            size={fitInside(CANVAS, room)}
            pieces={pieces}
            selected={selected}
            onSelect={setSelectedId}
            onDrop={({ item, pose }) => change(arrangementOf(withPose(pieces, item.id, pose)))}
          />
        )}
      </View>
      <ScrollView
        style={styles.controls}
        contentContainerStyle={styles.controlsContent}
        alwaysBounceVertical={false}
      >
        <Row gap="none">
          <Text
            variant="label"
            tone={selected ? 'ink' : 'muted'}
            numberOfLines={1}
            style={styles.canvas}
          >
            {selected ? itemName(selected.item) : t`Tap a piece`}
          </Text>
          <Button
            label={t`Lay out for me`}
            variant="quiet"
            disabled={!items.some(({ id }) => id in arrangement)}
            onPress={() => change({})}
            style={styles.reset}
          />
          <IconButton
            label={t`Undo`}
            icon={Undo}
            repeats
            disabled={earlier.length === 0}
            onPress={undo}
          />
        </Row>
        <Tools disabled={!selected} onStep={step} />
        {hasKeyboard && (
          <Text variant="caption" tone="muted" center>
            {t`Keys: arrows move, + and - size, comma and period turn, [ and ] layer.`}
          </Text>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  stage: { flex: 1, marginHorizontal: space.lg, alignItems: 'center', justifyContent: 'center' },
  controls: { flexGrow: 0, maxHeight: '45%' },
  controlsContent: { paddingHorizontal: space.lg, paddingVertical: space.xs, gap: space.xs },
  reset: { flexShrink: 1 },
});
