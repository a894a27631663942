import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { monthOf, type Day } from '@/domain/day';
import { isPeriodDay, periodBetween, rangeOf, type Period } from '@/domain/insights/period';
import { DateField } from '@/parts/fields/DateField';
import { useToday } from '@/state/today';
import { Button } from '@/ui/Button';
import { RadioGroup } from '@/ui/RadioGroup';
import { Sheet } from '@/ui/Sheet';

interface DatesSheetProps {
  value: Period;
  years: readonly string[];
  onChoose: (period: Period) => void;
  onClose: () => void;
}

/** A calendar year at one tap, or any two days. */
export function DatesSheet({ value, years, onChoose, onClose }: DatesSheetProps): ReactElement {
  const today = useToday().day;
  const range = rangeOf(value, today) ?? { from: `${monthOf(today)}-01`, to: today };
  const [from, setFrom] = useState<Day | null>(range.from);
  const [to, setTo] = useState<Day | null>(range.to < today ? range.to : today);
  const [wasRefused, setRefused] = useState(false);
  const errorFor = (day: Day | null): string | undefined =>
    wasRefused && !isPeriodDay(day) ? t`Choose a date` : undefined;
  const show = (): void =>
    isPeriodDay(from) && isPeriodDay(to) ? onChoose(periodBetween(from, to)) : setRefused(true);
  return (
    <Sheet
      title={t`A year, or any dates`}
      onClose={onClose}
      footer={<Button label={t`Show these dates`} onPress={show} />}
    >
      <RadioGroup
        label={t`Year`}
        options={[...years].reverse()}
        labelOf={(year) => year}
        value={value}
        onChange={onChoose}
      />
      <DateField
        label={t`First day`}
        value={from}
        onChange={setFrom}
        latest={today}
        error={errorFor(from)}
      />
      <DateField
        label={t`Last day`}
        value={to}
        onChange={setTo}
        latest={today}
        error={errorFor(to)}
      />
    </Sheet>
  );
}
