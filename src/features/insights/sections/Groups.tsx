import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { findFavoredColor, findRestingCategory } from '@/domain/insights/findings';
import type { Scope } from '@/domain/insights/scope';
import { categoryShares, colorShares, swatchOf, type Share } from '@/domain/insights/shares';
import { CATEGORIES, type Category } from '@/domain/item/choices';
import { useFormat } from '@/state/locale';
import { itemCount } from '@/text/counts';
import { categoryGroupLabel } from '@/text/fields';
import { Column } from '@/ui/layout';
import { SERIES, useColors, useScheme } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { categoryCountFinding, categoryFinding, colorFinding } from '../findingText';
import { colorGroup } from '../groupNames';
import { openList } from '../lists/openList';
import { ShareChart } from './ShareChart';

export function ColorShares({ scope }: { scope: Scope }): ReactElement {
  const shares = colorShares(scope.items);
  const count = shares.length;
  return (
    <ChartCard title={t`Colors`} finding={colorFinding(shares, useFormat())}>
      <ShareChart
        shares={shares}
        leadKey={findFavoredColor(shares)?.key}
        nameOf={colorGroup}
        fillOf={swatchOf}
        moreLabel={plural(count, { one: 'Show # color', other: 'Show all # colors' })}
        onOpen={(key) => openList('color', key, scope.range)}
      />
    </ChartCard>
  );
}

export function CategoryShares({ scope }: { scope: Scope }): ReactElement {
  const format = useFormat();
  const series = SERIES[useScheme()];
  const resting = findRestingCategory(scope);
  return (
    <ChartCard title={t`Categories`} finding={resting && categoryFinding(resting, format)}>
      <ShareChart
        shares={categoryShares(scope.items)}
        leadKey={resting?.category}
        nameOf={categoryGroupLabel}
        fillOf={(key) => series[CATEGORIES.indexOf(key)] ?? 'none'}
        counted
        onOpen={(key) => openList('category', key, scope.range)}
      />
    </ChartCard>
  );
}

/** The free plan's view of the categories, with nothing about wears. */
export function CategoryCounts({ shares }: { shares: Share<Category>[] }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const most = Math.max(...shares.map((share) => share.items));
  return (
    <ChartCard title={t`Categories`} finding={categoryCountFinding(shares, format)}>
      <Column gap="none">
        {shares.map(({ key, items }) => (
          <BarRow
            key={key}
            name={categoryGroupLabel(key)}
            label={`${categoryGroupLabel(key)}: ${itemCount(items)}`}
            figures={[format.number(items)]}
            bars={[{ length: items / most, fill: colors.accent }]}
            onPress={() => openList('category', key)}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
