import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { foldForSearch } from '@/domain/text';
import { SearchField } from '@/ui/Field';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Icon } from '@/ui/Icon';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

interface SearchSheetProps<T> {
  title: string;
  options: readonly T[];
  /** The words by which an option is found. */
  textOf: (option: T) => string;
  renderOption: (option: T) => ReactElement;
  /** Says what to do while there are no options at all. */
  emptyText?: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** A list to choose from that is too long to show whole. */
export function SearchSheet<T extends { id: string }>({
  options,
  textOf,
  renderOption,
  emptyText,
  ...sheet
}: SearchSheetProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const words = foldForSearch(query).split(/\s+/).filter(Boolean);
  const isSearching = words.length > 0;
  const texts = useMemo(
    () => (isSearching ? options.map((option) => foldForSearch(textOf(option))) : []),
    [isSearching, options, textOf],
  );
  return (
    <Sheet scroll={false} {...sheet}>
      <View style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
        <SearchField value={query} onChangeText={setQuery} />
      </View>
      <VirtualGrid
        data={options.filter((_, index) => words.every((word) => texts[index]?.includes(word)))}
        columns={1}
        viewKey={query}
        renderCell={renderOption}
        empty={
          <Text tone="muted" center style={{ padding: space.xl }}>
            {(options.length === 0 && emptyText) || t`No matches`}
          </Text>
        }
      />
    </Sheet>
  );
}

/** Marks a chosen option's row. */
export function Tick(): ReactElement {
  return <Icon icon={Check} tone="accent" />;
}
