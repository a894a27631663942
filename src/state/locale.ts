import { AppState } from 'react-native';

import { readLocale } from '@/device/locale';
import { createFormat } from '@/domain/format';
import type { Locale } from '@/domain/locale';
import { withWords, type WordedFormat } from '@/text/format';
import { createSignal, useSignal } from '@/ui/signal';

const withFormat = (locale: Locale) => ({ locale, format: withWords(createFormat(locale.tag)) });
const current = createSignal(withFormat(readLocale()));

// Android keeps the app running while its language or region changes.
AppState.addEventListener('change', () => {
  const locale = readLocale();
  if (JSON.stringify(locale) !== JSON.stringify(current.get().locale)) {
    current.set(withFormat(locale));
  }
});

export function useLocale(): Locale {
  return useSignal(current).locale;
}

export function currentFormat(): WordedFormat {
  return current.get().format;
}

export function useFormat(): WordedFormat {
  return useSignal(current).format;
}
