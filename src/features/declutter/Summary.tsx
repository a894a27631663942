import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';

import { KEPT_FOR_DAYS } from '@/domain/declutter/candidates';
import { spendingByCurrency } from '@/domain/insights/spending';
import type { Item } from '@/domain/item/item';
import { capitalize, countOf } from '@/domain/text';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Stats } from '@/ui/Stats';

import { isLetGo, outcomeOf, type Decision } from './decisions';

const PILES = {
  donated: 'To donate',
  sold: 'To sell',
  discarded: 'To discard',
  kept: 'Staying',
} as const;
const PILE_ORDER = ['donated', 'sold', 'discarded', 'kept'] as const;

export function Summary(props: { decisions: Decision[] }): ReactElement {
  const decisions = props.decisions.map((made) => ({ ...made, verdict: outcomeOf(made) }));
  const format = useFormat();
  const today = useToday();
  const gone = decisions.filter(({ verdict }) => isLetGo(verdict)).map(({ item }) => item);
  const cost = spendingByCurrency(gone, today)
    .map(({ total, currency }) => format.money(total, currency))
    .join(' and ');
  const piles = PILE_ORDER.map((verdict) => ({
    verdict,
    items: decisions.flatMap((decision): Item[] =>
      decision.verdict === verdict ? [decision.item] : [],
    ),
  }));
  return (
    <>
      <EmptyState
        icon={PackageCheck}
        title={
          gone.length > 0 ? `You let go of ${countOf(gone.length, 'item')}.` : 'Everything stays.'
        }
        message={
          gone.length > 0
            ? `${cost && `Bought for ${cost}. `}What you let go is archived, and stays in your past outfits.`
            : undefined
        }
      />
      <Stats
        stats={piles.map(({ verdict, items }) => ({
          label: capitalize(verdict),
          value: format.number(items.length),
        }))}
      />
      {piles.map(
        ({ verdict, items }) =>
          items.length > 0 && (
            <Section
              key={verdict}
              title={PILES[verdict]}
              footnote={
                verdict === 'kept' ? `Left out of the review for ${KEPT_FOR_DAYS} days.` : undefined
              }
            >
              <ItemStrip entries={items.map((item) => ({ item }))} />
            </Section>
          ),
      )}
    </>
  );
}
