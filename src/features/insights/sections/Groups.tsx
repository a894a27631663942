import type { ReactElement } from 'react';

import {
  CATEGORY_GROUPS,
  categoryCountFinding,
  categoryFinding,
  colorFinding,
  colorGroup,
} from '@/domain/insights/findings';
import { standout, type ColorKey, type Share } from '@/domain/insights/shares';
import { COLOR_SWATCHES, type Category } from '@/domain/item/choices';
import { countOf } from '@/domain/text';
import { useFormat } from '@/state/locale';
import { Column } from '@/ui/layout';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { openList } from '../lists/openList';
import { ShareChart } from './ShareChart';

/** The leading category gets the accent and the rest fade by size, so only clothes have colors. */
const TINT_STEP = 0.72;

export function ColorShares({ shares }: { shares: Share<ColorKey>[] }): ReactElement {
  const colors = useColors();
  return (
    <ChartCard title="Colors" finding={colorFinding(shares, useFormat())}>
      <ShareChart
        shares={shares}
        nameOf={colorGroup}
        paintOf={(key) => ({ fill: key === 'none' ? colors.tile : COLOR_SWATCHES[key] })}
        moreLabel={`Show all ${shares.length} colors`}
        onOpen={(key) => openList('color', key)}
      />
    </ChartCard>
  );
}

export function CategoryShares({ shares }: { shares: Share<Category>[] }): ReactElement {
  const colors = useColors();
  const lead = standout(shares)?.key;
  return (
    <ChartCard title="Categories" finding={categoryFinding(shares, useFormat())}>
      <ShareChart
        shares={shares}
        nameOf={(key) => CATEGORY_GROUPS[key]}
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
    <ChartCard title="Categories" finding={categoryCountFinding(shares, format)}>
      <Column gap="none">
        {shares.map(({ key, items }) => (
          <BarRow
            key={key}
            name={CATEGORY_GROUPS[key]}
            label={`${CATEGORY_GROUPS[key]}: ${countOf(items, 'item')}`}
            figures={[format.number(items)]}
            bars={[{ length: items / most, fill: colors.accent }]}
            onPress={() => openList('category', key)}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
