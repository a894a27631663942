import { t } from '@lingui/core/macro';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';

import { setPacked } from '@/data/collections/commands';
import { swapTripPiece, unpackAll } from '@/data/trips/commands';
import { isAtHand } from '@/domain/item/availability';
import { isActive, type Item } from '@/domain/item/item';
import { packingProgress, type OpenCollection } from '@/domain/outfit/collection';
import type { TripDetails } from '@/domain/trip/trip';
import { ItemRow } from '@/parts/item/ItemRow';
import { useCommand } from '@/state/useCommand';
import { availabilityLabel } from '@/text/availability';
import { Button, IconButton } from '@/ui/Button';
import { List } from '@/ui/Card';
import { ProgressBar } from '@/ui/ProgressBar';

import { ByCategory } from '../ByCategory';
import { Lines } from './Lines';
import { swapLabel, SwapSheet, type Swap } from './SwapSheet';
import { TickRow } from './TickRow';
import type { NewLine } from './useNewLine';

interface ChecklistProps {
  list: OpenCollection;
  details: TripDetails;
  newLine: NewLine;
}

export function Checklist({ list, details, newLine }: ChecklistProps): ReactElement {
  const [swap, setSwap] = useState<Swap>();
  const { run } = useCommand();
  const { packed, total } = packingProgress(list);

  const swapEverywhere = (piece: Item): void => {
    const outfits = Object.values(details.outfits).filter((ids) => ids.includes(piece.id));
    setSwap({
      piece,
      companyIds: [...new Set(outfits.flat())],
      write: (store, to) => swapTripPiece(store, list.id, piece.id, to),
    });
  };
  const renderRow = (item: Item): ReactElement => (
    <TickRow
      key={item.id}
      isPacked={list.packedIds.includes(item.id)}
      setPacked={(store, isPacked) => setPacked(store, list.id, [item.id], isPacked)}
      action={
        <IconButton
          label={swapLabel(item)}
          icon={ArrowLeftRight}
          tone="muted"
          onPress={() => swapEverywhere(item)}
        />
      }
    >
      {(checkbox) => (
        <ItemRow
          item={item}
          detail={isAtHand(item) ? undefined : availabilityLabel(item.availability)}
          {...checkbox}
        />
      )}
    </TickRow>
  );

  return (
    <>
      {total > 0 && <ProgressBar label={t`Packed`} share={packed / total} />}
      <ByCategory items={list.items.filter(isActive)}>
        {(group) => <List>{group.map(renderRow)}</List>}
      </ByCategory>
      <Lines listId={list.id} lines={details.lines} newLine={newLine} />
      {packed > 0 && (
        <Button
          label={t`Untick everything`}
          variant="quiet"
          onPress={() => run((store) => unpackAll(store, list.id))}
        />
      )}
      {swap && (
        <SwapSheet list={list} trip={details.trip} swap={swap} onClose={() => setSwap(undefined)} />
      )}
    </>
  );
}
