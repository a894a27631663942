import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { swatchOf } from '@/domain/insights/shares';
import { monthsLogged, type YearReview } from '@/domain/insights/year';
import { useFormat } from '@/state/locale';
import { shareText } from '@/text/figures';
import { commaList, sentences } from '@/text/lists';
import { Ribbon } from '@/ui/charts/Ribbon';
import { COVER } from '@/ui/coverColors';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { UNMIRRORED } from '@/ui/unmirrored';

import { colorGroup } from '../groupNames';
import { Chapter } from './Chapter';
import { colorOfTheYear, monthTick } from './yearText';

const NAMED = 6;

export function ColorsByMonth({ review }: { review: YearReview }): ReactElement | null {
  const styles = useStyles();
  const format = useFormat();
  const { colors } = review;
  const months = monthsLogged(review);
  if (colors.every(({ key }) => key === 'none')) return null;
  const inWords = months.map(({ month: id, wears }) => {
    const month = format.month(id, 'name');
    const counts = commaList(
      colors.flatMap(({ key }) =>
        wears[key] ? `${colorGroup(key)} ${format.number(wears[key])}` : [],
      ),
    );
    return counts && t`Wears in ${month}: ${counts}.`;
  });
  return (
    <Chapter title={t`Colors through the months`} finding={colorOfTheYear(review)}>
      <View style={styles.band}>
        <Ribbon
          label={sentences(...inWords)}
          strands={colors.map(({ key }) => ({
            fill: swatchOf(key),
            values: months.map(({ wears }) => wears[key] ?? 0),
          }))}
        />
        <Row aria-hidden gap="none" style={UNMIRRORED}>
          {months.map(({ month }) => (
            <Text
              key={month}
              variant="caption"
              center
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.month}
            >
              {monthTick(month, months.length, format)}
            </Text>
          ))}
        </Row>
      </View>
      <Row wrap gap="md" justify="center" style={styles.legend}>
        {colors.slice(0, NAMED).map(({ key, wearShare }) => (
          <Row key={key} accessible gap="xs">
            <View style={[styles.dot, { backgroundColor: swatchOf(key) }]} />
            <Text variant="caption">{colorGroup(key)}</Text>
            <Text variant="caption" tone="muted">
              {shareText(wearShare, format)}
            </Text>
          </Row>
        ))}
      </Row>
    </Chapter>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    marginHorizontal: -space.lg,
    paddingTop: space.xl,
    paddingBottom: space.md,
    gap: space.md,
    backgroundColor: COVER.niche,
  },
  month: { flex: 1, color: COVER.ground },
  legend: { paddingHorizontal: space.lg },
  dot: { width: 12, height: 12, borderRadius: 6, borderWidth: 1, borderColor: colors.outline },
}));
