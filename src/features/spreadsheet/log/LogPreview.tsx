import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { addsNothing, importLog, undoImportLog, type LogImported } from '@/data/wear-log/commands';
import { isDayLocked } from '@/domain/billing/limits';
import { markOf } from '@/domain/money/price';
import type { DateOrder } from '@/domain/spreadsheet/dates';
import type { WordMeanings } from '@/domain/spreadsheet/unknownWords';
import { NO_ANSWERS } from '@/domain/wear-log/pairing';
import { isLogRole, type Role } from '@/domain/wear-log/roles';
import { useIsPremium } from '@/state/entitlement';
import { useLocale } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useUndo } from '@/state/useUndo';
import { sentences } from '@/text/lists';
import { Button } from '@/ui/Button';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, type ScrollHandle } from '@/ui/Screen';
import { toast } from '@/ui/toast';

import type { ChosenSheet } from '../chosenSheet';
import { ColumnList } from '../ColumnList';
import { DateOrderQuestion, DecimalQuestion, YearQuestion } from '../OpenQuestions';
import { OverlookedColumns } from '../OverlookedColumns';
import { SkippedRows, UnreadCells } from '../ReadingReport';
import { SheetChoice } from '../SheetChoice';
import { UnknownWords } from '../UnknownWords';
import { ChangedDetails } from './ChangedDetails';
import { LoggedDays, LogSummary } from './LogSummary';
import { NameList } from './NameList';
import { LOG_COLUMNS } from './roleText';
import { useLogPlan } from './useLogPlan';

function importedText({ wears }: LogImported, leftOut: number): string {
  const count = wears.length;
  if (leftOut > 0) {
    return sentences(
      plural(count, { one: '# wear imported.', other: '# wears imported.' }),
      plural(leftOut, { one: '# was left out.', other: '# were left out.' }),
    );
  }
  if (count === 0) return t`Wear log imported`;
  return plural(count, { one: '# wear imported', other: '# wears imported' });
}

interface LogPreviewProps {
  sheet: ChosenSheet;
  currency: string;
  guessedRoles: readonly Role[];
  /** Drawn above the questions. */
  children: ReactNode;
}

export function LogPreview({
  sheet: { name, table },
  currency,
  guessedRoles,
  children,
}: LogPreviewProps): ReactElement {
  const today = useToday().day;
  const isPremium = useIsPremium();
  const command = useCommand();
  const offerUndo = useUndo();
  const scroll = useRef<ScrollHandle>(null);
  const [roles, setRoles] = useState(guessedRoles);
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const [year, setYear] = useState<number | null>(null);
  const [decimalMark, setDecimalMark] = useState(markOf(useLocale().decimalSeparator));
  const [meanings, setMeanings] = useState<WordMeanings>(new Map());
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const [wasStopped, setStopped] = useState(false);

  const choices = useMemo(
    () => ({ roles, dateOrder, year, decimalMark, meanings, currency, today }),
    [roles, dateOrder, year, decimalMark, meanings, currency, today],
  );
  const plan = useLogPlan(table, choices, answers);

  async function confirm(): Promise<void> {
    if (plan === undefined) return;
    const { reading, pairings } = plan;
    if ((reading.ambiguousDate && !dateOrder) || (reading.yearlessDate && !year)) {
      setStopped(true);
      return scroll.current?.scrollTo({ y: 0 });
    }
    const outcome = await command.run((store) => importLog(store, reading, answers));
    if (!outcome.ok) return;
    const imported = outcome.value;
    if (addsNothing(imported)) toast(t`Nothing new in this file`);
    else
      offerUndo(importedText(imported, plan.additions.unmatched), (store) =>
        undoImportLog(store, imported),
      );

    const date = imported.wears.at(-1)?.[1];
    const waits = pairings.some(({ target }) =>
      typeof target === 'object' ? target.isWaiting : target === 'new',
    );
    if (waits) router.dismissTo('/add-many');
    else if (date === undefined || isDayLocked(date, today, isPremium)) router.dismissTo('/');
    else router.dismissTo({ pathname: '/calendar', params: { date } });
  }

  const rowCount = table.rows.length;
  return (
    <Screen
      title={t`Check your spreadsheet`}
      subtitle={plural(rowCount, { one: `# row in ${name}`, other: `# rows in ${name}` })}
      scrollRef={scroll}
      footer={
        plan ? (
          <Button
            label={t`Import`}
            disabled={plan.pairings.length === 0 && plan.reading.yearlessDate === null}
            busy={command.busy}
            onPress={confirm}
          />
        ) : (
          <ProgressBar label={t`Reading the spreadsheet`} share={0} />
        )
      }
    >
      <SheetChoice />
      {children}
      {plan && (
        <>
          <DateOrderQuestion
            example={plan.reading.ambiguousDate}
            isPressing={wasStopped}
            value={dateOrder}
            onChange={setDateOrder}
          />
          <YearQuestion
            example={plan.reading.yearlessDate}
            isPressing={wasStopped}
            value={year}
            onChange={setYear}
          />
          <DecimalQuestion
            example={plan.reading.ambiguousPrice}
            value={decimalMark}
            onChange={setDecimalMark}
          />
          {(plan.reading.yearlessDate === null || year !== null) && <LogSummary plan={plan} />}
          {plan.reading.sharing === 'one-each' && (
            <OverlookedColumns
              table={table}
              fields={roles.map((role) => (isLogRole(role) ? 'earlierWears' : role))}
              onChange={(fields) => setRoles(roles.map((role, at) => role ?? fields[at] ?? null))}
            />
          )}
          <NameList plan={plan} answers={answers} onChange={setAnswers}>
            <ChangedDetails pairings={plan.pairings} />
            <UnknownWords
              words={plan.reading.unknownWords}
              meanings={meanings}
              onChange={setMeanings}
            />
            <UnreadCells
              table={table}
              problems={plan.reading.problems}
              footnote={t`Everything else is imported.`}
            />
          </NameList>
          <LoggedDays reading={plan.reading} />
          <ColumnList table={table} kind={LOG_COLUMNS} fields={roles} onChange={setRoles} />
          <SkippedRows
            rows={plan.reading.skipped}
            footnote={t`Headings, totals, and rows without a garment or a past day.`}
          />
        </>
      )}
    </Screen>
  );
}
