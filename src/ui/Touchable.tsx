import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { actOnce } from './tapGuard/guardedSpot';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  /** May be async; it must report its own failures, as `useCommand` does. */
  onPress: () => unknown;
  /** Lets quick taps all count, as on a pager. Checkboxes, radios and tabs do by default. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped. It has a name, shows that it is pressed, and ignores a double tap. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  repeats,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const takesQuickTaps = repeats ?? (role !== 'button' && role !== 'link');
  // react-native-web gives the space bar only to buttons.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void (takesQuickTaps ? onPress() : actOnce(onPress))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...(spaceBar as object)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
