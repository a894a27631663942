import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { formatter } from '@lingui/format-po';

import type { Language } from '@/domain/language';

import { ROOT } from './project';

export function catalogText(language: Language): string {
  return readFileSync(join(ROOT, `src/text/locales/${language}.po`), 'utf8');
}

/** Each message by its id. One that is not translated is empty. */
export async function readCatalog(language: Language): Promise<Record<string, string>> {
  const entries = await formatter().parse(catalogText(language), {
    locale: language,
    sourceLocale: 'en',
    filename: language,
  });
  return Object.fromEntries(
    Object.entries(entries).map(([id, { translation }]) => [id, translation]),
  );
}
