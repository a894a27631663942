import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { itemsByChange } from '@/domain/outfit/dayRecord';
import type { WornOutfit } from '@/domain/outfit/outfit';
import { AvailabilityButtons } from '@/parts/availability/AvailabilityButtons';
import { CardHeading } from '@/parts/day/CardHeading';
import { DayPhoto } from '@/parts/day/DayPhoto';
import { DayPhotoButton } from '@/parts/day/DayPhotoButton';
import type { DayPhotos } from '@/parts/day/useDayPhotos';
import { Collage, describeItems } from '@/parts/outfit/Collage';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface WornCardProps {
  outfit: WornOutfit;
  photoId: string | undefined;
  photos: DayPhotos;
  /** Further icon buttons. */
  actions: ReactNode;
}

/** What a logged day holds, kept low so that the closet stays in view. */
export function WornCard({ outfit, photoId, photos, actions }: WornCardProps): ReactElement {
  const { date, note, items } = outfit;
  const isToday = useToday().day === date;
  const changes = itemsByChange(outfit);
  return (
    <Column gap="xs" testID="worn">
      <CardHeading title={isToday ? t`Worn today` : t`Worn that day`}>
        {actions}
        <DayPhotoButton day={date} hasPhoto={photoId !== undefined} photos={photos} />
        <IconButton
          label={t`Edit outfit`}
          icon={Pencil}
          onPress={() => router.push(`/outfit/${date}`)}
        />
      </CardHeading>
      <Row wrap align="stretch">
        {photoId !== undefined && (
          <View style={styles.picture}>
            <DayPhoto day={date} photoId={photoId} />
          </View>
        )}
        {changes.map((pieces, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={describeItems(pieces)}
            style={styles.picture}
          >
            <Collage items={pieces} />
          </View>
        ))}
        <Column gap="xs" justify="space-between" style={styles.details}>
          <Text variant="caption" tone={note === '' ? 'muted' : 'ink'} numberOfLines={2}>
            {note || describeItems(items)}
          </Text>
          <AvailabilityButtons items={items} />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { width: 82 },
  // Beside one picture, and under several.
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
