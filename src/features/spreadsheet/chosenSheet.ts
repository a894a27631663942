import { useState } from 'react';

import { likeliestSheet, openSheets, type NamedTable } from '@/data/spreadsheet/openSheets';
import { pickFile } from '@/device/files/files';
import { describeFailure } from '@/text/failures';
import { shownFileName } from '@/text/fileName';
import { createSignal } from '@/ui/signal';

export interface ChosenSheet extends NamedTable {
  /** Every sheet of its file, this one included. */
  sheets: readonly NamedTable[];
}

/** Carries a file from the button that picked it to the preview. */
export const chosenSheet = createSignal<ChosenSheet | null>(null);

async function pickSheet(): Promise<ChosenSheet | null> {
  const file = await pickFile('spreadsheet');
  if (file === null) return null;
  try {
    const sheets = await openSheets(shownFileName(file.name), file);
    return { ...likeliestSheet(sheets), sheets };
  } finally {
    await file.release();
  }
}

/** `choose` gives true once `chosenSheet` holds the file. `error` says why it was refused. */
export function useSheetChooser(): { choose: () => Promise<boolean>; error: string | undefined } {
  const [error, setError] = useState<string>();
  async function choose(): Promise<boolean> {
    setError(undefined);
    try {
      const sheet = await pickSheet();
      if (sheet) chosenSheet.set(sheet);
      return sheet !== null;
    } catch (failure) {
      setError(describeFailure(failure));
      return false;
    }
  }
  return { choose, error };
}
