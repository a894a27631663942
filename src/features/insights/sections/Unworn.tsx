import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { NEW_FOR_DAYS, type Item } from '@/domain/item/item';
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
  const count = items.length;
  const summary =
    count === 0
      ? t`Nothing here. An item appears once it has gone unworn for over ${NEW_FOR_DAYS} days.`
      : plural(count, {
          one: '# item to wear, donate or sell.',
          other: '# items to wear, donate or sell.',
        });
  return (
    <Shelf
      title={t`Never worn`}
      list="never-worn"
      testID="never-worn"
      items={items}
      summary={summary}
    />
  );
}

export function JustAdded({ items }: { items: Item[] }): ReactElement | null {
  const count = items.length;
  if (count === 0) return null;
  const summary = plural(count, {
    one: '# item waiting for a first outing.',
    other: '# items waiting for a first outing.',
  });
  return <Shelf title={t`Just added`} list="new" badge={t`New`} items={items} summary={summary} />;
}

export function Idle({ items }: { items: Item[] }): ReactElement {
  const count = items.length;
  const summary =
    count === 0
      ? t`Nothing has sat unworn for that long.`
      : plural(count, {
          one: '# item, the longest unworn first.',
          other: '# items, the longest unworn first.',
        });
  return <Shelf title={t`Not worn in 90+ days`} list="idle" items={items} summary={summary} />;
}
