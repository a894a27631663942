import { useMemo, useState, type ReactElement } from 'react';

import { COLOR_SWATCHES, type Color } from '@/domain/item/choices';
import { filterOptions, isSameFilter, type FilteredField } from '@/domain/item/filters';
import { countOf, foldForSearch } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { filterLabel, filterTitle } from './filterText';
import type { WardrobeView } from './useWardrobeView';

/** Past this many, the rest are found by typing. */
const MOST_OPTIONS = 30;

interface FilterSheetProps {
  kind: FilteredField | 'tag';
  view: WardrobeView;
  onClose: () => void;
}

export function FilterSheet({ kind, view, onClose }: FilterSheetProps): ReactElement {
  const { catalog, tags, filters } = view;
  const [typed, setTyped] = useState('');
  const options = useMemo(() => filterOptions(kind, catalog ?? [], tags), [kind, catalog, tags]);
  const matches = options
    .filter((option) => foldForSearch(filterLabel(option, tags)).includes(foldForSearch(typed)))
    .slice(0, MOST_OPTIONS);
  // An active chip is always on show, or it could not be turned off.
  const otherActive = filters.filter(
    (filter) => filter.by === kind && !matches.some((match) => isSameFilter(match, filter)),
  );
  const shown = [...matches, ...otherActive];
  return (
    <Sheet
      title={filterTitle(kind)}
      onClose={onClose}
      footer={
        <Button label={`Show ${countOf(view.items?.length ?? 0, 'item')}`} onPress={onClose} />
      }
    >
      {options.length > MOST_OPTIONS && (
        <Field label={`Find a ${kind}`} value={typed} onChangeText={setTyped} />
      )}
      {shown.length === 0 && (
        <Text tone="muted">
          {options.length === 0 ? `None of your items has a ${kind} yet.` : 'No matches.'}
        </Text>
      )}
      <ChipGroup>
        {shown.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={filterLabel(option, tags)}
            swatch={kind === 'color' ? COLOR_SWATCHES[option.value as Color] : undefined}
            selected={filters.some((filter) => isSameFilter(filter, option))}
            onPress={() => view.toggleFilter(option)}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
