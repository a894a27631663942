import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLOR_SWATCHES, COLORS, type Color } from '@/domain/item/choices';
import { colorLabel, fieldLabel } from '@/text/fields';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface ColorPaletteProps {
  value: Color | null;
  onChange: (color: Color) => void;
}

export function ColorPalette({ value, onChange }: ColorPaletteProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={fieldLabel('color')} style={styles.palette}>
      {COLORS.map((color) => {
        const isChosen = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            label={colorLabel(color)}
            aria-checked={isChosen}
            style={styles.option}
            onPress={() => onChange(color)}
          >
            <View style={[styles.ring, isChosen && styles.chosenRing]}>
              <View style={[styles.swatch, { backgroundColor: COLOR_SWATCHES[color] }]} />
              {isChosen && (
                <View style={styles.tick}>
                  <Icon icon={Check} tone="onAccent" size={12} />
                </View>
              )}
            </View>
            <Text variant="caption" tone={isChosen ? 'ink' : 'muted'}>
              {colorLabel(color)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginTop: space.xs },
  option: { minWidth: '16.6%', minHeight: TOUCH_TARGET, alignItems: 'center', borderRadius: 8 },
  ring: { padding: 2, borderRadius: 22, borderWidth: 2, borderColor: 'transparent' },
  chosenRing: { borderColor: colors.accent },
  swatch: { width: 34, height: 34, borderRadius: 17, borderWidth: 1, borderColor: colors.outline },
  tick: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 3,
    borderRadius: 9,
    backgroundColor: colors.accent,
  },
}));
