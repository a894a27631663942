import type { ReactElement } from 'react';

import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useTextScale } from '../textScale';
import { useColors } from '../theme';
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
  const words = { flexGrow: 1, flexShrink: 1, flexBasis: 140 * useTextScale() };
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
