import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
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
  const flow = { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify };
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
