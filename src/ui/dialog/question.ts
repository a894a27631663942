export interface Question<Choice extends string> {
  title: string;
  message?: string;
  /** One or two verbs, beside Cancel. Android's dialogs hold no more. */
  choices: readonly [Choice] | readonly [Choice, Choice];
  /** The choice that destroys something. */
  destructive?: NoInfer<Choice>;
  cancelLabel?: string;
}
