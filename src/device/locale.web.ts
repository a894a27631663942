import countryToCurrency from 'country-to-currency';

import type { Locale } from '@/domain/locale';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Browsers tell no currency, so it follows the region of their language. */
export function readLocale(): Locale {
  // Chromium on a system with no locale reports "en-US@posix", which Intl refuses.
  const tag = navigator.language.replace(/@.*/, '');
  const locale: LocaleWithWeek = new Intl.Locale(tag).maximize();
  const currencies: Record<string, string> = countryToCurrency;
  return {
    tag,
    languages: [tag, ...navigator.languages],
    decimalSeparator: (1.5).toLocaleString(tag, { numberingSystem: 'latn' }).charAt(1),
    // Intl counts from Monday as 1 to Sunday as 7.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    currency: currencies[locale.region ?? ''] ?? 'USD',
  };
}

/** Screen readers choose their voice by this, and browsers the shapes of Han characters. */
export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
