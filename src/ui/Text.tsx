import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { themedStyles, type ColorRole } from './theme';
import { MOST_DISPLAY_SCALE, typography } from './typography';

export type Tone = Extract<
  ColorRole,
  'ink' | 'muted' | 'accent' | 'onAccent' | 'danger' | 'background'
>;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  center = false,
  level,
  style,
  ...props
}: TextProps): ReactElement {
  const styles = useStyles();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'display' ? MOST_DISPLAY_SCALE : undefined}
      style={[typography[variant], styles[tone], center && styles.center, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  background: { color: colors.background },
  center: { textAlign: 'center' },
}));
