import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { countUndescribedItems } from '@/data/recognition/reads';
import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Descriptor } from '@/domain/recognition/descriptor';
import { SimilarTile } from '@/parts/item/SimilarTile';
import { PreparedPhotoImage } from '@/parts/photo/PreparedPhotoImage';
import { useRead } from '@/state/useRead';
import { useSimilarItems } from '@/state/useRecognition';
import { Section } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { RADIUS, space, themedStyles } from '@/ui/theme';

interface MatchesProps {
  photo: PreparedPhoto;
  descriptor: Descriptor;
}

export function Matches({ photo, descriptor }: MatchesProps): ReactElement {
  const styles = useStyles();
  const items = useSimilarItems(descriptor);
  const waiting = useRead(['undescribed-items'], countUndescribedItems, {
    areas: ['wardrobe', 'descriptors'],
  });
  return (
    <>
      <PreparedPhotoImage
        photo={photo}
        variant="full"
        fit="contain"
        label={t`Your photo`}
        style={styles.photo}
      />
      {waiting !== undefined && waiting > 0 && (
        <Notice
          message={plural(waiting, {
            one: 'Still looking through # item, so the matches may change.',
            other: 'Still looking through # items, so the matches may change.',
          })}
        />
      )}
      {waiting === 0 && items?.length === 0 && (
        <Notice
          message={t`There is nothing to compare it with yet. Add some of your clothes first.`}
        />
      )}
      {items !== undefined && items.length > 0 && (
        <Section
          title={t`Your closest items`}
          footnote={t`Most alike first, by color, print and cut. Similar does not mean the same.`}
        >
          <View style={styles.grid}>
            {items.map((item) => (
              <View key={item.id} style={styles.cell}>
                <SimilarTile item={item} />
              </View>
            ))}
          </View>
        </Section>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { height: 180, borderRadius: RADIUS, backgroundColor: colors.tile },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
}));
