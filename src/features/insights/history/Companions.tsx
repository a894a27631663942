import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { readCompanions } from '@/data/insights/reads';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useRead } from '@/state/useRead';
import { dayCount } from '@/text/counts';

import { ChartCard } from '../ChartCard';
import { companionFinding } from '../findingText';

const MOST_SHOWN = 6;

export function Companions({ itemId }: { itemId: string }): ReactElement | null {
  const companions = useRead(['companions', itemId], (db) =>
    readCompanions(db, itemId, MOST_SHOWN),
  );
  if (companions === undefined || companions.length === 0) return null;
  return (
    <ChartCard title={t`Most often worn with`} finding={companionFinding(companions)}>
      <ItemStrip entries={companions.map(({ item, count }) => ({ item, note: dayCount(count) }))} />
    </ChartCard>
  );
}
