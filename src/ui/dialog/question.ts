export interface Choice<Id extends string> {
  id: Id;
  /** A verb. */
  label: string;
  destructive?: boolean;
}

export interface Question<Id extends string> {
  title: string;
  message?: string;
  /** One or two, beside Cancel. Android's dialogs hold no more. */
  choices: readonly [Choice<Id>] | readonly [Choice<Id>, Choice<Id>];
  cancelLabel?: string;
}
