import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { readNewestItems } from '@/data/items/reads';
import { Photo } from '@/parts/photo/Photo';
import { useRead } from '@/state/useRead';
import { RADIUS, space, themedStyles, TILE_ASPECT, useColors } from '@/ui/theme';

const PLACES = 5;
const HANGER = 'M25 7a5 5 0 1 1 7.5 4.3c-1.5 1-2.5 1.7-2.5 3.7L7 27.5h46L30 15';

/** The user's newest clothes on a rail, with a free hanger at the end. */
export function Rail(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const items = useRead(['rail'], (db) => readNewestItems(db, PLACES - 1));
  return (
    <View aria-hidden style={styles.closet}>
      <View style={styles.rail} />
      {Array.from({ length: PLACES }, (_, place) => {
        const item = items?.[place];
        return (
          <View key={place} style={styles.place}>
            <View style={styles.hanger}>
              <Svg width="100%" height="100%" viewBox="0 0 60 28">
                <Path
                  d={HANGER}
                  fill="none"
                  stroke={colors.accent}
                  strokeWidth={1.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
            {item ? (
              <Photo photoId={item.photoId} variant="thumb" style={styles.garment} />
            ) : (
              <View style={[styles.garment, styles.vacant]} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  closet: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: RADIUS,
    backgroundColor: colors.accentWash,
  },
  rail: {
    position: 'absolute',
    top: space.md + 4,
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.outline,
  },
  place: { flex: 1, maxWidth: 60 },
  hanger: { aspectRatio: 60 / 28 },
  garment: { aspectRatio: TILE_ASPECT, borderRadius: space.sm, backgroundColor: colors.backdrop },
  vacant: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
}));
