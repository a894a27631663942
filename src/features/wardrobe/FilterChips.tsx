import { t } from '@lingui/core/macro';
import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Heart from 'lucide-react-native/icons/heart';
import TagIcon from 'lucide-react-native/icons/tag';
import { useMemo, useState, type ReactElement } from 'react';

import { absencesIn } from '@/domain/item/availability';
import { fieldsThatAre, type FieldName } from '@/domain/item/fields';
import { ARCHIVED, FAVORITES, isSameFilter, type Facet, type Filter } from '@/domain/item/filters';
import { AVAILABILITY_ICONS } from '@/parts/availability/icons';
import { commaList } from '@/text/lists';
import { Chip, ChipStrip } from '@/ui/Chip';

import { FilterSheet } from './FilterSheet';
import { filterLabel, filterTitle } from './filterText';
import { SortChip } from './SortChip';
import type { WardrobeView } from './useWardrobeView';

/** With more tags than this, they are only in their sheet. */
const TAGS_IN_STRIP = 6;

const RARER: readonly FieldName[] = fieldsThatAre('more');
const MAIN_FIELDS = fieldsThatAre('filtered').filter((name) => !RARER.includes(name));
const MORE_FACETS: readonly Facet[] = [
  'availability',
  ...fieldsThatAre('filtered').filter((name) => RARER.includes(name)),
];

interface SheetChipProps {
  title: string;
  facets: readonly Facet[];
  view: WardrobeView;
}

/** Opens a sheet of choices, and names those that are on. */
function SheetChip({ title, facets, view }: SheetChipProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = view.filters.filter(({ by }) => facets.some((facet) => facet === by));
  const choices = commaList(chosen.map((filter) => filterLabel(filter, view.tags)));
  return (
    <>
      <Chip
        label={chosen.length > 0 ? t`${title}: ${choices}` : title}
        selected={chosen.length > 0}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FilterSheet title={title} facets={facets} view={view} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** The order, then a chip for each main field, and one for all the others. */
export function FieldChips({ view }: { view: WardrobeView }): ReactElement {
  return (
    <ChipStrip>
      <SortChip view={view} />
      {MAIN_FIELDS.map((name) => (
        <SheetChip key={name} title={filterTitle(name)} facets={[name]} view={view} />
      ))}
      <SheetChip title={t`More filters`} facets={MORE_FACETS} view={view} />
    </ChipStrip>
  );
}

/** Favorites, the archive, what is away, and tags. The tags' sheet holds those that are past the edge. */
export function MarkChips({ view }: { view: WardrobeView }): ReactElement {
  const { catalog, filters, tags } = view;
  const absences = useMemo(() => absencesIn(catalog ?? []), [catalog]);
  const toggle = (filter: Filter, icon: typeof Heart): ReactElement => (
    <Chip
      key={filter.by + filter.value}
      role="checkbox"
      label={filterLabel(filter, tags)}
      icon={icon}
      selected={filters.some((other) => isSameFilter(other, filter))}
      onPress={() => view.toggleFilter(filter)}
    />
  );
  return (
    <ChipStrip>
      {toggle(FAVORITES, Heart)}
      {toggle(ARCHIVED, Archive)}
      {absences.map((value) => toggle({ by: 'availability', value }, AVAILABILITY_ICONS[value]))}
      {tags.length > 1 && <SheetChip title={filterTitle('tag')} facets={['tag']} view={view} />}
      {tags.length <= TAGS_IN_STRIP &&
        tags.map(({ id }) => toggle({ by: 'tag', value: id }, TagIcon))}
    </ChipStrip>
  );
}
