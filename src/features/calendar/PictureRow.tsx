import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

interface PictureRowProps {
  picture: ReactNode;
  title?: string;
  /** Quiet buttons. */
  children: ReactNode;
}

/** One of a day's pictures, with what can be done with it. */
export function PictureRow({ picture, title, children }: PictureRowProps): ReactElement {
  return (
    <Row gap="md" align="flex-start" role="group" aria-label={title}>
      <View style={styles.picture}>{picture}</View>
      <Column gap="none" align="flex-start" grow>
        {title !== undefined && (
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: '32%' },
  title: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
