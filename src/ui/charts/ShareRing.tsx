import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useColors } from '../theme';
import { scalable } from '../typography';
import { Donut } from './Donut';

interface ShareRingProps {
  /** From 0 to 1. */
  share: number;
  figure: string;
  finding: string;
  detail: string;
}

/** One share as a ring, beside the sentence that says what it is. */
export function ShareRing({ share, figure, finding, detail }: ShareRingProps): ReactElement {
  const colors = useColors();
  // With large text the ring moves under the sentence.
  const flexBasis = scalable(140 * useWindowDimensions().fontScale);
  const words = { flexGrow: 1, flexShrink: 1, flexBasis };
  const slices = [
    { key: 'share', value: share, fill: colors.accent },
    { key: 'rest', value: 1 - share, fill: colors.hairline },
  ];
  return (
    <Row gap="lg" wrap>
      <Column gap="xs" aria-live="polite" style={words}>
        <Text variant="title">{finding}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Column>
      <Donut label={figure} figure={figure} slices={slices} size={96} band={0.22} />
    </Row>
  );
}
