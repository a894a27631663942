import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { valuesOf } from '@/parts/fields/formValues';
import { MissingItem } from '@/parts/item/MissingItem';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useItem } from '@/state/wardrobe';
import { Screen } from '@/ui/Screen';

import { ItemForm } from './ItemForm';
import { useDraft } from './useDraft';

export function EditItemScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useItem(id, { fresh: true });
  const draft = useDraft({ editedId: id });
  const currency = useCurrency();
  const { decimalSeparator } = useLocale();
  if (item === null) return <MissingItem />;
  if (!item || !draft || !currency) return <Screen title="Edit item" />;

  return (
    <ItemForm
      edited={item}
      initial={valuesOf(item, currency, decimalSeparator)}
      draft={draft}
      onSaved={() => router.dismissTo(`/item/${id}`)}
    />
  );
}
