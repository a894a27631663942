import { i18n, type MessageDescriptor } from '@lingui/core';

const known = new WeakMap<MessageDescriptor, { locale: string; text: string }>();

/** A message without values. It is looked up once, since a search asks for each item's labels. */
export function label(message: MessageDescriptor): string {
  const found = known.get(message);
  if (found?.locale === i18n.locale) return found.text;
  const text = i18n.t(message);
  known.set(message, { locale: i18n.locale, text });
  return text;
}
