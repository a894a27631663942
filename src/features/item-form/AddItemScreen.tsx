import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { countRows } from '@/data/sql';
import { roomFor } from '@/domain/billing/limits';
import { asIfOwned } from '@/domain/shop/wish';
import { blankValues, valuesOf } from '@/parts/fields/formValues';
import { useHandedPurchase } from '@/parts/item/handedPurchase';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useToday } from '@/state/today';
import { requestUnlock } from '@/state/unlock';
import { useStore } from '@/state/useStore';
import { useItem } from '@/state/wardrobe';
import { useWish } from '@/state/wishes';
import { goBack, Screen } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import { ItemForm } from './ItemForm';
import { useDraft } from './useDraft';

/** At the free limit the paywall opens in place of the form, and closing it leaves. */
function useRoomForItem(): boolean {
  const store = useStore();
  const [hasRoom, setRoom] = useState(false);
  useEffect(() => {
    void store
      .read((db) => countRows(db, 'items'))
      .then(async (count) => {
        if (roomFor('items', count, store.isPremium()) > 0 || (await requestUnlock('items'))) {
          setRoom(true);
        } else goBack();
      });
  }, [store]);
  return hasRoom;
}

interface NewItemProps {
  copiedId?: string;
  wishId?: string;
  onAnother: () => void;
}

function NewItem({ copiedId = '', wishId = '', onAnother }: NewItemProps): ReactElement {
  const hasRoom = useRoomForItem();
  const draft = useDraft({ editedId: null, copiedId, wishId });
  const copied = useItem(copiedId, { fresh: true });
  const wish = useWish(wishId, { fresh: true });
  const bought = useHandedPurchase();
  const today = useToday().day;
  const currency = useCurrency();
  const { decimalSeparator } = useLocale();
  if (!hasRoom || !draft || copied === undefined || wish === undefined || !currency)
    return <Screen title={t`Add item`} />;

  const wished = wish ? { ...asIfOwned(wish), purchaseDate: today } : undefined;
  const source = copied ?? wished;
  return (
    <ItemForm
      copied={copied ?? undefined}
      wished={wished}
      bought={bought}
      initial={
        source
          ? { ...valuesOf(source, currency, decimalSeparator), earlierWears: '' }
          : blankValues(currency)
      }
      draft={draft}
      onSaved={(id, then) => {
        if (then === 'open') return router.replace(`/item/${id}`);
        toast(t`Added to your wardrobe`);
        onAnother();
      }}
    />
  );
}

/** `?from=` starts with a copy of that item, and `?wish=` with that wish. */
export function AddItemScreen(): ReactElement {
  const { from, wish } = useLocalSearchParams<{ from?: string; wish?: string }>();
  const [added, setAdded] = useState(0);
  return (
    <NewItem
      key={added}
      {...(added === 0 && { copiedId: from, wishId: wish })}
      onAnother={() => setAdded(added + 1)}
    />
  );
}
