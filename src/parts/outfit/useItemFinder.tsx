import { t } from '@lingui/core/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CATEGORIES, type Category } from '@/domain/item/choices';
import { isActive, type Item } from '@/domain/item/item';
import { useCatalog, useTags } from '@/state/wardrobe';
import { categoryLabel } from '@/text/fields';
import { searchItems } from '@/text/search';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { SearchField } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { space } from '@/ui/theme';

interface ItemFinder {
  /** The search box and category chips, for a padded parent. */
  controls: ReactElement;
  /** For `ItemGrid`. */
  grid: { items: Item[]; viewKey: string; empty: ReactElement | undefined };
  isNarrowed: boolean;
  clear: () => void;
}

function NoMatches(props: { query: string; category: Category | null; onClear: () => void }) {
  const { query, category, onClear } = props;
  const archived = (useCatalog() ?? []).filter(
    (item) => !isActive(item) && (category === null || item.category === category),
  );
  const areArchived = searchItems(archived, useTags() ?? [], query).length > 0;
  return (
    <EmptyState icon={SearchX} title={areArchived ? t`Only archived items match` : t`No matches`}>
      <Button label={t`Show everything`} variant="secondary" onPress={onClear} />
    </EmptyState>
  );
}

/** Narrows a grid that items are picked from, by words and by one category at a time. */
export function useItemFinder(items: Item[]): ItemFinder {
  const tags = useTags();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const categories = useMemo(() => new Set(items.map((item) => item.category)), [items]);
  const found = useMemo(() => {
    const ofCategory = category ? items.filter((item) => item.category === category) : items;
    return searchItems(ofCategory, tags ?? [], query);
  }, [items, tags, query, category]);
  const isNarrowed = query.trim() !== '' || category !== null;
  const clear = (): void => {
    setQuery('');
    setCategory(null);
  };

  const controls = (
    <Row gap="none" style={styles.controls}>
      <View style={query === '' ? styles.search : styles.searchInUse}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {CATEGORIES.filter((one) => categories.has(one) || one === category).map((one) => (
          <Chip
            key={one}
            role="checkbox"
            label={categoryLabel(one)}
            selected={one === category}
            onPress={() => setCategory(one === category ? null : one)}
          />
        ))}
      </ScrollView>
    </Row>
  );
  const noMatches = <NoMatches query={query} category={category} onClear={clear} />;
  const empty = isNarrowed ? noMatches : undefined;
  return {
    controls,
    grid: { items: found, viewKey: `${category} ${query}`, empty },
    isNarrowed,
    clear,
  };
}

const styles = StyleSheet.create({
  controls: { marginRight: -space.lg },
  search: { width: '36%', minWidth: 120, maxWidth: 280 },
  searchInUse: { width: '62%', maxWidth: 280 },
  chips: { paddingLeft: space.sm, paddingRight: space.lg, gap: space.sm },
});
