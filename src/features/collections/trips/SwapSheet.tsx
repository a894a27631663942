import { t } from '@lingui/core/macro';
import Shirt from 'lucide-react-native/icons/shirt';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Store } from '@/data/store';
import type { Item } from '@/domain/item/item';
import type { Collection } from '@/domain/outfit/collection';
import type { Occasion } from '@/domain/suggestions/occasions';
import { swapsFor } from '@/domain/trip/swaps';
import type { Trip } from '@/domain/trip/trip';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useCommand } from '@/state/useCommand';
import { useTags } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { searchItems } from '@/text/search';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { MAX_WIDTH, space } from '@/ui/theme';

import { useTripHabits } from './useTrip';

export interface Swap {
  piece: Item;
  /** What it is worn with. */
  companyIds: readonly string[];
  occasion?: Occasion;
  /** Null leaves the piece out. */
  write: (store: Store, to: string | null) => Promise<void>;
}

interface SwapSheetProps {
  list: Collection;
  trip: Trip | null;
  swap: Swap;
  onClose: () => void;
}

export function swapLabel(item: Item): string {
  const name = itemName(item);
  return t`Swap ${name}`;
}

export function SwapSheet({ list, trip, swap, onClose }: SwapSheetProps): ReactElement {
  const habits = useTripHabits(trip?.startsOn);
  const tags = useTags();
  const [query, setQuery] = useState('');
  const { run } = useCommand();
  const weather = trip?.weather;
  const options = useMemo(() => {
    if (habits === undefined) return [];
    const brief = { weather: weather ?? habits.weather, occasion: swap.occasion };
    return swapsFor(habits, swap.piece, swap.companyIds, brief);
  }, [habits, swap, weather]);
  const found = useMemo(() => searchItems(options, tags ?? [], query), [options, tags, query]);
  const noteFor = useCallback(
    (item: Item) => (list.itemIds.includes(item.id) ? t`✓ On the list` : undefined),
    [list.itemIds],
  );
  const swapFor = async (to: string | null): Promise<void> => {
    if ((await run((store) => swap.write(store, to))).ok) onClose();
  };
  const whyNone = options.length > 0 ? t`No matches` : t`Nothing else like it is at hand`;

  return (
    <Sheet
      title={swapLabel(swap.piece)}
      scroll={false}
      footer={<Button label={t`Leave it out`} variant="secondary" onPress={() => swapFor(null)} />}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <ItemGrid
        items={found}
        viewKey={query}
        maxWidth={MAX_WIDTH.reading}
        noteFor={noteFor}
        empty={habits && <EmptyState icon={Shirt} title={whyNone} />}
        onPress={(item) => void swapFor(item.id)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
