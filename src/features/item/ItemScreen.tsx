import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentType, ReactElement } from 'react';

import { setFavorite } from '@/data/items/commands';
import type { Item } from '@/domain/item/item';
import { ARCHIVE_ICONS } from '@/parts/item/ArchiveSheet';
import { MissingItem } from '@/parts/item/MissingItem';
import { useFormat } from '@/state/locale';
import { useCommand } from '@/state/useCommand';
import { useItem } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemPhoto } from './ItemPhoto';
import { WearButton } from './WearButton';
import { WearStats } from './WearStats';

type ItemPart = ComponentType<{ item: Item }>;

interface ItemScreenProps {
  /** Tools under the photo. */
  PhotoTools: ItemPart;
  /** What other features have to say about the item. */
  Sections: ItemPart;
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
            grow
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
