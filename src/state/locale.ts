import { i18n } from '@lingui/core';
import pLimit from 'p-limit';
import { AppState } from 'react-native';

import { keyValueStore } from '@/device/database/keyValueStore';
import { declareLanguage, readLocale } from '@/device/locale';
import { createFormat } from '@/domain/format';
import { languageFor, LANGUAGES, wordsTag, type Language } from '@/domain/language';
import type { Locale } from '@/domain/locale';
import { withWords, type WordedFormat } from '@/text/format';
import { loadCatalog } from '@/text/language';
import { createSignal, useSignal } from '@/ui/signal';

// Kept outside the wardrobe's database, so that the recovery screen speaks it too.
const CHOICE_KEY = 'language';

interface Languages {
  /** Null until the first catalog has loaded. */
  language: Language | null;
  /** The choice in Settings. Null follows the device. */
  chosen: Language | null;
}

function withFormat(locale: Locale, languages: Languages) {
  const words = wordsTag(languages.language ?? 'en', locale.tag);
  return { ...languages, locale, format: withWords(createFormat(locale.tag, words)) };
}

const current = createSignal(withFormat(readLocale(), { language: null, chosen: null }));
// Otherwise a slow catalog could overtake a later choice.
const inTurn = pLimit(1);

async function adopt(chosen: Language | null): Promise<void> {
  const locale = readLocale();
  const language = chosen ?? languageFor(locale.languages);
  await loadCatalog(language);
  i18n.activate(language);
  declareLanguage(language);
  current.set(withFormat(locale, { language, chosen }));
}

async function followDevice(): Promise<void> {
  const { locale, chosen } = current.get();
  if (JSON.stringify(readLocale()) !== JSON.stringify(locale)) await adopt(chosen);
}

export async function startLanguage(): Promise<void> {
  const stored = await keyValueStore.getItem(CHOICE_KEY).catch(() => null);
  await adopt(LANGUAGES.find((language) => language === stored) ?? null);
  // Android keeps the app running while its language or region changes.
  AppState.addEventListener('change', () => void inTurn(followDevice));
}

export function chooseLanguage(chosen: Language | null): Promise<void> {
  return inTurn(async () => {
    await keyValueStore.setItem(CHOICE_KEY, chosen ?? '');
    await adopt(chosen);
  });
}

export function useLanguages(): Languages {
  return useSignal(current);
}

export function useLocale(): Locale {
  return useSignal(current).locale;
}

export function currentFormat(): WordedFormat {
  return current.get().format;
}

export function useFormat(): WordedFormat {
  return useSignal(current).format;
}
