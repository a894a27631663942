import { type, type Type } from 'arktype';

import { isDay } from './day';
import { InvalidInput, type FieldMessages } from './errors';
import { characterCount } from './text';

// arktype is large. Only commands and forms import it, which keeps it out of the launch.

/** Trimmed text of at most `limit` characters. `emptyMessage` makes it required. */
export function boundedText(label: string, limit: number, emptyMessage?: string): Type<string> {
  return type('string').pipe((raw, ctx) => {
    const text = raw.trim();
    if (text === '' && emptyMessage !== undefined) return ctx.error({ message: emptyMessage });
    if (characterCount(text) <= limit) return text;
    return ctx.error({ message: `${label} can have at most ${limit} characters.` });
  }) as unknown as Type<string>;
}

export const calendarDay = type('string').narrow(
  (text, ctx) => isDay(text) || ctx.reject({ message: 'That is not a date on the calendar.' }),
);

/** The first message of each bad field in a validator's result. */
export function problemsIn(result: unknown): FieldMessages {
  const fields: Record<string, string> = {};
  if (result instanceof type.errors) {
    for (const error of result) fields[String(error.path[0])] ??= error.message;
  }
  return fields;
}

/** A validator's output, or `InvalidInput`. */
export function accepted<T>(result: T | type.errors): T {
  if (result instanceof type.errors) throw new InvalidInput(problemsIn(result));
  return result;
}
