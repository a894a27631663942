import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/domain/locale';

export function readLocale(): Locale {
  const locales = getLocales();
  const [locale] = locales;
  return {
    tag: locale.languageTag,
    languages: locales.map(({ languageTag }) => languageTag),
    decimalSeparator: locale.decimalSeparator ?? '.',
    // Both systems count from Sunday as 1.
    firstWeekday: (getCalendars()[0].firstWeekday ?? 1) - 1,
    currency: locale.currencyCode ?? 'USD',
  };
}

/** Only a page has a language to declare. */
export const declareLanguage: (tag: string) => void = () => undefined;
