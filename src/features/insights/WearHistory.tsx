import { t } from '@lingui/core/macro';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { readCompanions } from '@/data/insights/reads';
import type { Item } from '@/domain/item/item';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useIsPremium } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { useRead } from '@/state/useRead';
import { dayCount } from '@/text/counts';
import { label } from '@/text/label';
import { List, ListRow, Section } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { ChartCard } from './ChartCard';
import { companionFinding } from './findingText';
import { CostOverTime } from './history/CostOverTime';
import { HISTORY_PITCH, LatestDays, useDaysWorn } from './history/DaysWorn';
import { WearsByMonth } from './history/WearsByMonth';

const COMPANIONS = 6;

function Companions({ itemId }: { itemId: string }): ReactElement | null {
  const companions = useRead(['companions', itemId], (db) =>
    readCompanions(db, itemId, COMPANIONS),
  );
  if (companions === undefined || companions.length === 0) return null;
  return (
    <ChartCard level={3} title={t`Most often worn with`} finding={companionFinding(companions)}>
      <ItemStrip entries={companions.map(({ item, count }) => ({ item, note: dayCount(count) }))} />
    </ChartCard>
  );
}

function OpenHistory({ item }: { item: Item }): ReactElement | null {
  const days = useDaysWorn(item.id);
  if (days === undefined || days.length === 0) return null;
  return (
    <Section title={t`Wear history`}>
      <WearsByMonth key={item.id} days={days} />
      <CostOverTime item={item} days={days} />
      <Companions itemId={item.id} />
      <LatestDays itemId={item.id} days={days} />
    </Section>
  );
}

/** Shown once the item has a logged wear. */
export function WearHistory({ item }: { item: Item }): ReactElement | null {
  const isPremium = useIsPremium();
  if (item.loggedWears === 0) return null;
  if (!isPremium) {
    return (
      <List>
        <ListRow
          title={t`Wear history`}
          label={t`Wear history, locked`}
          detail={label(HISTORY_PITCH)}
          icon={History}
          trailing={<Icon icon={Lock} tone="muted" size={18} />}
          onPress={() => requestUnlock('wear-history')}
        />
      </List>
    );
  }
  return <OpenHistory item={item} />;
}
