import type { Day } from '@/domain/day';
import type { Labelled } from '@/ui/Field';

export interface DateFieldProps extends Labelled {
  value: Day | null;
  onChange: (day: Day | null) => void;
  /** The last day on offer. Commands still check it. */
  latest: Day;
}
