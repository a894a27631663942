import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';

import { importRows } from '@/data/spreadsheet/commands';
import { readKnownGarments } from '@/data/spreadsheet/reads';
import { markOf, priceText } from '@/domain/money/price';
import { guessColumns } from '@/domain/spreadsheet/columns';
import { parseDay, type DateOrder } from '@/domain/spreadsheet/dates';
import { parseSheetPrice, type DecimalMark } from '@/domain/spreadsheet/prices';
import { newRows } from '@/domain/spreadsheet/repeats';
import { countOf } from '@/domain/text';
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
import { useSheetReading } from './useSheetReading';

const DATE_ORDERS = { 'day-first': 'Day first', 'month-first': 'Month first' };
const REPEAT_CHOICES = { skip: 'Skip them', add: 'Add them again' };

export function SheetPreview({
  sheet: { name, table },
  currency,
}: {
  sheet: ChosenSheet;
  currency: string;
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
    if (added.value === 0) toast('Nothing new in this file');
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
    return day === null ? DATE_ORDERS[order] : `${DATE_ORDERS[order]}: ${format.day(day)}`;
  };
  return (
    <Screen
      title="Check your spreadsheet"
      subtitle={progress === null ? `${countOf(rows.length, 'row')} in ${name}` : `Reading ${name}`}
      scrollRef={scroll}
      footer={
        progress === null ? (
          <Button
            label="Import"
            disabled={rows.length === 0}
            busy={command.busy}
            onPress={confirm}
          />
        ) : (
          <ProgressBar label="Reading the spreadsheet" share={progress} />
        )
      }
    >
      {ambiguousDate !== null && (
        <Question
          label={`Which date is ${ambiguousDate}?`}
          hint="Your answer goes for every date that could be read both ways."
          error={
            wasStopped && isUnanswered
              ? 'Choose whether the day or the month comes first.'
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
          label={`How much is ${ambiguousPrice}?`}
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
          label={`${countOf(repeatCount, 'row is', 'rows are')} already in your wardrobe or waiting`}
          answers={['skip', 'add']}
          labelFor={(choice) => REPEAT_CHOICES[choice]}
          value={repeats}
          onChange={setRepeats}
        />
      )}
      {report}
    </Screen>
  );
}
