import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemCollections } from '@/features/collections/ItemCollections';
import { WearHistory } from '@/features/insights/WearHistory';
import { ItemScreen } from '@/features/item/ItemScreen';
import { CleanBackground } from '@/features/recognition/CleanBackground';

function Sections({ item }: { item: Item }): ReactElement {
  return (
    <>
      <ItemCollections item={item} />
      <WearHistory item={item} />
    </>
  );
}

export default function ItemRoute(): ReactElement {
  return <ItemScreen PhotoTools={CleanBackground} Sections={Sections} />;
}
