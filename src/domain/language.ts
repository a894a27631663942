/** Each is a BCP 47 tag, and goes by its own name in every other language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as readonly Language[];

const baseOf = (tag: string): string => tag.replace(/-.*/, '').toLowerCase();

/** The first of the device's languages that the app speaks in any variant, or else English. */
export function languageFor(tags: readonly string[]): Language {
  const spoken = tags.flatMap((tag) => LANGUAGES.filter((one) => baseOf(one) === baseOf(tag)));
  return spoken[0] ?? 'en';
}

/** The locale for names of days, months and currencies: the app's words, the device's region. */
export function wordsTag(language: Language, deviceTag: string): string {
  if (baseOf(language) === baseOf(deviceTag) && language !== 'zh-Hans') return deviceTag;
  const [region = ''] = /-([A-Z]{2}|\d{3})\b/.exec(deviceTag) ?? [];
  return language.includes('-') ? language : language + region;
}
