import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { countRows } from '@/data/sql';
import { roomFor } from '@/domain/billing/limits';
import { blankValues, valuesOf } from '@/parts/fields/formValues';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { requestUnlock } from '@/state/unlock';
import { useStore } from '@/state/useStore';
import { useItem } from '@/state/wardrobe';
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

function NewItem({
  copiedId,
  onAnother,
}: {
  copiedId: string;
  onAnother: () => void;
}): ReactElement {
  const hasRoom = useRoomForItem();
  const draft = useDraft({ editedId: null, copiedId });
  const copied = useItem(copiedId, { fresh: true });
  const currency = useCurrency();
  const { decimalSeparator } = useLocale();
  if (!hasRoom || !draft || copied === undefined || !currency)
    return <Screen title={t`Add item`} />;

  return (
    <ItemForm
      copied={copied ?? undefined}
      initial={
        copied
          ? { ...valuesOf(copied, currency, decimalSeparator), earlierWears: '' }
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

/** `?from=` starts with a copy of that item. */
export function AddItemScreen(): ReactElement {
  const { from = '' } = useLocalSearchParams<{ from?: string }>();
  const [added, setAdded] = useState(0);
  return (
    <NewItem key={added} copiedId={added === 0 ? from : ''} onAnother={() => setAdded(added + 1)} />
  );
}
