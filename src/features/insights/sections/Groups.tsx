import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { standout, type ColorKey, type Share } from '@/domain/insights/shares';
import { COLOR_SWATCHES, type Category } from '@/domain/item/choices';
import { useFormat } from '@/state/locale';
import { itemCount } from '@/text/counts';
import { categoryGroupLabel } from '@/text/fields';
import { Column } from '@/ui/layout';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { categoryCountFinding, categoryFinding, colorFinding } from '../findingText';
import { colorGroup } from '../groupNames';
import { openList } from '../lists/openList';
import { ShareChart } from './ShareChart';

/** The leading category gets the accent and the rest fade by size, so only clothes have colors. */
const TINT_STEP = 0.72;

export function ColorShares({ shares }: { shares: Share<ColorKey>[] }): ReactElement {
  const colors = useColors();
  const count = shares.length;
  return (
    <ChartCard title={t`Colors`} finding={colorFinding(shares, useFormat())}>
      <ShareChart
        shares={shares}
        nameOf={colorGroup}
        paintOf={(key) => ({ fill: key === 'none' ? colors.tile : COLOR_SWATCHES[key] })}
        moreLabel={plural(count, { one: 'Show # color', other: 'Show all # colors' })}
        onOpen={(key) => openList('color', key)}
      />
    </ChartCard>
  );
}

export function CategoryShares({ shares }: { shares: Share<Category>[] }): ReactElement {
  const colors = useColors();
  const lead = standout(shares)?.key;
  return (
    <ChartCard title={t`Categories`} finding={categoryFinding(shares, useFormat())}>
      <ShareChart
        shares={shares}
        nameOf={categoryGroupLabel}
        paintOf={(key, rank) =>
          key === lead
            ? { fill: colors.accent }
            : { fill: colors.outline, fillOpacity: TINT_STEP ** rank }
        }
        counted
        onOpen={(key) => openList('category', key)}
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
