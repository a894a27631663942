import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { bothEnds } from '@/domain/insights/rankings';
import type { Item } from '@/domain/item/item';
import { openItem } from '@/parts/item/ItemGrid';
import { ItemRow } from '@/parts/item/ItemRow';
import { ItemTile } from '@/parts/item/ItemTile';
import { useFormat } from '@/state/locale';
import { costPerWearText } from '@/text/figures';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { CardRows, ChartCard } from '../ChartCard';
import { costFinding, mostWornFinding } from '../findingText';
import { openList } from '../lists/openList';
import { wearsNote } from '../notes';
import { SeeAll } from '../SeeAll';

const PODIUM = 3;

interface EndProps {
  title: string;
  items: Item[];
  onSeeAll: () => void;
  draw: (items: Item[]) => ReactElement;
}

/** One end of a ranking. */
function End({ title, items, onSeeAll, draw }: EndProps): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Row justify="space-between" wrap>
        <Text variant="label" level={3}>
          {title}
        </Text>
        <SeeAll what={title} onPress={onSeeAll} />
      </Row>
      {draw(items)}
    </Column>
  );
}

export function WearRanking({ ranking }: { ranking: Item[] }): ReactElement | null {
  const { first, last } = bothEnds(ranking, PODIUM);
  if (first[0] === undefined) return null;
  const tiles = (items: Item[]): ReactElement => (
    <Row align="flex-start">
      {Array.from({ length: PODIUM }, (_, place) => items[place]).map((item, place) => (
        <Column key={item?.id ?? place} grow>
          {item && <ItemTile item={item} note={wearsNote(item)} onPress={openItem} />}
        </Column>
      ))}
    </Row>
  );
  return (
    <ChartCard
      title={t`Wears`}
      finding={mostWornFinding(first[0])}
      footnote={t`Among the items you have worn at least once.`}
    >
      <End title={t`Most worn`} items={first} draw={tiles} onSeeAll={() => openList('most-worn')} />
      <End
        title={t`Least worn`}
        items={last}
        draw={tiles}
        onSeeAll={() => openList('least-worn')}
      />
    </ChartCard>
  );
}

export function CostRanking({
  ranking,
  currency,
}: {
  ranking: Item[];
  currency: string;
}): ReactElement {
  const format = useFormat();
  const { first, last } = bothEnds(ranking, PODIUM);
  const rows = (items: Item[]): ReactElement => (
    <CardRows>
      {items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          detail={wearsNote(item)}
          value={costPerWearText(item, format) ?? ''}
          trailing={null}
        />
      ))}
    </CardRows>
  );
  return (
    <ChartCard title={t`Cost per wear`} finding={costFinding(ranking, format)}>
      <End
        title={t({ message: 'Lowest', context: 'cost per wear' })}
        items={first}
        draw={rows}
        onSeeAll={() => openList('best-value', currency)}
      />
      <End
        title={t({ message: 'Highest', context: 'cost per wear' })}
        items={last}
        draw={rows}
        onSeeAll={() => openList('highest-cost', currency)}
      />
    </ChartCard>
  );
}
