import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clearLeader } from '@/domain/insights/findings';
import type { RepeatedOutfit, YearReview } from '@/domain/insights/year';
import { Collage, describeItems } from '@/parts/outfit/Collage';
import { dayCount, wearCount } from '@/text/counts';
import { COVER } from '@/ui/coverColors';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { goneNote } from '../notes';
import { Chapter, PANEL_RADIUS } from './Chapter';
import { Portrait } from './Portrait';

const PIECES = 7;
const OUTFITS = 3;

export function MostWornPieces({ review }: { review: YearReview }): ReactElement | null {
  const pieces = review.pieces.slice(0, PIECES);
  if (pieces.length === 0) return null;
  const lead = clearLeader(pieces, (item) => item.loggedWears);
  const others = pieces.filter((item) => item !== lead).slice(0, PIECES - 1);
  const days = lead?.loggedWears ?? 0;
  return (
    <Chapter
      title={t`Most worn`}
      finding={
        lead &&
        plural(days, {
          one: 'One piece came along on # day.',
          other: 'One piece came along on # days.',
        })
      }
    >
      {lead && (
        <Row justify="center">
          <Portrait item={lead} notes={[wearCount(days), goneNote(lead)]} width="62%" isLarge />
        </Row>
      )}
      <Row wrap gap="md" align="flex-start" justify="center">
        {others.map((item) => (
          <Portrait
            key={item.id}
            item={item}
            notes={[wearCount(item.loggedWears), goneNote(item)]}
            width="30%"
          />
        ))}
      </Row>
    </Chapter>
  );
}

function Look({ outfit, isLarge }: { outfit: RepeatedOutfit; isLarge?: boolean }): ReactElement {
  return (
    <Column gap="sm" style={isLarge ? styles.large : styles.small}>
      <View accessible role="img" aria-label={describeItems(outfit.items)}>
        <Collage items={outfit.items} variant={isLarge ? 'full' : 'thumb'} style={styles.collage} />
      </View>
      <Text variant={isLarge ? 'title' : 'caption'} tone={isLarge ? 'ink' : 'muted'} center>
        {dayCount(outfit.days)}
      </Text>
    </Column>
  );
}

export function MostWornOutfits({ review }: { review: YearReview }): ReactElement | null {
  const [first, ...others] = review.outfits.slice(0, OUTFITS);
  if (first === undefined) return null;
  return (
    <Chapter title={t`Most worn outfits`} finding={t`The looks you came back to.`}>
      <Row justify="center">
        <Look outfit={first} isLarge />
      </Row>
      <Row gap="md" align="flex-start" justify="center">
        {others.map((outfit, rank) => (
          <Look key={rank} outfit={outfit} />
        ))}
      </Row>
    </Chapter>
  );
}

const styles = StyleSheet.create({
  large: { width: '100%', maxWidth: 420 },
  small: { width: '48%', maxWidth: 204, flexShrink: 1 },
  collage: { borderRadius: PANEL_RADIUS, backgroundColor: COVER.niche },
});
