import type { ReactElement } from 'react';

import { NEW_FOR_DAYS, type Item } from '@/domain/item/item';
import { countOf } from '@/domain/text';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useToday } from '@/state/today';
import { Section } from '@/ui/Card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import type { ListName } from '../lists/definitions';
import { openList } from '../lists/openList';
import { unwornNote } from '../notes';
import { SeeAll } from '../SeeAll';

const PREVIEW_LENGTH = 10;
/** The tiles that show on a phone without scrolling. */
const VISIBLE_TILES = 3;

interface ShelfProps {
  title: string;
  list: ListName;
  items: Item[];
  summary: string;
  badge?: string;
  testID?: string;
}

function Shelf({ title, list, items, summary, badge, testID }: ShelfProps): ReactElement {
  const today = useToday();
  const entries = items
    .slice(0, PREVIEW_LENGTH)
    .map((item) => ({ item, badge, note: badge ? undefined : unwornNote(item, today) }));
  return (
    <Section
      title={title}
      action={
        items.length > VISIBLE_TILES && <SeeAll what={title} onPress={() => openList(list)} />
      }
    >
      <Column gap="sm" testID={testID}>
        <Text variant="detail" tone="muted">
          {summary}
        </Text>
        {items.length > 0 && <ItemStrip entries={entries} />}
      </Column>
    </Section>
  );
}

export function NeverWorn({ items }: { items: Item[] }): ReactElement {
  const summary =
    items.length === 0
      ? `Nothing here. An item appears once it has gone unworn for over ${NEW_FOR_DAYS} days.`
      : `${countOf(items.length, 'item')} to wear, donate or sell.`;
  return (
    <Shelf
      title="Never worn"
      list="never-worn"
      testID="never-worn"
      items={items}
      summary={summary}
    />
  );
}

export function JustAdded({ items }: { items: Item[] }): ReactElement | null {
  if (items.length === 0) return null;
  const summary = `${countOf(items.length, 'item')} waiting for a first outing.`;
  return <Shelf title="Just added" list="new" badge="New" items={items} summary={summary} />;
}

export function Idle({ items }: { items: Item[] }): ReactElement {
  const summary =
    items.length === 0
      ? 'Nothing has sat unworn for that long.'
      : `${countOf(items.length, 'item')}, the longest unworn first.`;
  return <Shelf title="Not worn in 90+ days" list="idle" items={items} summary={summary} />;
}
