import { plural, t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';

import { COLOR_SWATCHES, type Color } from '@/domain/item/choices';
import { filterOptions, isSameFilter, type Facet } from '@/domain/item/filters';
import { foldForSearch } from '@/domain/text';
import { Button } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Field, FieldFrame } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { filterLabel, filterTitle } from './filterText';
import type { WardrobeView } from './useWardrobeView';

/** Past this many, the rest are found by typing. */
const MOST_OPTIONS = 30;

function Options({ by, view }: { by: Facet; view: WardrobeView }): ReactElement {
  const { catalog, tags, filters } = view;
  const [typed, setTyped] = useState('');
  const options = useMemo(() => filterOptions(by, catalog ?? [], tags), [by, catalog, tags]);
  const sought = foldForSearch(typed);
  const matches = options
    .filter((option) => foldForSearch(filterLabel(option, tags)).includes(sought))
    .slice(0, MOST_OPTIONS);
  // An active chip is always on show, or it could not be turned off.
  const otherActive = filters.filter(
    (filter) => filter.by === by && !matches.some((match) => isSameFilter(match, filter)),
  );
  const shown = [...matches, ...otherActive];
  const title = filterTitle(by);
  return (
    <>
      {options.length > MOST_OPTIONS && (
        <Field label={t`Find in ${title}`} value={typed} onChangeText={setTyped} />
      )}
      {shown.length === 0 ? (
        <Text variant="detail" tone="muted">
          {options.length === 0 ? t`None of your items has this filled in yet.` : t`No matches.`}
        </Text>
      ) : (
        <ChipGroup role="group" aria-label={title}>
          {shown.map((option) => (
            <Chip
              key={option.value}
              role="checkbox"
              label={filterLabel(option, tags)}
              swatch={by === 'color' ? COLOR_SWATCHES[option.value as Color] : undefined}
              selected={filters.some((filter) => isSameFilter(filter, option))}
              onPress={() => view.toggleFilter(option)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

interface FilterSheetProps {
  title: string;
  facets: readonly Facet[];
  view: WardrobeView;
  onClose: () => void;
}

export function FilterSheet({ title, facets, view, onClose }: FilterSheetProps): ReactElement {
  const count = view.items?.length ?? 0;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={plural(count, { one: 'Show # item', other: 'Show # items' })}
          onPress={onClose}
        />
      }
    >
      {facets.map((by) =>
        facets.length === 1 ? (
          <Options key={by} by={by} view={view} />
        ) : (
          <FieldFrame key={by} label={filterTitle(by)}>
            <Options by={by} view={view} />
          </FieldFrame>
        ),
      )}
    </Sheet>
  );
}
