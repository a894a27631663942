import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayAt } from '@/domain/day';
import { FIELD_NAMES, FIELDS } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { dressinessOf, warmthOf } from '@/domain/item/kinds';
import { fieldText } from '@/parts/item/fieldText';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useTags } from '@/state/wardrobe';
import { fieldLabel, fieldOffer } from '@/text/fields';
import { commaList } from '@/text/lists';
import { Card } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTextScale } from '@/ui/textScale';
import { RADIUS, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import type { Fact } from './FactSheet';

/** The heart is in the header, and the price says its currency. */
const SHOWN_ELSEWHERE: readonly Fact[] = ['favorite', 'currency'];
const FACTS = [...FIELD_NAMES, 'tags' as const].filter((fact) => !SHOWN_ELSEWHERE.includes(fact));
/** A price gives the cost per wear, and a kind shapes the suggestions. */
const FIRST_OFFERS: readonly Fact[] = ['kind', 'priceCents'];
/** Text that is larger than this takes one column. */
const TWO_COLUMN_SCALE = 1.3;

const hasLines = (fact: Fact): boolean => fact !== 'tags' && 'lines' in FIELDS[fact];

interface CellProps {
  title: string;
  text: string;
  isLong?: boolean;
  onPress?: () => void;
}

function Cell({ title, text, isLong, onPress }: CellProps): ReactElement {
  const isWide = useTextScale() > TWO_COLUMN_SCALE || isLong;
  const style = [styles.cell, isWide && styles.wide];
  const content = (
    <>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      <Text>{text}</Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={commaList([title, text])} style={style} onPress={onPress}>
      {content}
    </Touchable>
  );
}

interface ItemFactsProps {
  item: Item;
  onEdit: (fact: Fact) => void;
}

/** The facts that are filled in, and offers to add the others. */
export function ItemFacts({ item, onEdit }: ItemFactsProps): ReactElement {
  const format = useFormat();
  const { timeZone } = useToday();
  const [isOfferingAll, setOfferingAll] = useState(false);
  const tags = (useTags() ?? []).filter((tag) => item.tagIds.includes(tag.id));
  const shown = { ...item, warmth: warmthOf(item), dressiness: dressinessOf(item) };
  const textOf = (fact: Fact): string =>
    fact === 'tags' ? commaList(tags.map((tag) => tag.name)) : fieldText(shown, fact, format);

  const missing = FACTS.filter((fact) => textOf(fact) === '');
  // The name is the screen's title.
  const filled = FACTS.filter((fact) => fact !== 'name' && !missing.includes(fact));
  const offers = missing.filter((fact) => isOfferingAll || FIRST_OFFERS.includes(fact));

  const cell = (fact: Fact): ReactElement => (
    <Cell
      key={fact}
      title={fact === 'tags' ? t`Tags` : fieldLabel(fact)}
      text={textOf(fact)}
      isLong={hasLines(fact)}
      onPress={() => onEdit(fact)}
    />
  );
  return (
    <Column gap="xs">
      <Card style={styles.card}>
        {filled.filter((fact) => !hasLines(fact)).map(cell)}
        <Cell title={t`Added`} text={format.day(dayAt(item.createdAt, timeZone))} />
        {filled.filter(hasLines).map(cell)}
      </Card>
      <ChipGroup>
        {offers.map((fact) => (
          <Chip
            key={fact}
            label={fact === 'tags' ? t`Add tags` : fieldOffer(fact)}
            icon={Plus}
            onPress={() => onEdit(fact)}
          />
        ))}
        {offers.length < missing.length && (
          <Chip label={t`Add details`} icon={Plus} onPress={() => setOfferingAll(true)} />
        )}
      </ChipGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs, gap: 0, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '50%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
  },
  wide: { width: '100%' },
});
