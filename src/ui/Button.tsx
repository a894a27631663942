import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Text, type Tone } from './Text';
import { RADIUS, space, themedStyles, TOUCH_TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'ink',
  quiet: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  /** Ignores taps, and shows a spinner if it lasts. */
  busy?: boolean;
  /** Shares a row with its neighbors. */
  grow?: boolean;
}

const SPINNER_AFTER_MS = 200;

/** Most commands end sooner, and a spinner would only make the label jump. */
function LateSpinner({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const color = useColors()[tone];
  const [isDue, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDue(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDue ? <ActivityIndicator aria-hidden color={color} /> : children;
}

export function Button({
  variant = 'primary',
  icon,
  busy = false,
  grow,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = TONES[variant];
  const glyph = icon && <Icon icon={icon} tone={tone} size={18} />;
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant], grow && styles.grow, style]}
      {...props}
    >
      {busy ? <LateSpinner tone={tone}>{glyph}</LateSpinner> : glyph}
      <Text variant="label" tone={tone} center style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({ icon, tone, filled, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable style={[useStyles().icon, style]} {...props}>
      <Icon icon={icon} tone={tone} filled={filled} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerWash },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
