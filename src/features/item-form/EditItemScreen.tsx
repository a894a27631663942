import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { readMorePhotoIds } from '@/data/items/photos';
import { valuesOf } from '@/parts/fields/formValues';
import { MissingItem } from '@/parts/item/MissingItem';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useRead } from '@/state/useRead';
import { useItem } from '@/state/wardrobe';
import { Screen } from '@/ui/Screen';

import { ItemForm } from './ItemForm';
import { useDraft } from './useDraft';

export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useItem(id, { fresh: true });
  const morePhotoIds = useRead(['more-photos', id], (db) => readMorePhotoIds(db, id), {
    fresh: true,
  });
  const draft = useDraft({ editedId: id });
  const currency = useCurrency();
  const { decimalSeparator } = useLocale();
  if (item === null) return <MissingItem />;
  if (!item || !morePhotoIds || !draft || !currency) return <Screen title={t`Edit item`} />;

  return (
    <ItemForm
      edited={item}
      morePhotoIds={morePhotoIds}
      initial={valuesOf(item, currency, decimalSeparator)}
      draft={draft}
      onSaved={() => router.dismissTo(`/item/${id}`)}
    />
  );
}
