import { useEffect, useMemo, useState } from 'react';

import { roomFor } from '@/domain/billing/limits';
import { ARCHIVED, filterItems, isSameFilter, type Filter } from '@/domain/item/filters';
import { groupItems, type Grouping, type ItemGroup } from '@/domain/item/groups';
import type { Item } from '@/domain/item/item';
import { SORT_LOCKS, sortItems, type Sort } from '@/domain/item/sort';
import type { Tag } from '@/domain/item/tag';
import type { Collection } from '@/domain/outfit/collection';
import { isPremiumNow, useIsPremium } from '@/state/entitlement';
import { FIRST_PAGE } from '@/state/firstScreen';
import { useFormat } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { requestUnlock } from '@/state/unlock';
import { useRead } from '@/state/useRead';
import { useCatalog, useTags } from '@/state/wardrobe';
import { itemName } from '@/text/itemName';
import { searchItems } from '@/text/search';

import { useSearchAhead } from './useSearchAhead';

/** Lets the first photos appear before the whole catalog is read. */
const CATALOG_DELAY_MS = 150;
const NO_TAGS: Tag[] = [];

export interface WardrobeView {
  /** In the grid's order. Undefined until there is something to show. */
  items: Item[] | undefined;
  /** The same items under their headings, when the grid is grouped. */
  groups: ItemGroup[] | undefined;
  catalog: Item[] | undefined;
  tags: Tag[];
  query: string;
  filters: Filter[];
  sort: Sort;
  grouping: Grouping;
  isNarrowed: boolean;
  /** How many archived items would match, when nothing in the wardrobe does. */
  archivedMatches: number;
  setQuery: (query: string) => void;
  toggleFilter: (filter: Filter) => Promise<void>;
  removeFilter: (filter: Filter) => void;
  chooseSort: (sort: Sort) => Promise<void>;
  setGrouping: (grouping: Grouping) => void;
  clear: () => void;
}

/** The catalog, or at launch its first page, which takes the same time at any size. */
function useCatalogSoon(): { catalog?: Item[]; firstPage?: Item[] } {
  const [isDue, setDue] = useState(false);
  const catalog = useCatalog({ enabled: isDue });
  const firstPage = useRead(...FIRST_PAGE, {
    enabled: catalog === undefined,
  });
  const hasStarted = (catalog ?? firstPage) !== undefined;
  useEffect(() => {
    if (!hasStarted) return;
    const timer = setTimeout(() => setDue(true), CATALOG_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasStarted]);
  return { catalog, firstPage };
}

/** The grid's search, filters, sort and groups, within what the plan allows. */
export function useWardrobeView(collection: Collection | undefined): WardrobeView {
  const { catalog, firstPage } = useCatalogSoon();
  useSearchAhead(catalog);
  const tags = useTags() ?? NO_TAGS;
  const currency = useCurrency() ?? '';
  const isPremium = useIsPremium();
  const [query, setQuery] = useState('');
  const [chosenFilters, setFilters] = useState<Filter[]>([]);
  const [chosenSort, setSort] = useState<Sort>('newest');
  const [grouping, setGrouping] = useState<Grouping>('none');
  const { compare } = useFormat();
  const order = useMemo(() => ({ currency, compare, nameOf: itemName }), [currency, compare]);

  const filters = useMemo(
    () =>
      chosenFilters
        .filter(({ by, value }) => by !== 'tag' || tags.some((tag) => tag.id === value))
        .slice(0, roomFor('filters', 0, isPremium)),
    [chosenFilters, tags, isPremium],
  );
  const sort = isPremium || !SORT_LOCKS[chosenSort] ? chosenSort : 'newest';
  const isNarrowed = query.trim() !== '' || filters.length > 0 || collection !== undefined;

  const inView = useMemo(() => {
    const members = collection && new Set(collection.itemIds);
    return members ? catalog?.filter((item) => members.has(item.id)) : catalog;
  }, [catalog, collection]);
  const sorted = useMemo(
    () => inView && sortItems(filterItems(inView, filters), sort, order),
    [inView, filters, sort, order],
  );
  const found = useMemo(() => sorted && searchItems(sorted, tags, query), [sorted, tags, query]);
  const groups = useMemo(
    () => (found && grouping !== 'none' ? groupItems(found, grouping, compare) : undefined),
    [found, grouping, compare],
  );
  const items = useMemo(() => groups?.flatMap((group) => group.items) ?? found, [groups, found]);
  const isPlain = !isNarrowed && sort === 'newest' && grouping === 'none';
  const archivedMatches = useMemo(
    () =>
      inView && found?.length === 0
        ? searchItems(filterItems(inView, [...filters, ARCHIVED]), tags, query).length
        : 0,
    [inView, found, filters, tags, query],
  );

  const removeFilter = (filter: Filter): void =>
    setFilters(filters.filter((other) => !isSameFilter(other, filter)));

  return {
    items: items ?? (isPlain ? firstPage : undefined),
    groups,
    catalog,
    tags,
    query,
    filters,
    sort,
    grouping,
    setGrouping,
    isNarrowed,
    archivedMatches,
    setQuery,
    removeFilter,
    async toggleFilter(filter) {
      if (filters.some((other) => isSameFilter(other, filter))) return removeFilter(filter);
      const hasRoom = (): boolean => roomFor('filters', filters.length, isPremiumNow()) > 0;
      if (hasRoom() || ((await requestUnlock('filters')) && hasRoom())) {
        setFilters([...filters, filter]);
      }
    },
    async chooseSort(next) {
      const lock = SORT_LOCKS[next];
      if (isPremium || !lock || (await requestUnlock(lock))) setSort(next);
    },
    clear() {
      setQuery('');
      setFilters([]);
    },
  };
}
