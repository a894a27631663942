import { t } from '@lingui/core/macro';
import { useMemo, useState, type ReactElement } from 'react';

import { breakdown, FACETS, type Facet } from '@/domain/insights/breakdown';
import { findBestValueGroup } from '@/domain/insights/findings';
import type { Scope } from '@/domain/insights/scope';
import { useFormat } from '@/state/locale';
import { wearCount } from '@/text/counts';
import { fieldLabel } from '@/text/fields';
import { commaList } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { RadioGroup } from '@/ui/RadioGroup';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { groupFinding } from '../findingText';
import { facetGroup } from '../groupNames';
import { openList } from '../lists/openList';
import { perWearNote } from '../notes';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface BreakdownProps {
  scope: Scope;
  currency: string | undefined;
}

/** Offers only what some item has filled in. */
export function Breakdown({ scope, currency }: BreakdownProps): ReactElement | null {
  const colors = useColors();
  const format = useFormat();
  const { items, range } = scope;
  const [view, setView] = useState<{ facet?: Facet; rows: number }>({ rows: FIRST_ROWS });
  const facets = useMemo(() => FACETS.filter((name) => items.some((item) => item[name])), [items]);
  const facet = facets.find((name) => name === view.facet) ?? facets[0];
  if (facet === undefined) return null;

  const groups = breakdown(scope, facet, currency);
  const best = findBestValueGroup(groups);
  const most = Math.max(1, ...groups.map(({ wears }) => wears));
  const rows = groups.filter((group, rank) => rank < view.rows || group === best);
  const money = (cents: number | null): string | null =>
    cents === null || currency === undefined ? null : format.money(cents, currency);
  return (
    <ChartCard
      title={t`Kinds, brands and sources`}
      finding={
        best && groupFinding(facet, facetGroup(facet, best.items[0]), money(best.costPerWear) ?? '')
      }
    >
      <RadioGroup
        label={t`Group by`}
        options={facets}
        labelOf={fieldLabel}
        value={facet}
        onChange={(chosen) => setView({ facet: chosen, rows: FIRST_ROWS })}
      />
      <Column gap="none">
        {rows.map(({ key, items: members, wears, costPerWear }) => {
          const name = `${facetGroup(facet, members[0])} (${format.number(members.length)})`;
          const cost = money(costPerWear);
          const figures = [wearCount(wears), ...(cost === null ? [] : [perWearNote(cost)])];
          return (
            <BarRow
              key={key}
              name={name}
              label={commaList([name, ...figures])}
              figures={figures}
              bars={[{ length: wears / most, fill: key === '' ? colors.outline : colors.accent }]}
              onPress={() => openList('group', `${facet}.${members[0]?.id}`, range)}
            />
          );
        })}
        {rows.length < groups.length && (
          <Button
            label={t`Show more`}
            variant="quiet"
            onPress={() => setView({ facet, rows: view.rows + MORE_ROWS })}
          />
        )}
      </Column>
    </ChartCard>
  );
}
