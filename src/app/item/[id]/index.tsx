import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemCollections } from '@/features/collections/ItemCollections';
import { WearHistory } from '@/features/insights/WearHistory';
import { ItemScreen } from '@/features/item/ItemScreen';
import { MendButton } from '@/features/mend/MendButton';
import { CleanBackground } from '@/features/recognition/CleanBackground';
import { Row } from '@/ui/layout';

function PhotoTools({ item }: { item: Item }): ReactElement {
  if (item.originalPhotoId === null) return <CleanBackground item={item} />;
  return (
    <Row wrap gap="none" justify="center">
      <MendButton key={item.id} item={item} />
      <CleanBackground item={item} />
    </Row>
  );
}

function Sections({ item }: { item: Item }): ReactElement {
  return (
    <>
      <ItemCollections item={item} />
      <WearHistory item={item} />
    </>
  );
}

export default function ItemRoute(): ReactElement {
  return <ItemScreen PhotoTools={PhotoTools} Sections={Sections} />;
}
