import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layOutCover } from '@/domain/insights/cover';
import type { YearReview } from '@/domain/insights/year';
import { PiecePhoto } from '@/parts/canvas/PiecePhoto';
import { describeItems } from '@/parts/outfit/Collage';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { COVER } from '@/ui/coverColors';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { UNMIRRORED } from '@/ui/unmirrored';

import { PANEL_RADIUS } from './Chapter';
import { Figures } from './Figures';
import { coverFigures, coverLine } from './yearText';

export function Cover({ review }: { review: YearReview }): ReactElement {
  const format = useFormat();
  const today = useToday();
  const spread = layOutCover(review.pieces);
  return (
    <View testID="year-cover" style={styles.cover}>
      <View>
        <Text variant="poster" level={2} center maxFontSizeMultiplier={1} style={styles.ink}>
          {review.year}
        </Text>
        <Text variant="title" center style={styles.gold}>
          {coverLine(review.year, today.day)}
        </Text>
      </View>
      {spread.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={describeItems(spread.map(({ item }) => item))}
          style={styles.frame}
        >
          <View style={[styles.niche, UNMIRRORED]}>
            {spread.map(({ item, x, y, width, height, turn }) => (
              <PiecePhoto
                key={item.id}
                item={item}
                variant={spread.length > 3 ? 'thumb' : 'full'}
                style={[
                  styles.piece,
                  {
                    left: `${x}%`,
                    top: `${y}%`,
                    width: `${width}%`,
                    height: `${height}%`,
                    transform: [{ rotate: `${turn}deg` }],
                  },
                ]}
              />
            ))}
          </View>
        </View>
      )}
      <Figures figures={coverFigures(review, format)} />
    </View>
  );
}

const WIDEST_ARCH = 400;
const arch = { borderTopLeftRadius: '50%', borderTopRightRadius: '50%' };

const styles = StyleSheet.create({
  cover: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
    gap: space.xl,
    borderRadius: PANEL_RADIUS,
    backgroundColor: COVER.ground,
  },
  frame: {
    ...arch,
    width: '100%',
    maxWidth: WIDEST_ARCH,
    alignSelf: 'center',
    padding: 5,
    borderWidth: 1,
    borderColor: COVER.gold,
  },
  niche: { ...arch, aspectRatio: 1, backgroundColor: COVER.niche },
  piece: { position: 'absolute' },
  ink: { color: COVER.ink },
  gold: { color: COVER.gold },
});
