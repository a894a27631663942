import { i18n, type MessageDescriptor } from '@lingui/core';

// Lingui decodes `\u0041` and `\x41` after it has put the values in, which would change a name or
// a file path that the user typed. It decodes once, so an escaped backslash comes out as it was.

const translate = i18n._.bind(i18n);

function literal(value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value;
}

// The macros call it with a descriptor.
i18n._ = (message: MessageDescriptor | string, ...rest: []): string => {
  if (typeof message === 'string') return translate(message, ...rest);
  if (message.values === undefined) return translate(message);
  const values = Object.entries(message.values).map(
    ([key, value]) => [key, literal(value)] as const,
  );
  return translate({ ...message, values: Object.fromEntries(values) });
};
