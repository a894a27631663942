import { useState, type ReactElement } from 'react';

import type { Month } from '@/domain/day';
import { Column } from '@/ui/layout';

import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthHeading } from './MonthHeading';
import { MonthPicker } from './MonthPicker';

interface MonthViewProps extends MonthGridProps {
  onChangeMonth: (month: Month) => void;
}

/** A month's days, under a title that opens the year's months in their place. */
export function MonthView({ onChangeMonth, ...grid }: MonthViewProps): ReactElement {
  const [isPicking, setPicking] = useState(false);
  return (
    <Column gap="xs">
      <MonthHeading
        month={grid.month}
        onChangeMonth={onChangeMonth}
        isPicking={isPicking}
        onToggle={() => setPicking(!isPicking)}
      />
      {isPicking ? (
        <MonthPicker
          month={grid.month}
          onChoose={(month) => {
            setPicking(false);
            onChangeMonth(month);
          }}
        />
      ) : (
        <MonthGrid {...grid} />
      )}
    </Column>
  );
}
