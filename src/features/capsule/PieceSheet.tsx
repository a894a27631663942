import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { useState, type ReactElement } from 'react';

import { dropPiece, togglePin, type CapsuleDraft } from '@/domain/capsule/draft';
import { hasEnoughHistory } from '@/domain/capsule/propose';
import type { Item } from '@/domain/item/item';
import { ItemRow } from '@/parts/item/ItemRow';
import { useFormat } from '@/state/locale';
import { wearCount } from '@/text/counts';
import { shareText } from '@/text/figures';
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
  const rest = shareText(daysWithout / material.days.length, format);
  const apply = (edited: CapsuleDraft): void => {
    capsule.edit(edited);
    onClose();
  };
  return (
    <Sheet title={itemName(item)} onClose={onClose}>
      <List>
        <ItemRow item={item} detail={wearCount(item.wearCount)} />
      </List>
      <List>
        <ListRow
          title={isPinned ? t`Unpin` : t({ message: 'Pin', context: 'verb' })}
          detail={isPinned ? t`Let the next proposal decide.` : t`Keep it in every new proposal.`}
          icon={isPinned ? PinOff : Pin}
          trailing={null}
          onPress={() => apply(togglePin(draft, item.id))}
        />
        <ListRow
          title={t`Swap`}
          detail={t`Choose another from its category.`}
          icon={ArrowLeftRight}
          onPress={() => setSwapping(true)}
        />
        <ListRow
          title={t({ message: 'Drop', context: 'leave out of a capsule' })}
          detail={
            hasEnoughHistory(material)
              ? t`The rest cover ${rest} of your days.`
              : t`Leave it out of this capsule.`
          }
          icon={CircleMinus}
          trailing={null}
          onPress={() => apply(dropPiece(draft, item.id))}
        />
      </List>
    </Sheet>
  );
}
