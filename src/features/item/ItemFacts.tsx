import { t } from '@lingui/core/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { dayAt } from '@/domain/day';
import { FIELD_NAMES, FIELDS, fieldsThatAre } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { dressinessOf, warmthOf } from '@/domain/item/kinds';
import { fieldText } from '@/parts/item/fieldText';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useTags } from '@/state/wardrobe';
import { fieldLabel, fieldOffer } from '@/text/fields';
import { commaList } from '@/text/lists';
import { List, ListRow } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/layout';

import type { Fact } from './FactSheet';

/** The price says its currency, and the heart is in the header. */
const FACTS: readonly Fact[] = [
  ...FIELD_NAMES.filter((name) => name !== 'currency' && name !== 'favorite'),
  'tags',
];
const RARER: readonly Fact[] = fieldsThatAre('more');
const OFFERS_AT_FIRST = 4;

interface ItemFactsProps {
  item: Item;
  onEdit: (fact: Fact) => void;
}

/** A row for each fact that is filled in, and offers to add the others. */
export function ItemFacts({ item, onEdit }: ItemFactsProps): ReactElement {
  const format = useFormat();
  const { timeZone } = useToday();
  const [isOfferingAll, setOfferingAll] = useState(false);
  const tags = (useTags() ?? []).filter((tag) => item.tagIds.includes(tag.id));
  const shown = { ...item, warmth: warmthOf(item), dressiness: dressinessOf(item) };
  const textOf = (fact: Fact): string =>
    fact === 'tags' ? commaList(tags.map((tag) => tag.name)) : fieldText(shown, fact, format);

  const missing = FACTS.filter((fact) => textOf(fact) === '');
  const offers = isOfferingAll
    ? missing
    : missing.filter((fact) => !RARER.includes(fact)).slice(0, OFFERS_AT_FIRST);

  const row = (fact: Fact): ReactElement => {
    const title = fact === 'tags' ? t`Tags` : fieldLabel(fact);
    const text = textOf(fact);
    const isLong = fact !== 'tags' && 'lines' in FIELDS[fact];
    return (
      <ListRow
        key={fact}
        title={title}
        label={commaList([title, text])}
        {...(isLong ? { detail: text } : { value: text })}
        onPress={() => onEdit(fact)}
      />
    );
  };
  return (
    <Column gap="xs">
      <List>
        {/* The name is the screen's title. */}
        {FACTS.filter((fact) => fact !== 'name' && !missing.includes(fact)).map(row)}
        <ListRow title={t`Added`} value={format.day(dayAt(item.createdAt, timeZone))} />
      </List>
      <ChipGroup>
        {item.name !== '' && (
          <Chip label={t`Rename`} icon={Pencil} onPress={() => onEdit('name')} />
        )}
        {offers.map((fact) => (
          <Chip
            key={fact}
            label={fact === 'tags' ? t`Add tags` : fieldOffer(fact)}
            icon={Plus}
            onPress={() => onEdit(fact)}
          />
        ))}
        {offers.length < missing.length && (
          <Chip label={t`Add something else`} onPress={() => setOfferingAll(true)} />
        )}
      </ChipGroup>
    </Column>
  );
}
