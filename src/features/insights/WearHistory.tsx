import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { readCompanions } from '@/data/insights/reads';
import { timesText } from '@/domain/insights/wording';
import type { Item } from '@/domain/item/item';
import { countOf } from '@/domain/text';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { requestUnlock } from '@/state/unlock';
import { useRead } from '@/state/useRead';
import { itemName } from '@/text/itemName';
import { List, ListRow, Section } from '@/ui/Card';
import { Icon } from '@/ui/Icon';

import { ChartCard } from './ChartCard';
import { CostOverTime } from './history/CostOverTime';
import { HISTORY_PITCH, LatestDays, useDaysWorn } from './history/DaysWorn';
import { WearsByMonth } from './history/WearsByMonth';

const COMPANIONS = 6;

function Companions({ itemId }: { itemId: string }): ReactElement | null {
  const format = useFormat();
  const companions = useRead(['companions', itemId], (db) =>
    readCompanions(db, itemId, COMPANIONS),
  );
  const closest = companions?.[0];
  if (companions === undefined || closest === undefined) return null;
  return (
    <ChartCard
      level={3}
      title="Most often worn with"
      finding={`Paired with ${itemName(closest.item)} ${timesText(closest.count, format)}.`}
    >
      <ItemStrip
        entries={companions.map(({ item, count }) => ({ item, note: countOf(count, 'day') }))}
      />
    </ChartCard>
  );
}

function OpenHistory({ item }: { item: Item }): ReactElement | null {
  const days = useDaysWorn(item.id);
  if (days === undefined || days.length === 0) return null;
  return (
    <Section title="Wear history">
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
          title="Wear history"
          label="Wear history, locked"
          detail={HISTORY_PITCH}
          icon={History}
          trailing={<Icon icon={Lock} tone="muted" size={18} />}
          onPress={() => requestUnlock('wear-history')}
        />
      </List>
    );
  }
  return <OpenHistory item={item} />;
}
