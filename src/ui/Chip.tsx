import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewProps } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { MAX_WIDTH, space, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** A garment color to show as a dot. */
  swatch?: string;
}

export function Chip({
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  swatch,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'ink';
  // The tick takes the place of the dot or icon, so that choosing a chip never moves the others.
  const leading = selected && (swatch ?? icon) !== undefined ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {swatch !== undefined && !selected && (
          <View style={[styles.swatch, { backgroundColor: swatch }]} />
        )}
        {leading && <Icon icon={leading} tone={tone} size={16} />}
        <Text variant="detail" tone={tone} style={styles.label}>
          {props.label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} tone={tone} size={16} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup(props: ViewProps): ReactElement {
  return <View style={useStyles().group} {...props} />;
}

/** One line of chips that scrolls sideways, out to the edges of a padded parent. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  // A mouse cannot swipe, so it needs the bar.
  const isDesktop = useWindowDimensions().width > MAX_WIDTH.reading;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isDesktop}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: 24 },
  chip: {
    minHeight: 38,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: 19,
    backgroundColor: colors.tile,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  swatch: { width: 16, height: 16, borderRadius: 8, borderWidth: 1, borderColor: colors.outline },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg, gap: space.sm, alignItems: 'center' },
}));
