import type { NamedTable } from '@/data/spreadsheet/openSheets';
import { createSignal } from '@/ui/signal';

export interface ChosenSheet extends NamedTable {
  /** Every sheet of its file, this one included. */
  sheets: readonly NamedTable[];
}

/** Carries a file from the button that picked it to the preview. */
export const chosenSheet = createSignal<ChosenSheet | null>(null);
