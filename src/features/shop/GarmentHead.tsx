import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TileFrame } from '@/parts/item/ItemTile';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface GarmentHeadProps {
  name: string;
  photo: ReactNode;
  onEdit: () => void;
  children: ReactNode;
}

/** With less room than this, the words go under the photo. */
const WORDS_WIDTH = 190;

export function GarmentHead({ name, photo, onEdit, children }: GarmentHeadProps): ReactElement {
  const flexBasis = WORDS_WIDTH * useTextScale();
  return (
    <Row wrap gap="lg">
      <View style={styles.photo}>
        <TileFrame>{photo}</TileFrame>
      </View>
      <Column gap="xs" style={[styles.words, { flexBasis }]}>
        <Touchable label={t`${name}, edit`} style={styles.name} onPress={onEdit}>
          <Text variant="title" style={styles.words}>
            {name}
          </Text>
          <Icon icon={Pencil} tone="accent" size={18} />
        </Touchable>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 116 },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  name: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
