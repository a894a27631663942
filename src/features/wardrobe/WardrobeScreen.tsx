import { plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { FREE_LIMITS } from '@/domain/billing/limits';
import type { Item } from '@/domain/item/item';
import { ItemGrid, openItem } from '@/parts/item/ItemGrid';
import { useIsPremium } from '@/state/entitlement';
import { useCollections, useItemCount } from '@/state/wardrobe';
import { itemCount as countText } from '@/text/counts';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';

import { AddButtons } from './AddButtons';
import { AwayNotices } from './AwayNotices';
import { FieldChips, MarkChips } from './FilterChips';
import { NothingShown } from './NothingShown';
import { SearchRow } from './SearchRow';
import { SeasonNotice } from './SeasonNotice';
import { useAwayNote } from './useAwayNote';
import { useSelectedItems, useSelection } from './useSelection';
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

const NO_ITEMS: Item[] = [];

function counterText(count: number, isPremium: boolean): string {
  const limit = FREE_LIMITS.items;
  return isPremium ? countText(count) : t`${count}/${limit} items`;
}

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
  const sortNote = useSortNote(view.sort);
  const awayNote = useAwayNote(view.filters);
  const { items } = view;
  const { selected, hiddenCount } = useSelectedItems(selection, items, view.catalog);

  const title = t`Wardrobe`;
  const links = (
    <>
      <Button label={t`Collections`} variant="quiet" onPress={() => router.push('/collections')} />
      <IconButton label={t`Settings`} icon={Settings} onPress={() => router.push('/settings')} />
    </>
  );
  if (itemCount === undefined) return <Screen kind="tab" width="wide" title={title} />;
  const counter = counterText(itemCount, isPremium);
  if (itemCount === 0) {
    return (
      <Screen kind="tab" width="wide" title={title} subtitle={counter} actions={links}>
        {banners}
        <EmptyState
          icon={Shirt}
          title={t`Add your first item`}
          message={t`One photo is all it takes. It never leaves this device.`}
        >
          <AddButtons itemCount={0} />
          {whenEmpty}
        </EmptyState>
      </Screen>
    );
  }

  const shownCount = items?.length ?? 0;
  // Just after launch the grid holds only its first page, which is not "all" to select or step through.
  const isPartial = view.catalog === undefined && shownCount < itemCount;
  const selectedCount = selected?.length ?? 0;
  const shownCounter = view.isNarrowed && items ? t`${shownCount} shown · ${counter}` : counter;
  const showEverything = (): void => {
    view.clear();
    leaveCollection();
  };
  return (
    <Screen
      kind="tab"
      width="wide"
      scroll={false}
      title={selected ? plural(selectedCount, { one: '# selected', other: '# selected' }) : title}
      subtitle={
        hiddenCount > 0
          ? plural(hiddenCount, {
              one: '# of them not shown here',
              other: '# of them not shown here',
            })
          : shownCounter
      }
      actions={
        selected ? (
          <>
            <Button
              label={t`Select all`}
              variant="quiet"
              disabled={isPartial}
              onPress={() => selection.add(items ?? [])}
            />
            <Button label={t`Done`} variant="quiet" onPress={selection.stop} />
          </>
        ) : (
          links
        )
      }
      toolbar={
        <>
          <SearchRow
            view={view}
            itemCount={itemCount}
            onSelect={selected ? undefined : () => selection.add([])}
          />
          <FieldChips view={view} />
          {collection && (
            <Notice icon={Bookmark} message={collection.name}>
              <Button label={t`Show all`} variant="quiet" onPress={leaveCollection} />
            </Notice>
          )}
        </>
      }
      footer={selected && <SelectionActions items={selected} onDone={selection.stop} />}
    >
      <ItemGrid
        items={items ?? NO_ITEMS}
        groups={view.groups}
        viewKey={JSON.stringify([
          view.query,
          view.filters,
          view.sort,
          view.grouping,
          collection?.id,
        ])}
        header={
          // These chips scroll away, which leaves the grid its room.
          <Column gap="sm" style={{ marginTop: -space.xs, paddingBottom: space.sm }}>
            <MarkChips view={view} />
            <AwayNotices view={view} />
            {view.catalog && !view.isNarrowed && <SeasonNotice catalog={view.catalog} />}
            {banners}
          </Column>
        }
        empty={items && <NothingShown view={view} onShowEverything={showEverything} />}
        noteFor={sortNote ?? awayNote}
        selectedIds={selection.ids}
        onPress={selected ? selection.toggle : isPartial ? openItem : undefined}
        onLongPress={selection.toggle}
      />
    </Screen>
  );
}
