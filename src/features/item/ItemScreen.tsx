import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { Fragment, useDeferredValue, useState, type ComponentType, type ReactElement } from 'react';

import { setFavorite } from '@/data/items/commands';
import type { Item } from '@/domain/item/item';
import { MissingItem } from '@/parts/item/MissingItem';
import { useCommand } from '@/state/useCommand';
import { useItem } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { FactSheet, type Fact } from './FactSheet';
import { ItemActions } from './ItemActions';
import { ItemAvailability } from './ItemAvailability';
import { ItemFacts } from './ItemFacts';
import { ItemFooter } from './ItemFooter';
import { ItemPhoto } from './ItemPhoto';
import { MorePhotos } from './MorePhotos';
import { Removal } from './Removal';
import { Swipe } from './Swipe';
import { useStepping } from './useStepping';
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
  const stepping = useStepping(id);
  const stored = useItem(id);
  // The grid's copy stands in while the item is read, so a step never shows an empty screen.
  const item = stored === undefined ? stepping?.listed : stored;
  const [edited, setEdited] = useState<Fact>();
  // What lies below the first screenful follows a frame later.
  const isWhole = useDeferredValue(item !== undefined, false);
  const command = useCommand();
  if (item === undefined) return <Screen title="" />;
  if (item === null) return <MissingItem />;
  const { position = 1, count = 1 } = stepping ?? {};

  return (
    <Screen
      title={itemName(item)}
      subtitle={stepping && t`${position} of ${count}`}
      actions={
        <IconButton
          role="checkbox"
          label={t`Favorite`}
          aria-checked={item.favorite}
          icon={Heart}
          tone={item.favorite ? 'accent' : 'ink'}
          filled={item.favorite}
          onPress={() => command.run((store) => setFavorite(store, [id], !item.favorite))}
        />
      }
      footer={<ItemFooter item={item} stepping={stepping} />}
    >
      <Swipe onPrevious={stepping?.onPrevious} onNext={stepping?.onNext}>
        <Column key={id}>
          <Removal item={item} />
          <ItemPhoto item={item} />
          <MorePhotos item={item} />
          <PhotoTools item={item} />
          <ItemAvailability item={item} />
          <WearStats item={item} />
          <ItemFacts item={item} onEdit={setEdited} />
        </Column>
      </Swipe>
      <Fragment key={id}>
        {isWhole && <Sections item={item} />}
        {isWhole && <ItemActions item={item} />}
        {edited && <FactSheet item={item} fact={edited} onClose={() => setEdited(undefined)} />}
      </Fragment>
    </Screen>
  );
}
