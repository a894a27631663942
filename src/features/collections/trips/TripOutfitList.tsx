import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { Store } from '@/data/store';
import { saveTrip } from '@/data/trips/commands';
import { isActive } from '@/domain/item/item';
import { indexById, itemsWithIds } from '@/domain/item/lookup';
import type { OpenCollection } from '@/domain/outfit/collection';
import { slotsOf, swapped, type Slot, type Trip, type TripOutfits } from '@/domain/trip/trip';
import { useFormat } from '@/state/locale';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ItemPickerSheet } from '../ItemPickerSheet';
import { OutfitRow } from './OutfitRow';
import { SwapSheet, type Swap } from './SwapSheet';
import { slotTitle } from './tripText';

interface TripOutfitListProps {
  list: OpenCollection;
  trip: Trip;
  outfits: TripOutfits;
}

export function TripOutfitList({ list, trip, outfits }: TripOutfitListProps): ReactElement {
  const format = useFormat();
  const [swap, setSwap] = useState<Swap>();
  const [growing, setGrowing] = useState<Slot>();
  const { run, busy } = useCommand();
  const idsIn = ({ key }: Slot): readonly string[] => outfits[key] ?? [];
  const write = (store: Store, { key }: Slot, ids: readonly string[]): Promise<void> =>
    saveTrip(store, list.id, trip, { ...outfits, [key]: ids });
  const choose = async (slot: Slot, ids: readonly string[]): Promise<void> => {
    if ((await run((store) => write(store, slot, ids))).ok) setGrowing(undefined);
  };

  return (
    <Column gap="sm">
      <Text variant="caption" tone="muted">{t`Tap a piece to swap it.`}</Text>
      {slotsOf(trip).map((slot) => (
        <OutfitRow
          key={slot.key}
          slot={slot}
          items={itemsWithIds(indexById(list.items), idsIn(slot)).filter(isActive)}
          onAdd={() => setGrowing(slot)}
          onSwap={(piece) =>
            setSwap({
              piece,
              companyIds: idsIn(slot),
              occasion: slot.occasion,
              write: (store, to) => write(store, slot, swapped(idsIn(slot), piece.id, to)),
            })
          }
        />
      ))}
      {swap && <SwapSheet list={list} trip={trip} swap={swap} onClose={() => setSwap(undefined)} />}
      {growing && (
        <ItemPickerSheet
          title={slotTitle(growing, format)}
          initialIds={idsIn(growing)}
          onClose={() => setGrowing(undefined)}
          footer={(ids) => (
            <Button label={t`Done`} busy={busy} onPress={() => choose(growing, ids)} />
          )}
        />
      )}
    </Column>
  );
}
