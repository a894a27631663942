import { setupI18n } from '@lingui/core';

import type { Language } from '@/domain/language';

import { readCatalog } from '../../scripts/catalogs';

/** Matches what an English text is in the language under test. "…" stands for any text. */
export type Say = (english: string) => RegExp;

const ANY_VALUE = 777;
const values = new Proxy({}, { get: () => ANY_VALUE });
const pattern = (text: string) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replaceAll('…', '.*');

export async function wordingOf(language: Language): Promise<Say> {
  const messages = { en: await readCatalog('en'), [language]: await readCatalog(language) };
  const [english = [], translated = []] = ['en', language].map((locale) => {
    const i18n = setupI18n({ locale, messages });
    return Object.keys(messages.en).map((id) => i18n._(id, values).replaceAll(`${ANY_VALUE}`, '…'));
  });
  const known = (text: string) =>
    translated.flatMap((one, at) => (english[at] === text ? pattern(one) : [])).join('|');
  return (text) => {
    const parts = known(text) ? [text] : text.split(/, |…/);
    return new RegExp(`^${parts.map((part) => `(${known(part) || pattern(part)})`).join('.*')}$`);
  };
}
