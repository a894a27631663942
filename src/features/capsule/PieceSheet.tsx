import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';

import { dropPiece, togglePin, type CapsuleDraft } from '@/domain/capsule/draft';
import { hasEnoughHistory } from '@/domain/capsule/propose';
import { shareText, wearsText } from '@/domain/insights/wording';
import type { Item } from '@/domain/item/item';
import { ItemRow } from '@/parts/item/ItemRow';
import { useFormat } from '@/state/locale';
import { itemName } from '@/text/itemName';
import { List, ListRow } from '@/ui/Card';
import { Sheet } from '@/ui/Sheet';

import { PiecePicker } from './PiecePicker';
import type { Capsule } from './useCapsule';

interface PieceSheetProps {
  capsule: Capsule;
  item: Item;
  onClose: () => void;
}

/** Pin, swap or drop one piece. */
export function PieceSheet({ capsule, item, onClose }: PieceSheetProps): ReactElement {
  const format = useFormat();
  const [isSwapping, setSwapping] = useState(false);
  if (isSwapping) return <PiecePicker capsule={capsule} outgoing={item} onClose={onClose} />;

  const { draft, coverage, material } = capsule;
  const isPinned = draft.pinnedIds.includes(item.id);
  const daysWithout = coverage.days - (coverage.daysByItem.get(item.id) ?? 0);
  const apply = (edited: CapsuleDraft): void => {
    capsule.edit(edited);
    onClose();
  };
  return (
    <Sheet title={itemName(item)} onClose={onClose}>
      <List>
        <ItemRow item={item} detail={wearsText(item.wearCount, format)} />
      </List>
      <List>
        <ListRow
          title={isPinned ? 'Unpin' : 'Pin'}
          detail={isPinned ? 'Let the next proposal decide.' : 'Keep it in every new proposal.'}
          icon={isPinned ? PinOff : Pin}
          trailing={null}
          onPress={() => apply(togglePin(draft, item.id))}
        />
        <ListRow
          title="Swap"
          detail="Choose another from its category."
          icon={ArrowLeftRight}
          onPress={() => setSwapping(true)}
        />
        <ListRow
          title="Drop"
          detail={
            hasEnoughHistory(material)
              ? `The rest cover ${shareText(daysWithout / material.days.length, format)} of your days.`
              : 'Leave it out of this capsule.'
          }
          icon={CircleMinus}
          trailing={null}
          onPress={() => apply(dropPiece(draft, item.id))}
        />
      </List>
    </Sheet>
  );
}
