import type { FieldProblems, Problem } from './problems/problem';

/** A failure with a known cause. `text/failures` words it, and its `message` is for logs. */
export class UserError extends Error {
  constructor(
    readonly problem: Problem,
    options?: ErrorOptions,
  ) {
    super(JSON.stringify(problem), options);
  }
}

export type FieldMessages = Readonly<Record<string, string>>;

/** Refused input, with a problem for each bad field. */
export class InvalidInput extends UserError {
  constructor(readonly fields: FieldProblems) {
    super({ code: 'invalid-input', fields });
  }
}

/** What the system or a library said. */
export function detailOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function problemOf(error: unknown): Problem {
  return error instanceof UserError
    ? error.problem
    : { code: 'unexpected', detail: detailOf(error) };
}
