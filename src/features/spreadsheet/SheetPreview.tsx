import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { importRows, undoImportRows } from '@/data/spreadsheet/commands';
import { markOf, priceText } from '@/domain/money/price';
import { guessColumns } from '@/domain/spreadsheet/columns';
import { parseDay, type DateOrder } from '@/domain/spreadsheet/dates';
import { parseSheetPrice, type DecimalMark } from '@/domain/spreadsheet/prices';
import type { WordMeanings } from '@/domain/spreadsheet/unknownWords';
import { rowsToWait, USUAL_ANSWERS } from '@/domain/spreadsheet/updates/plan';
import { useFormat, useLocale } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useUndo } from '@/state/useUndo';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import type { ChosenSheet } from './chosenSheet';
import { ColumnList } from './ColumnList';
import { MatchedRows } from './MatchedRows';
import { OverlookedColumns } from './OverlookedColumns';
import { Question } from './Question';
import { ReadingWarnings, ReadRows } from './ReadingReport';
import { SheetChoice } from './SheetChoice';
import { UnknownWords } from './UnknownWords';
import { importedText } from './updateText';
import { useImportPlan } from './useImportPlan';
import { useSheetReading } from './useSheetReading';

function orderLabel(order: DateOrder, day: string | null): string {
  if (day === null) return order === 'day-first' ? t`Day first` : t`Month first`;
  return order === 'day-first' ? t`Day first: ${day}` : t`Month first: ${day}`;
}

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
  const format = useFormat();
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
        <ColumnList table={table} fields={fields} onChange={setFields} />
        <ReadRows reading={reading} />
      </>
    ),
    [table, fields, reading, plan, answers, meanings],
  );
  const dayLabel = (cell: string, order: DateOrder): string => {
    const day = parseDay(cell, order, today);
    return orderLabel(order, day && format.day(day));
  };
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
      {ambiguousDate !== null && (
        <Question
          label={t`Which date is ${ambiguousDate}?`}
          hint={t`Your answer goes for every date that could be read both ways.`}
          error={
            wasStopped && isUnanswered
              ? t`Choose whether the day or the month comes first.`
              : undefined
          }
          answers={['day-first', 'month-first']}
          labelFor={(order) => dayLabel(ambiguousDate, order)}
          value={dateOrder}
          onChange={setDateOrder}
        />
      )}
      {ambiguousPrice !== null && (
        <Question
          label={t`How much is ${ambiguousPrice}?`}
          answers={['.', ',']}
          labelFor={(mark) =>
            priceText(parseSheetPrice(ambiguousPrice, mark)?.cents ?? 0, localMark)
          }
          value={decimalMark}
          onChange={setDecimalMark}
        />
      )}
      {report}
    </Screen>
  );
}
