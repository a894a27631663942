import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import {
  Fragment,
  useDeferredValue,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';

import { setFavorite } from '@/data/items/commands';
import type { Item } from '@/domain/item/item';
import { MissingItem } from '@/parts/item/MissingItem';
import { useCommand } from '@/state/useCommand';
import { useItem } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen, type ScrollHandle } from '@/ui/Screen';

import { FactSheet, type Fact } from './FactSheet';
import { ItemActions } from './ItemActions';
import { ItemFacts } from './ItemFacts';
import { ItemFooter } from './ItemFooter';
import { ItemPhoto } from './ItemPhoto';
import { MorePhotos } from './MorePhotos';
import { NextSteps } from './NextSteps';
import { Removal } from './Removal';
import { Swipe } from './Swipe';
import { useStepping } from './useStepping';
import { WearStats } from './WearStats';

interface ItemScreenProps {
  /** Ways to change the cut-out. */
  PhotoTools: ComponentType<{ item: Item; onChanged: () => void }>;
  /** What other features have to say about the item. */
  Sections: ComponentType<{ item: Item }>;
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
  const scroller = useRef<ScrollHandle>(null);
  // The rows at the end change what is at the top.
  const showTop = (): void => scroller.current?.scrollTo({ y: 0, animated: false });
  // In a browser, a scroll view fills only the ref that it was first drawn with.
  if (item === undefined) return <Screen title="" scrollRef={scroller} />;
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
      scrollRef={scroller}
      footer={<ItemFooter item={item} stepping={stepping} />}
    >
      <Swipe onPrevious={stepping?.onPrevious} onNext={stepping?.onNext}>
        <Column key={id}>
          <Removal item={item} />
          <ItemPhoto item={item} />
          <MorePhotos item={item} />
          <WearStats item={item} />
          <NextSteps item={item} />
          <ItemFacts item={item} onEdit={setEdited} />
        </Column>
      </Swipe>
      <Fragment key={id}>
        {isWhole && (
          <>
            <Sections item={item} />
            <PhotoTools item={item} onChanged={showTop} />
            <ItemActions item={item} onRename={() => setEdited('name')} onArchived={showTop} />
          </>
        )}
        {edited && <FactSheet item={item} fact={edited} onClose={() => setEdited(undefined)} />}
      </Fragment>
    </Screen>
  );
}
