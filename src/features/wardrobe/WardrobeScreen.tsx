import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';

import { FREE_LIMITS } from '@/domain/billing/limits';
import type { Item } from '@/domain/item/item';
import { countOf } from '@/domain/text';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useIsPremium } from '@/state/entitlement';
import { useCollections, useItemCount } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';

import { AddButtons } from './AddButtons';
import { FilterChips } from './FilterChips';
import { NothingShown } from './NothingShown';
import { SortButton } from './SortButton';
import { useSelection } from './useSelection';
import { useSortNote } from './useSortNote';
import { useWardrobeView } from './useWardrobeView';

interface WardrobeScreenProps {
  /** Notices above the grid. */
  banners: ReactNode;
  /** More ways to fill an empty wardrobe. */
  whenEmpty: ReactNode;
  SelectionActions: ComponentType<{ items: Item[]; onDone: () => void }>;
}

const leaveCollection = (): void => void router.setParams({ collection: undefined });

export function WardrobeScreen({
  banners,
  whenEmpty,
  SelectionActions,
}: WardrobeScreenProps): ReactElement {
  const params = useLocalSearchParams<{ collection?: string }>();
  const collection = useCollections(params.collection !== undefined)?.find(
    ({ id }) => id === params.collection,
  );
  const view = useWardrobeView(collection);
  const itemCount = useItemCount();
  const isPremium = useIsPremium();
  const selection = useSelection();
  const noteFor = useSortNote(view.sort);
  const { items } = view;
  // Picks add up across searches and filters.
  const selected = useMemo(
    () =>
      selection.ids && (view.catalog ?? items ?? []).filter((item) => selection.ids?.has(item.id)),
    [view.catalog, items, selection.ids],
  );
  const hiddenCount = selected
    ? selected.length - (items ?? []).filter((item) => selection.ids?.has(item.id)).length
    : 0;

  const links = (
    <>
      <IconButton label="Collections" icon={Bookmark} onPress={() => router.push('/collections')} />
      <IconButton label="Settings" icon={Settings} onPress={() => router.push('/settings')} />
    </>
  );
  if (itemCount === undefined) return <Screen kind="tab" width="wide" title="Wardrobe" />;
  const counter = isPremium
    ? countOf(itemCount, 'item')
    : `${itemCount}/${FREE_LIMITS.items} items`;
  if (itemCount === 0) {
    return (
      <Screen kind="tab" width="wide" title="Wardrobe" subtitle={counter} actions={links}>
        {banners}
        <EmptyState
          icon={Shirt}
          title="Add your first item"
          message="One photo is all it takes. It never leaves this device."
        >
          <AddButtons itemCount={0} />
          {whenEmpty}
        </EmptyState>
      </Screen>
    );
  }

  const shownCounter = view.isNarrowed && items ? `${items.length} shown · ${counter}` : counter;
  const showEverything = (): void => {
    view.clear();
    leaveCollection();
  };
  return (
    <Screen
      kind="tab"
      width="wide"
      scroll={false}
      title={selected ? `${selected.length} selected` : 'Wardrobe'}
      subtitle={hiddenCount > 0 ? `${hiddenCount} of them not shown here` : shownCounter}
      actions={
        selected ? (
          <>
            <Button label="Select all" variant="quiet" onPress={() => selection.add(items ?? [])} />
            <Button label="Done" variant="quiet" onPress={selection.stop} />
          </>
        ) : (
          <>
            <IconButton label="Select" icon={CircleCheck} onPress={() => selection.add([])} />
            {links}
          </>
        )
      }
      toolbar={
        <>
          <Row gap="none" style={{ marginRight: -space.md }}>
            <SearchField value={view.query} onChangeText={view.setQuery} />
            <IconButton
              label="Do I already own this?"
              icon={ScanSearch}
              onPress={() => router.push('/similar')}
            />
            <SortButton sort={view.sort} onChoose={view.chooseSort} />
          </Row>
          <FilterChips view={view} />
          {collection && (
            <Notice icon={Bookmark} message={collection.name}>
              <Button label="Show all" variant="quiet" onPress={leaveCollection} />
            </Notice>
          )}
        </>
      }
      footer={selected && <SelectionActions items={selected} onDone={selection.stop} />}
    >
      {items && (
        <ItemGrid
          items={items}
          viewKey={JSON.stringify([view.query, view.filters, view.sort, collection?.id])}
          header={
            <Column gap="sm" style={{ paddingBottom: space.sm }}>
              {banners}
            </Column>
          }
          empty={<NothingShown view={view} onShowEverything={showEverything} />}
          noteFor={noteFor}
          selectedIds={selection.ids}
          onPress={selected && selection.toggle}
          onLongPress={selection.toggle}
        />
      )}
      {!selected && <AddButtons floating itemCount={itemCount} />}
    </Screen>
  );
}
