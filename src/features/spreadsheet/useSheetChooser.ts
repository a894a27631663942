import { useState } from 'react';

import { pickFile } from '@/device/files/files';
import { describeFailure } from '@/text/failures';
import { shownFileName } from '@/text/fileName';
import { createSignal } from '@/ui/signal';

import { chosenSheet, type ChosenSheet } from './chosenSheet';

/** It is there by the time that a sheet is chosen. */
export const loadedImporter = createSignal<typeof import('./importer') | null>(null);

async function pickSheet(): Promise<ChosenSheet | null> {
  const file = await pickFile('spreadsheet');
  if (file === null) return null;
  try {
    const importer = await import('./importer');
    loadedImporter.set(importer);
    const sheets = await importer.openSheets(shownFileName(file.name), file);
    return { ...importer.likeliestSheet(sheets), sheets };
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
