/** A failure whose message is written for the user and names its cause. */
export class UserError extends Error {}

export type FieldMessages = Readonly<Record<string, string>>;

/** Refused input, with a message for each bad field. */
export class InvalidInput extends UserError {
  constructor(readonly fields: FieldMessages) {
    super(Object.values(fields).join(' '));
  }
}

export function describeFailure(error: unknown): string {
  if (error instanceof UserError) return error.message;
  return `Something went wrong: ${error instanceof Error ? error.message : String(error)}`;
}
