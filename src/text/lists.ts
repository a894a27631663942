import { plural, t } from '@lingui/core/macro';

const MOST_NAMED = 3;

/** A, B, C. Hermes has no `Intl.ListFormat`. */
export function commaList(names: readonly string[]): string {
  if (names.length === 0) return '';
  return names.reduce((others, next) => t({ message: `${others}, ${next}`, context: 'list' }));
}

/** A, B and C */
export function andList(names: readonly string[]): string {
  const last = names.at(-1) ?? '';
  if (names.length < 2) return last;
  const others = commaList(names.slice(0, -1));
  return t({ message: `${others} and ${last}`, context: 'list' });
}

/** A, B, C and 2 more */
export function listWithOthers(named: readonly string[], more: number): string {
  const names = commaList(named);
  if (more === 0) return names;
  return plural(more, { one: `${names} and # more`, other: `${names} and # more` });
}

/** “A”, “B”, “C” and 2 more */
export function quotedNames(all: readonly string[], unnamed = 0): string {
  const quoted = all.slice(0, MOST_NAMED).map((name) => t`“${name}”`);
  const more = all.length + unnamed - quoted.length;
  return more === 0 ? andList(quoted) : listWithOthers(quoted, more);
}

/** Whole sentences in a row, leaving out those that do not apply. Japanese puts no space between. */
export function sentences(...all: readonly (string | false | null | undefined)[]): string {
  const said = all.filter((sentence): sentence is string => Boolean(sentence));
  if (said.length === 0) return '';
  return said.reduce((first, next) => t({ message: `${first} ${next}`, context: 'sentences' }));
}
