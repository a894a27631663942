import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Bars, type Bar } from '@/ui/charts/Bars';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface BarRowProps {
  name: string;
  /** The row in words. */
  label: string;
  /** The color of its slice. */
  swatch?: string;
  bars: Bar[];
  /** One figure for each bar. The last is the one that matters. */
  figures: string[];
  onPress: () => void;
}

/** Shared with the headings above the figures, so that they line up. */
export const FIGURE_COLUMN = { minWidth: 52, paddingLeft: space.sm, textAlign: 'right' } as const;

/** A line of a chart that opens its items. */
export function BarRow({ name, label, swatch, bars, figures, onPress }: BarRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {swatch !== undefined && <View style={[styles.swatch, { backgroundColor: swatch }]} />}
      <Column gap="xs" grow>
        <Row gap="none" wrap>
          <Text variant="detail" style={styles.name}>
            {name}
          </Text>
          {figures.map((figure, index) => (
            <Text
              key={index}
              variant={index === figures.length - 1 ? 'label' : 'detail'}
              tone={index === figures.length - 1 ? 'ink' : 'muted'}
              style={FIGURE_COLUMN}
            >
              {figure}
            </Text>
          ))}
        </Row>
        <Bars bars={bars} />
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  swatch: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  name: { flexGrow: 1, flexShrink: 1 },
}));
