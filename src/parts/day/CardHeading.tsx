import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

/** A title with icon buttons, which overhang so that the row stays low. */
export function CardHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="none" style={styles.heading}>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -space.sm, marginBottom: -space.xs, marginRight: -space.md },
  title: { flex: 1 },
});
