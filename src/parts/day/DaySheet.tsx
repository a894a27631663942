import { useState, type ReactElement } from 'react';

import { monthOf, type Day } from '@/domain/day';
import { Sheet } from '@/ui/Sheet';

import { MonthView } from './MonthView';

interface DaySheetProps {
  title: string;
  day: Day;
  opensFuture?: boolean;
  onChoose: (day: Day) => void;
  onClose: () => void;
}

/** Chooses a day from a month that shows which days have an outfit already. */
export function DaySheet({
  title,
  day,
  opensFuture,
  onChoose,
  onClose,
}: DaySheetProps): ReactElement {
  const [month, setMonth] = useState(monthOf(day));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthView
        month={month}
        onChangeMonth={setMonth}
        opensFuture={opensFuture}
        selected={day}
        onSelect={onChoose}
      />
    </Sheet>
  );
}
