import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';

import {
  ARCHIVED,
  FAVORITES,
  filterLabel,
  isSameFilter,
  type Filter,
  type ValueKind,
} from '@/domain/item/filters';
import { capitalize } from '@/domain/text';
import { Chip, ChipStrip } from '@/ui/Chip';

import { FilterSheet } from './FilterSheet';
import type { WardrobeView } from './useWardrobeView';

/** With more tags than this, they move into a sheet like the other kinds. */
const TAGS_IN_STRIP = 6;

export function FilterChips({ view }: { view: WardrobeView }): ReactElement {
  const [openKind, setOpenKind] = useState<ValueKind | null>(null);
  const { filters, tags } = view;

  const opener = (kind: ValueKind): ReactElement => {
    const chosen = filters.filter((filter) => filter.kind === kind);
    const labels = chosen.map((filter) => filterLabel(filter, tags)).join(', ');
    return (
      <Chip
        label={chosen.length > 0 ? `${capitalize(kind)}: ${labels}` : capitalize(kind)}
        selected={chosen.length > 0}
        trailingIcon={ChevronDown}
        onPress={() => setOpenKind(kind)}
      />
    );
  };
  const toggle = (filter: Filter, label: string, icon: typeof Heart): ReactElement => (
    <Chip
      key={filter.kind + filter.value}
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
          : tags.map((tag) => toggle({ kind: 'tag', value: tag.id }, tag.name, TagIcon))}
        {toggle(ARCHIVED, 'Archived', Archive)}
      </ChipStrip>
      {openKind && <FilterSheet kind={openKind} view={view} onClose={() => setOpenKind(null)} />}
    </>
  );
}
