import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

interface ChartCardProps {
  title: string;
  /** What the chart shows, in one sentence. With nothing to say, the title takes its place. */
  finding?: string | null;
  footnote?: string;
  children?: ReactNode;
}

export function ChartCard({ title, finding, footnote, children }: ChartCardProps): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <Text
          variant={finding ? 'captionStrong' : 'title'}
          tone={finding ? 'accent' : 'ink'}
          level={2}
        >
          {title}
        </Text>
        {finding ? <Text variant="title">{finding}</Text> : null}
      </Column>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" tone="muted">
          {footnote}
        </Text>
      )}
    </Card>
  );
}

/** List rows bring their own padding, so they run out to the card's edges. */
export function CardRows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
