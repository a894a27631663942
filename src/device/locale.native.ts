import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/domain/locale';

export function readLocale(): Locale {
  const [locale] = getLocales();
  return {
    tag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    // Both systems count from Sunday as 1.
    firstWeekday: (getCalendars()[0].firstWeekday ?? 1) - 1,
    currency: locale.currencyCode ?? 'USD',
  };
}
