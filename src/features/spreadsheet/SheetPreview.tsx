import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { importRows } from '@/data/spreadsheet/commands';
import { readKnownGarments } from '@/data/spreadsheet/reads';
import { markOf, priceText } from '@/domain/money/price';
import { guessColumns } from '@/domain/spreadsheet/columns';
import { parseDay, type DateOrder } from '@/domain/spreadsheet/dates';
import { parseSheetPrice, type DecimalMark } from '@/domain/spreadsheet/prices';
import { newRows } from '@/domain/spreadsheet/repeats';
import { useFormat, useLocale } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import type { ChosenSheet } from './chosenSheet';
import { ColumnList } from './ColumnList';
import { Question } from './Question';
import { ReadingWarnings, ReadRows } from './ReadingReport';
import { SheetChoice } from './SheetChoice';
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
  const scroll = useRef<ScrollHandle>(null);
  const localMark = markOf(useLocale().decimalSeparator);
  const [fields, setFields] = useState(() => guessColumns(table, today));
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [decimalMark, setDecimalMark] = useState<DecimalMark>(localMark);
  const [repeats, setRepeats] = useState<'skip' | 'add'>('skip');
  const [wasStopped, setStopped] = useState(false);

  const choices = useMemo(
    () => ({ fields, dateOrder, decimalMark, currency, today }),
    [fields, dateOrder, decimalMark, currency, today],
  );
  const { reading, progress } = useSheetReading(table, choices);
  const { rows, ambiguousDate, ambiguousPrice } = reading;
  const known = useRead(['known-garments'], readKnownGarments, { fresh: true, areas: [] });
  const repeatCount = useMemo(() => rows.length - newRows(rows, known ?? []).length, [rows, known]);
  const isUnanswered = ambiguousDate !== null && dateOrder === null;

  async function confirm(): Promise<void> {
    if (isUnanswered) {
      setStopped(true);
      return scroll.current?.scrollTo({ y: 0 });
    }
    const added = await command.run((store) => importRows(store, rows, repeats));
    if (!added.ok) return;
    if (added.value === 0) toast(t`Nothing new in this file`);
    router.dismissTo('/add-many');
  }

  // Not drawn again at each step of a long reading.
  const report = useMemo(
    () => (
      <>
        <ReadingWarnings table={table} reading={reading} />
        <ColumnList table={table} fields={fields} onChange={setFields} />
        <ReadRows reading={reading} />
      </>
    ),
    [table, fields, reading],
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
        progress === null ? (
          <Button
            label={t`Import`}
            disabled={rows.length === 0}
            busy={command.busy}
            onPress={confirm}
          />
        ) : (
          <ProgressBar label={t`Reading the spreadsheet`} share={progress} />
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
      {repeatCount > 0 && (
        <Question
          label={plural(repeatCount, {
            one: '# row is already in your wardrobe or waiting',
            other: '# rows are already in your wardrobe or waiting',
          })}
          answers={['skip', 'add']}
          labelFor={(choice) => (choice === 'skip' ? t`Skip them` : t`Add them again`)}
          value={repeats}
          onChange={setRepeats}
        />
      )}
      {report}
    </Screen>
  );
}
