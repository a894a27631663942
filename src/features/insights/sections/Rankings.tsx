import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';

import { costEnds, podiums, wearEnds } from '@/domain/insights/rankings';
import { wearsIn, type Scope } from '@/domain/insights/scope';
import type { Item } from '@/domain/item/item';
import { openItem } from '@/parts/item/ItemGrid';
import { ItemRow } from '@/parts/item/ItemRow';
import { ItemTile } from '@/parts/item/ItemTile';
import { useFormat } from '@/state/locale';
import { wearCount } from '@/text/counts';
import { costPerWearText } from '@/text/figures';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { CardRows, ChartCard } from '../ChartCard';
import { costFinding, mostWornFinding } from '../findingText';
import { openList } from '../lists/openList';
import { goneNote, wearsNote } from '../notes';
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

export const WearRanking = memo(function WearRanking({
  scope,
}: {
  scope: Scope;
}): ReactElement | null {
  const ends = wearEnds(scope);
  const { first, last } = podiums(ends, PODIUM);
  if (first.length === 0) return null;
  const wearsOf = wearsIn(scope);
  const tiles = (items: Item[]): ReactElement => (
    <Row align="flex-start">
      {Array.from({ length: PODIUM }, (_, place) => items[place]).map((item, place) => (
        <Column key={item?.id ?? place} grow>
          {item && (
            <ItemTile
              item={item}
              note={wearCount(wearsOf(item))}
              badge={goneNote(item)}
              onPress={openItem}
            />
          )}
        </Column>
      ))}
    </Row>
  );
  return (
    <ChartCard
      title={t`Wears`}
      finding={mostWornFinding(ends.first, wearsOf)}
      footnote={
        scope.range
          ? t`Among the items you wore in this period.`
          : t`Among the items you have worn at least once.`
      }
    >
      <End
        title={t`Most worn`}
        items={first}
        draw={tiles}
        onSeeAll={() => openList('most-worn', undefined, scope.range)}
      />
      <End
        title={t`Least worn`}
        items={last}
        draw={tiles}
        onSeeAll={() => openList('least-worn', undefined, scope.range)}
      />
    </ChartCard>
  );
});

interface CostRankingProps {
  scope: Scope;
  currency: string;
}

export const CostRanking = memo(function CostRanking({
  scope,
  currency,
}: CostRankingProps): ReactElement {
  const format = useFormat();
  const { first, last } = podiums(costEnds(scope, currency), PODIUM);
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
    <ChartCard
      title={t`Cost per wear, item by item`}
      finding={first[0] && costFinding(first[0], format)}
      footnote={scope.range ? t`Counts every wear up to the end of this period.` : undefined}
    >
      <End
        title={t({ message: 'Lowest', context: 'cost per wear' })}
        items={first}
        draw={rows}
        onSeeAll={() => openList('best-value', currency, scope.range)}
      />
      <End
        title={t({ message: 'Highest', context: 'cost per wear' })}
        items={last}
        draw={rows}
        onSeeAll={() => openList('highest-cost', currency, scope.range)}
      />
    </ChartCard>
  );
});
