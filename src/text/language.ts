import { i18n, type Messages } from '@lingui/core';

import type { Language } from '@/domain/language';

import './literalValues';
import './pluralRules';

const CATALOGS: Readonly<Record<Language, () => Promise<{ messages: Messages }>>> = {
  en: () => import('./locales/en.po'),
  de: () => import('./locales/de.po'),
  es: () => import('./locales/es.po'),
  fr: () => import('./locales/fr.po'),
  it: () => import('./locales/it.po'),
  nl: () => import('./locales/nl.po'),
  'pt-BR': () => import('./locales/pt-BR.po'),
  ja: () => import('./locales/ja.po'),
  'zh-Hans': () => import('./locales/zh-Hans.po'),
};

export async function loadCatalog(language: Language): Promise<void> {
  i18n.load(language, (await CATALOGS[language]()).messages);
}
