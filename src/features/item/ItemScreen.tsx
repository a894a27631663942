import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { setFavorite } from '@/data/items/commands';
import { itemName, newSince, unwornState, type Item } from '@/domain/item';
import { ARCHIVE_ICONS } from '@/parts/item/ArchiveSheet';
import { MissingItem } from '@/parts/item/MissingItem';
import { Photo } from '@/parts/photo/Photo';
import { PhotoViewer } from '@/parts/photo/PhotoViewer';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useItem } from '@/state/wardrobe';
import { Badge } from '@/ui/Badge';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { RADIUS, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { WearButton } from './WearButton';
import { WearStats } from './WearStats';

type ItemPart = ComponentType<{ item: Item }>;

interface ItemScreenProps {
  /** Tools under the photo. */
  PhotoTools: ItemPart;
  /** What other features have to say about the item. */
  Sections: ItemPart;
}

const UNWORN_BADGES = { new: 'New', 'never-worn': 'Never worn' };

function ItemPhoto({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const unworn = unwornState(item, newSince(useToday()));
  const [isViewing, setViewing] = useState(false);
  return (
    <>
      <Touchable
        label="View photo full screen"
        style={[styles.photo, { height: Math.max(240, height * 0.44) }]}
        onPress={() => setViewing(true)}
      >
        <Photo
          photoId={item.photoId}
          variant="full"
          fit="contain"
          style={StyleSheet.absoluteFill}
        />
        {unworn && (
          <View style={styles.badge}>
            <Badge text={UNWORN_BADGES[unworn]} />
          </View>
        )}
      </Touchable>
      {isViewing && (
        <PhotoViewer
          photoId={item.photoId}
          label={itemName(item)}
          onClose={() => setViewing(false)}
        />
      )}
    </>
  );
}

export function ItemScreen({ PhotoTools, Sections }: ItemScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useItem(id);
  const format = useFormat();
  const command = useCommand();
  if (item === undefined) return <Screen title="" />;
  if (item === null) return <MissingItem />;

  return (
    <Screen
      title={itemName(item)}
      actions={
        <IconButton
          role="checkbox"
          label="Favorite"
          aria-checked={item.favorite}
          icon={Heart}
          tone={item.favorite ? 'accent' : 'ink'}
          filled={item.favorite}
          onPress={() => command.run((store) => setFavorite(store, [id], !item.favorite))}
        />
      }
      footer={
        <Row wrap>
          <Button
            label="Edit"
            variant="secondary"
            icon={Pencil}
            onPress={() => router.navigate(`/item/${id}/edit`)}
          />
          <WearButton item={item} />
        </Row>
      }
    >
      <Column>
        {item.archiveReason && item.archivedOn && (
          <Notice
            icon={ARCHIVE_ICONS[item.archiveReason]}
            message={`Removed from wardrobe: ${item.archiveReason} on ${format.day(item.archivedOn)}`}
          />
        )}
        <ItemPhoto item={item} />
        <PhotoTools item={item} />
        <WearStats item={item} />
        <ItemFacts item={item} />
      </Column>
      <Sections item={item} />
      <ItemActions item={item} />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.tile },
  badge: { position: 'absolute', left: space.md, top: space.md },
}));
