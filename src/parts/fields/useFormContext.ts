import { readOwnKinds } from '@/data/items/ownKinds';
import { latestPurchaseDay } from '@/domain/item/input';
import type { ItemFields } from '@/domain/item/item';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';

import type { FormContext } from './formValues';

export function useFormContext(edited?: ItemFields): FormContext {
  const { decimalSeparator, currency } = useLocale();
  return {
    decimalSeparator,
    ownCurrency: useCurrency() ?? currency,
    latestDay: latestPurchaseDay(edited, useToday().day),
    ownKinds: useRead(['own-kinds'], readOwnKinds, { areas: ['wardrobe', 'waiting'] }) ?? {},
  };
}
