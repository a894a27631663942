import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { guessLog } from '@/domain/wear-log/roles';
import { useToday } from '@/state/today';

import type { ChosenSheet } from './chosenSheet';
import { LogPreview } from './log/LogPreview';
import { Question } from './Question';
import { SheetPreview } from './SheetPreview';

/** Shows a sheet as the closet or the log that it looks like, until the user says otherwise. */
export function Preview(props: { sheet: ChosenSheet; currency: string }): ReactElement {
  const today = useToday().day;
  const [guess] = useState(() => guessLog(props.sheet.table, today));
  const [isLog, setLog] = useState(guess.isLog);
  const question = (
    <Question
      label={guess.isLog ? t`This looks like a wear log` : t`This looks like a closet`}
      answers={['closet', 'log']}
      labelFor={(kind) => (kind === 'log' ? t`Wear log` : t`Closet`)}
      value={isLog ? 'log' : 'closet'}
      onChange={(kind) => setLog(kind === 'log')}
    />
  );
  return isLog ? (
    <LogPreview {...props} guessedRoles={guess.roles}>
      {question}
    </LogPreview>
  ) : (
    <SheetPreview {...props}>{question}</SheetPreview>
  );
}
