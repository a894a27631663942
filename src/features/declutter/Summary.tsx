import { msg, plural, t } from '@lingui/core/macro';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactElement } from 'react';

import { KEPT_FOR_DAYS } from '@/domain/declutter/candidates';
import { spendingByCurrency } from '@/domain/insights/spending';
import type { Item } from '@/domain/item/item';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { archiveLabel } from '@/text/fields';
import { label } from '@/text/label';
import { andList, sentences } from '@/text/lists';
import { Section } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Stats } from '@/ui/Stats';

import { isLetGo, outcomeOf, type Decision } from './decisions';

const PILES = {
  donated: msg`To donate`,
  sold: msg`To sell`,
  discarded: msg`To discard`,
  kept: msg`Staying`,
} as const;
const PILE_ORDER = ['donated', 'sold', 'discarded', 'kept'] as const;

export function Summary(props: { decisions: Decision[] }): ReactElement {
  const decisions = props.decisions.map((made) => ({ ...made, verdict: outcomeOf(made) }));
  const format = useFormat();
  const today = useToday();
  const gone = decisions.filter(({ verdict }) => isLetGo(verdict)).map(({ item }) => item);
  const count = gone.length;
  const cost = andList(
    spendingByCurrency(gone, today).map(({ total, currency }) => format.money(total, currency)),
  );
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
          count > 0
            ? plural(count, { one: 'You let go of # item.', other: 'You let go of # items.' })
            : t`Everything stays.`
        }
        message={
          count > 0
            ? sentences(
                cost && t`Bought for ${cost}.`,
                t`What you let go is archived, and stays in your past outfits.`,
              )
            : undefined
        }
      />
      <Stats
        stats={piles.map(({ verdict, items }) => ({
          label: verdict === 'kept' ? t`Kept` : archiveLabel(verdict),
          value: format.number(items.length),
        }))}
      />
      {piles.map(
        ({ verdict, items }) =>
          items.length > 0 && (
            <Section
              key={verdict}
              title={label(PILES[verdict])}
              footnote={
                verdict === 'kept'
                  ? t`Left out of the review for ${KEPT_FOR_DAYS} days.`
                  : undefined
              }
            >
              <ItemStrip entries={items.map((item) => ({ item }))} />
            </Section>
          ),
      )}
    </>
  );
}
