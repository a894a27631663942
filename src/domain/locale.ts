export interface Locale {
  /** A BCP 47 tag. */
  tag: string;
  /** The tags of the languages that the user reads, best first. */
  languages: string[];
  decimalSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  currency: string;
}
