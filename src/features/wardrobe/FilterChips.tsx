import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import {
  ARCHIVED,
  FAVORITES,
  isSameFilter,
  type Filter,
  type FilteredField,
} from '@/domain/item/filters';
import { Chip, ChipStrip } from '@/ui/Chip';

import { FilterSheet } from './FilterSheet';
import { filterLabel, filterTitle } from './filterText';
import type { WardrobeView } from './useWardrobeView';

/** With more tags than this, they move into a sheet like the other kinds. */
const TAGS_IN_STRIP = 6;

export function FilterChips({ view }: { view: WardrobeView }): ReactElement {
  const [openKind, setOpenKind] = useState<FilteredField | 'tag' | null>(null);
  const { filters, tags } = view;

  const opener = (kind: FilteredField | 'tag'): ReactElement => {
    const chosen = filters.filter((filter) => filter.by === kind);
    const labels = chosen.map((filter) => filterLabel(filter, tags)).join(', ');
    return (
      <Chip
        label={chosen.length > 0 ? `${filterTitle(kind)}: ${labels}` : filterTitle(kind)}
        selected={chosen.length > 0}
        trailingIcon={ChevronDown}
        onPress={() => setOpenKind(kind)}
      />
    );
  };
  const toggle = (filter: Filter, label: string, icon: typeof Heart): ReactElement => (
    <Chip
      key={filter.by + filter.value}
      role="checkbox"
      label={label}
      icon={icon}
      selected={filters.some((other) => isSameFilter(other, filter))}
      onPress={() => view.toggleFilter(filter)}
    />
  );

  return (
    <>
      <ChipStrip>
        {opener('category')}
        {opener('color')}
        {opener('brand')}
        {opener('size')}
        {toggle(FAVORITES, 'Favorites', Heart)}
        {tags.length > TAGS_IN_STRIP
          ? opener('tag')
          : tags.map((tag) => toggle({ by: 'tag', value: tag.id }, tag.name, TagIcon))}
        {toggle(ARCHIVED, 'Archived', Archive)}
      </ChipStrip>
      {openKind && <FilterSheet kind={openKind} view={view} onClose={() => setOpenKind(null)} />}
    </>
  );
}
