import { plural, t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DeclutterReview } from '@/data/declutter/reads';
import { wornInstead } from '@/domain/declutter/candidates';
import type { Item } from '@/domain/item/item';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { Photo } from '@/parts/photo/Photo';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { availabilityLabel } from '@/text/availability';
import { costPerWearText } from '@/text/figures';
import { itemName } from '@/text/itemName';
import { sentences } from '@/text/lists';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/layout';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { MAX_WIDTH, RADIUS, themedStyles, TILE_ASPECT } from '@/ui/theme';

import { unwornReason } from './unwornReason';

const ALTERNATIVES = 6;
const PHOTO_SHARE_OF_WIDTH = 0.46;

/** One item and the evidence about it. */
export function Candidate({ item, review }: { item: Item; review: DeclutterReview }): ReactElement {
  const styles = useStyles();
  const flexBasis = 120 * useTextScale();
  const format = useFormat();
  const today = useToday();
  const photoWidth =
    Math.min(useWindowDimensions().width, MAX_WIDTH.reading) * PHOTO_SHARE_OF_WIDTH;
  const instead = useMemo(
    () => wornInstead(item, review.catalog, review.outfits, today).slice(0, ALTERNATIVES),
    [item, review, today],
  );
  const cost = costPerWearText(item, format);
  // Its figures would only repeat that, and its cost per wear is its price.
  const isNeverWorn = item.wearCount === 0;
  return (
    <Column gap="lg">
      <Row gap="lg" wrap>
        <Photo
          photoId={item.photoId}
          variant="full"
          label={itemName(item)}
          fit="contain"
          style={[styles.photo, { width: photoWidth }]}
        />
        <Column gap="sm" aria-live="polite" style={[styles.words, { flexBasis }]}>
          {item.favorite && <Badge text={t`Favorite`} />}
          {item.availability !== 'at-hand' && <Badge text={availabilityLabel(item.availability)} />}
          <Text variant="title" level={2}>
            {itemName(item)}
          </Text>
          {item.brand !== '' && <Text variant="label">{item.brand}</Text>}
          <Text variant="detail" tone="muted">
            {sentences(unwornReason(item, today), isNeverWorn && cost && t`Bought for ${cost}.`)}
          </Text>
        </Column>
      </Row>
      {!isNeverWorn && (
        <Stats
          stats={[
            {
              label: t`Last worn`,
              value: item.lastWorn ? format.day(item.lastWorn) : t`Not logged`,
            },
            { label: t`Wears`, value: format.number(item.wearCount) },
            { label: t`Cost per wear`, value: cost ?? t`No price` },
          ]}
        />
      )}
      <Column gap="sm">
        <Text variant="label" level={3}>{t`Worn instead`}</Text>
        {instead.length === 0 ? (
          <Text
            variant="detail"
            tone="muted"
          >{t`You have worn nothing else from its category in that time.`}</Text>
        ) : (
          <ItemStrip
            entries={instead.map(({ item, count }) => ({
              item,
              note: plural(count, { one: '# wear since', other: '# wears since' }),
            }))}
          />
        )}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { aspectRatio: TILE_ASPECT, borderRadius: RADIUS, backgroundColor: colors.backdrop },
  words: { flexGrow: 1, flexShrink: 1 },
}));
