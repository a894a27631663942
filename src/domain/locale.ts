export interface Locale {
  /** A BCP 47 tag. */
  tag: string;
  decimalSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  currency: string;
}
