import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  CATEGORIES,
  COLOR_SWATCHES,
  COLORS,
  type Category,
  type Color,
} from '@/domain/item/choices';
import type { Ranked } from '@/domain/recognition/guess';
import { capitalize } from '@/domain/text';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame, type Labelled } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface ChoiceProps<T> extends Omit<Labelled, 'label'> {
  value: T | null;
  onChange: (value: T) => void;
  /** Given while the value is a guess and not the user's choice. */
  guess?: Ranked<NonNullable<T>>;
}

function GuessMark({ guess: { sure, choices } }: { guess: Ranked<string> }): ReactElement {
  return (
    <View style={useStyles().mark}>
      <Badge text={sure ? 'Guessed' : `Unsure: ${choices[1]}?`} />
    </View>
  );
}

export function CategoryField({
  value,
  onChange,
  guess,
  ...frame
}: ChoiceProps<Category>): ReactElement {
  return (
    <FieldFrame label="Category" {...frame}>
      {guess && <GuessMark guess={guess} />}
      <ChipGroup role="radiogroup" aria-label="Category">
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={capitalize(category)}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function ColorField({
  value,
  onChange,
  guess,
  ...frame
}: ChoiceProps<Color | null>): ReactElement {
  const styles = useStyles();
  return (
    <FieldFrame label="Color" {...frame}>
      {guess && <GuessMark guess={guess} />}
      <View role="radiogroup" aria-label="Color" style={styles.palette}>
        {COLORS.map((color) => {
          const isChosen = color === value;
          return (
            <Touchable
              key={color}
              role="radio"
              label={capitalize(color)}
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
                {capitalize(color)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {value !== null && (
        <Button
          label="Clear color"
          variant="quiet"
          style={styles.clear}
          onPress={() => onChange(null)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  palette: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginTop: space.sm },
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
  // Level with the label, so that they move nothing when they appear.
  mark: { position: 'absolute', left: 84, top: 0 },
  clear: { position: 'absolute', right: -space.md, top: -14 },
}));
