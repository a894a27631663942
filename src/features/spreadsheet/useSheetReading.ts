import { useLayoutEffect, useState } from 'react';

import {
  readSheetInSteps,
  type SheetChoices,
  type SheetReading,
} from '@/domain/spreadsheet/reading';
import type { Table } from '@/domain/spreadsheet/table';

interface ReadingState {
  /** The last complete one. */
  reading: SheetReading;
  /** From 0 to 1 while the reading is out of date, and then null. */
  progress: number | null;
}

const NOTHING_YET: SheetReading = {
  rows: [],
  skipped: [],
  problems: [],
  unknownWords: [],
  ambiguousDate: null,
  ambiguousPrice: null,
  categoriesFromNames: 0,
};

/** Reads a small sheet before it is drawn, and a large one in steps that leave the screen alive. */
export function useSheetReading(table: Table, choices: SheetChoices): ReadingState {
  const [state, setState] = useState<ReadingState>({ reading: NOTHING_YET, progress: 0 });
  useLayoutEffect(() => {
    const steps = readSheetInSteps(table, choices);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const advance = (): void => {
      const step = steps.next();
      if (step.done) return setState({ reading: step.value, progress: null });
      setState(({ reading }) => ({ reading, progress: step.value }));
      timer = setTimeout(advance);
    };
    advance();
    return () => clearTimeout(timer);
  }, [table, choices]);
  return state;
}
