import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { importRows, undoImportRows } from '@/data/spreadsheet/commands';
import { markOf } from '@/domain/money/price';
import { guessColumns } from '@/domain/spreadsheet/columns';
import type { DateOrder } from '@/domain/spreadsheet/dates';
import type { DecimalMark } from '@/domain/spreadsheet/prices';
import type { WordMeanings } from '@/domain/spreadsheet/unknownWords';
import { rowsToWait, USUAL_ANSWERS } from '@/domain/spreadsheet/updates/plan';
import { useLocale } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useUndo } from '@/state/useUndo';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import type { ChosenSheet } from './chosenSheet';
import { CLOSET_COLUMNS, ColumnList } from './ColumnList';
import { MatchedRows } from './MatchedRows';
import { DateOrderQuestion, DecimalQuestion } from './OpenQuestions';
import { OverlookedColumns } from './OverlookedColumns';
import { ReadingWarnings, ReadRows } from './ReadingReport';
import { SheetChoice } from './SheetChoice';
import { UnknownWords } from './UnknownWords';
import { importedText } from './updateText';
import { useImportPlan } from './useImportPlan';
import { useSheetReading } from './useSheetReading';

export function SheetPreview({
  sheet: { name, table },
  currency,
  children,
}: {
  sheet: ChosenSheet;
  currency: string;
  /** Drawn above the questions. */
  children?: ReactNode;
}): ReactElement {
  const today = useToday().day;
  const command = useCommand();
  const offerUndo = useUndo();
  const scroll = useRef<ScrollHandle>(null);
  const localMark = markOf(useLocale().decimalSeparator);
  const [fields, setFields] = useState(() => guessColumns(table, today));
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>(localMark);
  const [meanings, setMeanings] = useState<WordMeanings>(new Map());
  const [answers, setAnswers] = useState(USUAL_ANSWERS);
  const [wasStopped, setStopped] = useState(false);

  const choices = useMemo(
    () => ({ fields, dateOrder, decimalMark, currency, today, meanings }),
    [fields, dateOrder, decimalMark, currency, today, meanings],
  );
  const { reading, progress } = useSheetReading(table, choices);
  const { rows, ambiguousDate, ambiguousPrice } = reading;
  const plan = useImportPlan(rows, answers);
  const isUnanswered = ambiguousDate !== null && dateOrder === null;

  async function confirm(): Promise<void> {
    if (isUnanswered) {
      setStopped(true);
      return scroll.current?.scrollTo({ y: 0 });
    }
    const outcome = await command.run((store) => importRows(store, rows, answers));
    if (!outcome.ok) return;
    const { added, updated, before } = outcome.value;
    if (added + updated === 0) toast(t`Nothing new in this file`);
    else offerUndo(importedText(outcome.value), (store) => undoImportRows(store, outcome.value));
    router.dismissTo(added + before.entries.length > 0 ? '/add-many' : '/');
  }

  // Not drawn again at each step of a long reading.
  const report = useMemo(
    () => (
      <>
        <OverlookedColumns table={table} fields={fields} onChange={setFields} />
        {plan && <MatchedRows plan={plan} answers={answers} onChange={setAnswers} />}
        <UnknownWords words={reading.unknownWords} meanings={meanings} onChange={setMeanings} />
        <ReadingWarnings table={table} reading={reading} added={plan ? rowsToWait(plan) : []} />
        <ColumnList table={table} kind={CLOSET_COLUMNS} fields={fields} onChange={setFields} />
        <ReadRows reading={reading} />
      </>
    ),
    [table, fields, reading, plan, answers, meanings],
  );
  const rowCount = rows.length;
  return (
    <Screen
      title={t`Check your spreadsheet`}
      subtitle={
        progress === null
          ? plural(rowCount, { one: `# row in ${name}`, other: `# rows in ${name}` })
          : t`Reading ${name}`
      }
      scrollRef={scroll}
      footer={
        progress === null && plan ? (
          <Button
            label={t`Import`}
            disabled={rows.length === 0}
            busy={command.busy}
            onPress={confirm}
          />
        ) : (
          <ProgressBar label={t`Reading the spreadsheet`} share={progress ?? 1} />
        )
      }
    >
      <SheetChoice />
      {children}
      <DateOrderQuestion
        example={ambiguousDate}
        isPressing={wasStopped}
        value={dateOrder}
        onChange={setDateOrder}
      />
      <DecimalQuestion example={ambiguousPrice} value={decimalMark} onChange={setDecimalMark} />
      {report}
    </Screen>
  );
}
