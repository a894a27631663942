import { t } from '@lingui/core/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, type ReactElement } from 'react';

import { ALL_TIME, type Period } from '@/domain/insights/period';
import { outfitsIn } from '@/domain/insights/scope';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { ItemRow } from '@/parts/item/ItemRow';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useOutfits } from '@/state/wardrobe';
import { itemCount } from '@/text/counts';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { goBack, Screen } from '@/ui/Screen';

import { rangeText } from '../period/rangeText';
import { useScope } from '../period/useScope';
import { findList, type InsightList, type ListContent } from './definitions';

function Entries({ items, detail, value }: ListContent): ReactElement {
  if (items.length === 0) {
    return (
      <EmptyState icon={Shirt} title={t`No items here`}>
        <Button label={t`Go back`} variant="secondary" onPress={goBack} />
      </EmptyState>
    );
  }
  if (value === undefined) return <ItemGrid items={items} noteFor={detail} />;
  return (
    <VirtualGrid
      data={items}
      columns={1}
      renderCell={(item) => <ItemRow item={item} detail={detail?.(item)} value={value(item)} />}
    />
  );
}

function OpenList({ list, period }: { list: InsightList; period: Period }): ReactElement {
  const today = useToday();
  const format = useFormat();
  const scope = useScope(period);
  const needsOutfits = list.needsOutfits ?? false;
  const history = useOutfits(undefined, undefined, { enabled: needsOutfits });
  const content = useMemo(() => {
    const outfits = needsOutfits ? history : [];
    return (
      scope &&
      outfits &&
      list.content({ ...scope, outfits: outfitsIn(outfits, scope.range), today })
    );
  }, [list, scope, needsOutfits, history, today]);
  const dates = scope?.range ? [rangeText(scope.range, format)] : [];
  return (
    <Screen
      title={content?.title ?? list.title}
      subtitle={content && [itemCount(content.items.length), ...dates].join(' · ')}
      scroll={false}
      width={content?.value ? 'reading' : 'wide'}
    >
      {content && <Entries {...content} />}
    </Screen>
  );
}

/** The items behind a slice, a bar or a "See all". */
export function InsightListScreen(): ReactElement {
  const params = useLocalSearchParams<{ list: string; of?: string; period?: string }>();
  const period = String(params.period ?? ALL_TIME);
  const [name, of] = [params.list, String(params.of)];
  const format = useFormat();
  const list = useMemo(() => findList(name, of, format), [name, of, format]);
  if (list === undefined) return <Redirect href="/insights" />;
  if (list.isFree && period === ALL_TIME) return <OpenList list={list} period={period} />;
  return (
    <PremiumScreen
      feature="insights"
      title={list.title}
      pitch={t`See what you really wear, what it costs you, and what sits unworn.`}
    >
      <OpenList list={list} period={period} />
    </PremiumScreen>
  );
}
