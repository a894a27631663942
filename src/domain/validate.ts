import { type, type Type } from 'arktype';

import { isDay } from './day';
import { InvalidInput } from './errors';
import type { InputProblem } from './problems/input';
import type { FieldProblems } from './problems/problem';
import { characterCount } from './text';

// arktype is large. Only commands and forms import it, which keeps it out of the launch.

declare module 'arktype' {
  interface ArkEnv {
    meta(): { refusal?: InputProblem };
  }
}

/** What a rule hands to arktype's `reject` or `error`. */
export function refusal(problem: InputProblem): {
  message: string;
  meta: { refusal: InputProblem };
} {
  return { message: problem.code, meta: { refusal: problem } };
}

/** Trimmed text within the limit that `tooLong` names. `whenEmpty` makes it required. */
export function boundedText(
  tooLong: Extract<InputProblem, { limit: number }>,
  whenEmpty?: InputProblem,
): Type<string> {
  return type('string').pipe((raw, ctx) => {
    const text = raw.trim();
    if (text === '' && whenEmpty) return ctx.error(refusal(whenEmpty));
    return characterCount(text) <= tooLong.limit ? text : ctx.error(refusal(tooLong));
  }) as unknown as Type<string>;
}

export const calendarDay = type('string').narrow(
  (text, ctx) => isDay(text) || ctx.reject(refusal({ code: 'not-a-day' })),
);

/** The first problem of each bad field in a validator's result. */
export function problemsIn(result: unknown): FieldProblems {
  const fields: Record<string, InputProblem> = {};
  if (result instanceof type.errors) {
    for (const { path, meta } of result) {
      fields[String(path[0])] ??= meta?.refusal ?? { code: 'invalid-value' };
    }
  }
  return fields;
}

/** What a single value's rule found, if anything. */
export function problemIn(result: unknown): InputProblem | undefined {
  return Object.values(problemsIn(result))[0];
}

/** A validator's output, or `InvalidInput`. */
export function accepted<T>(result: T | type.errors): T {
  if (result instanceof type.errors) throw new InvalidInput(problemsIn(result));
  return result;
}
