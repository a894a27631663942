import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { Tag } from '@/domain/item/tag';
import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';

import { SearchSheet, Tick } from './SearchSheet';

const MOST_CHIPS = 20;

interface TagChipsProps {
  /** Of the sheet that lists them all. */
  title: string;
  tags: readonly Pick<Tag, 'id' | 'name'>[];
  chosenIds: readonly string[];
  onToggle: (id: string) => void;
  /** Follows the chips. */
  children?: ReactNode;
}

/** Tags to tick. Of many, the first and the chosen are chips, and a sheet finds the rest. */
export function TagChips({ title, tags, chosenIds, ...props }: TagChipsProps): ReactElement {
  const format = useFormat();
  const [isListing, setListing] = useState(false);
  // A chip stays once it is tapped, so that nothing moves under the finger.
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const chosen = new Set(chosenIds);
  const later = tags.slice(MOST_CHIPS).filter(({ id }) => chosen.has(id) || tappedIds.includes(id));
  const shown = [...tags.slice(0, MOST_CHIPS), ...later.slice(0, MOST_CHIPS)];
  const count = format.number(tags.length);
  const close = (): void => setListing(false);
  return (
    <ChipGroup>
      {shown.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          selected={chosen.has(id)}
          onPress={() => {
            setTappedIds([...tappedIds, id]);
            props.onToggle(id);
          }}
        />
      ))}
      {shown.length < tags.length && (
        <Chip label={t`See all ${count}`} icon={Search} onPress={() => setListing(true)} />
      )}
      {props.children}
      {isListing && (
        <SearchSheet
          title={title}
          options={tags}
          textOf={(tag) => tag.name}
          renderOption={({ id, name }) => (
            <ListRow
              role="checkbox"
              aria-checked={chosen.has(id)}
              title={name}
              trailing={chosen.has(id) && <Tick />}
              onPress={() => props.onToggle(id)}
            />
          )}
          footer={<Button label={t`Done`} onPress={close} />}
          onClose={close}
        />
      )}
    </ChipGroup>
  );
}
