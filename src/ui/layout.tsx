import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

// A browser applies a registered style as a class, and works any other out at each render.
const GAPS = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});
const ALIGNED = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
const JUSTIFIED = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

interface StackProps extends ViewProps {
  gap?: keyof typeof GAPS;
  align?: keyof typeof ALIGNED;
  justify?: keyof typeof JUSTIFIED;
  /** Takes the free space in its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  const flow = [GAPS[gap], align && ALIGNED[align], justify && JUSTIFIED[justify]];
  return <View style={[flow, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
