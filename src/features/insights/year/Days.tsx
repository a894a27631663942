import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import type { Day } from '@/domain/day';
import { swatchOf } from '@/domain/insights/shares';
import type { YearReview } from '@/domain/insights/year';
import { bucketsOf } from '@/domain/lists';
import { useFormat } from '@/state/locale';
import { COVER } from '@/ui/coverColors';
import { space } from '@/ui/theme';
import { SERIF } from '@/ui/typography';

import { Chapter, PANEL_RADIUS } from './Chapter';

const [MARGIN, PITCH, ROW] = [20, 10, 15];
const WIDTH = MARGIN + 31 * PITCH;
const HEIGHT = 12 * ROW + 5;

/** The two leaves of a knit stitch, from the foot at which they meet. */
const LEAVES =
  'c4,-4,5.5,-10,4.4,-19c-4,4,-4.8,10,-4.4,19c-4,-4,-5.5,-10,-4.4,-19c4,4,4.8,10,4.4,19z';

/** Both count from 1. */
function stitch(month: number, day: number): string {
  const d = `M${MARGIN + (day - 0.5) * PITCH},${month * ROW + 4}${LEAVES}`;
  return d;
}

const stitchOn = (date: Day): string => stitch(Number(date.slice(5, 7)), Number(date.slice(8)));

/** Undyed yarn under it all, so that a day with no outfit is no hole. */
function fabric(): string {
  return Array.from({ length: 12 * 31 }, (_, at) =>
    stitch((at % 12) + 1, Math.floor(at / 12) + 1),
  ).join('');
}

/** The year as a piece of knitting: a row for each month, and a stitch for each day. */
export function DayByDay({ review }: { review: YearReview }): ReactElement | null {
  const format = useFormat();
  const days = review.days.length;
  if (days === 0) return null;
  const finding = plural(days, {
    one: '# day, and the first stitch.',
    other: '# days, stitch by stitch.',
  });
  return (
    <Chapter
      title={t`Day by day`}
      finding={finding}
      footnote={t`Each stitch is a day, in the color of its main piece.`}
    >
      <View style={styles.panel}>
        <View accessible role="img" aria-label={finding} style={{ aspectRatio: WIDTH / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            <Path d={fabric()} fill={COVER.ink} fillOpacity={0.09} />
            {review.months.map(({ month }, row) => (
              <SvgText
                key={month}
                x={7}
                y={row * ROW + 13}
                textAnchor="middle"
                fontFamily={SERIF}
                fontSize={10}
                fill={COVER.ink}
              >
                {format.month(month, 'narrow')}
              </SvgText>
            ))}
            {[...bucketsOf(review.days, ({ color }) => color)].map(([color, worn]) => (
              <Path
                key={color}
                d={worn.map(({ date }) => stitchOn(date)).join('')}
                fill={swatchOf(color)}
              />
            ))}
          </Svg>
        </View>
      </View>
    </Chapter>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingVertical: space.xl,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: PANEL_RADIUS,
    backgroundColor: COVER.wool,
  },
});
