import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  /** May be async; it must report its own failures, as `useCommand` does. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be tapped. It has a name and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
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
      onPress={() => void onPress()}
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
