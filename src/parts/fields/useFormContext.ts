import { latestPurchaseDay } from '@/domain/item/input';
import type { ItemFields } from '@/domain/item/item';
import { useLocale } from '@/state/locale';
import { useCurrency } from '@/state/preferences';
import { useToday } from '@/state/today';

import type { FormContext } from './formValues';

export function useFormContext(edited?: ItemFields): FormContext {
  const { decimalSeparator, currency } = useLocale();
  return {
    decimalSeparator,
    ownCurrency: useCurrency() ?? currency,
    latestDay: latestPurchaseDay(edited, useToday().day),
  };
}
