import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemCollections } from '@/features/collections/ItemCollections';
import { WearHistoryRow } from '@/features/insights/history/WearHistoryRow';
import { ItemScreen } from '@/features/item/ItemScreen';
import { MendRow } from '@/features/mend/MendRow';
import { CleanBackground } from '@/features/recognition/CleanBackground';

function PhotoTools({ item, onChanged }: { item: Item; onChanged: () => void }): ReactElement {
  return (
    <CleanBackground item={item} onChanged={onChanged}>
      <MendRow item={item} onMended={onChanged} />
    </CleanBackground>
  );
}

function Sections({ item }: { item: Item }): ReactElement {
  return (
    <>
      <WearHistoryRow item={item} />
      <ItemCollections item={item} />
    </>
  );
}

export default function ItemRoute(): ReactElement {
  return <ItemScreen PhotoTools={PhotoTools} Sections={Sections} />;
}
