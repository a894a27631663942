import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useSignal } from '@/ui/signal';

import { chosenSheet } from './chosenSheet';
import { Question } from './Question';

/** Turns to another sheet of a workbook that has several. */
export function SheetChoice(): ReactElement | null {
  const chosen = useSignal(chosenSheet);
  if (chosen === null || chosen.sheets.length < 2) return null;
  const { sheets } = chosen;
  return (
    <Question
      label={t`Which sheet?`}
      answers={sheets.map(({ name }) => name)}
      labelFor={(name) => name}
      value={chosen.name}
      onChange={(name) =>
        chosenSheet.set({ ...chosen, ...sheets.find((one) => one.name === name) })
      }
    />
  );
}
