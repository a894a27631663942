import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { markOf, priceText } from '@/domain/money/price';
import { parseDay, type DateOrder } from '@/domain/spreadsheet/dates';
import { parseSheetPrice, type DecimalMark } from '@/domain/spreadsheet/prices';
import { useFormat, useLocale } from '@/state/locale';
import { useToday } from '@/state/today';

import { Question } from './Question';

const YEARS_OFFERED = 8;

interface OpenQuestionProps<Answer> {
  /** A cell that depends on the answer. Without one, nothing is asked. */
  example: string | null;
  value: Answer | null;
  onChange: (answer: Answer) => void;
  /** Import was pressed, and waits for an answer. */
  isPressing?: boolean;
}

export function DateOrderQuestion({
  example,
  isPressing,
  ...answer
}: OpenQuestionProps<DateOrder>): ReactElement | null {
  const today = useToday().day;
  const format = useFormat();
  if (example === null) return null;
  const labelFor = (order: DateOrder): string => {
    const read = parseDay(example, order, today);
    if (read === null) return order === 'day-first' ? t`Day first` : t`Month first`;
    const day = format.day(read);
    return order === 'day-first' ? t`Day first: ${day}` : t`Month first: ${day}`;
  };
  const isMissed = isPressing && answer.value === null;
  return (
    <Question
      label={t`Which date is ${example}?`}
      hint={t`Your answer goes for every date that could be read both ways.`}
      error={isMissed ? t`Choose whether the day or the month comes first.` : undefined}
      answers={['day-first', 'month-first']}
      labelFor={labelFor}
      {...answer}
    />
  );
}

export function YearQuestion({
  example,
  isPressing,
  value,
  onChange,
}: OpenQuestionProps<number>): ReactElement | null {
  const thisYear = Number(useToday().day.slice(0, 4));
  if (example === null) return null;
  return (
    <Question
      label={t`Which year is ${example} in?`}
      hint={t`The dates after it follow on from there.`}
      error={isPressing && value === null ? t`Choose the year.` : undefined}
      answers={Array.from({ length: YEARS_OFFERED }, (_, ago) => String(thisYear - ago))}
      labelFor={(year) => year}
      value={value === null ? null : String(value)}
      onChange={(year) => onChange(Number(year))}
    />
  );
}

export function DecimalQuestion({
  example,
  ...answer
}: OpenQuestionProps<DecimalMark>): ReactElement | null {
  const localMark = markOf(useLocale().decimalSeparator);
  if (example === null) return null;
  return (
    <Question
      label={t`How much is ${example}?`}
      answers={['.', ',']}
      labelFor={(mark) => priceText(parseSheetPrice(example, mark)?.cents ?? 0, localMark)}
      {...answer}
    />
  );
}
