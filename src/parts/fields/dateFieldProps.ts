import type { Day } from '@/domain/day';
import type { Labelled } from '@/ui/Field';

/** The value while a date is half typed, so that a form does not take it for no date. */
export const UNFINISHED_DATE = 'unfinished';

export interface DateFieldProps extends Labelled {
  value: Day | null;
  onChange: (day: Day | null) => void;
  /** The last day on offer. Commands still check it. */
  latest: Day;
  /** Where a phone's picker starts while there is no value. The default is `latest`. */
  opensOn?: Day;
}
