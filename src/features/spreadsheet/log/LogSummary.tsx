import { plural, t } from '@lingui/core/macro';
import Info from 'lucide-react-native/icons/info';
import { useMemo, type ReactElement } from 'react';

import { FREE_LIMITS, isDayLocked } from '@/domain/billing/limits';
import { changesIn } from '@/domain/outfit/changes';
import { addedWears } from '@/domain/wear-log/merge';
import type { LogReading } from '@/domain/wear-log/reading';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { commaList } from '@/text/lists';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Stats } from '@/ui/Stats';

import { LongList } from '../LongList';
import { clipped } from '../previewText';
import { loggedTitle } from './nameText';
import type { LogPlan } from './useLogPlan';

function remarks({ reading, additions, pairings }: LogPlan, hasLockedDays: boolean): string[] {
  const { carriedDates } = reading;
  const { crowdedNotes } = additions;
  const freeDays = FREE_LIMITS.history;
  return [
    pairings.length === 0 &&
      t`No wears were found. Under Columns, choose which hold the dates and the garments.`,
    carriedDates > 0 &&
      plural(carriedDates, {
        one: '# row has no date and takes the one above it.',
        other: '# rows have no date and take the one above them.',
      }),
    crowdedNotes > 0 &&
      plural(crowdedNotes, {
        one: '# day keeps its own note, which leaves no room for the one in this file.',
        other: '# days keep their own notes, which leave no room for those in this file.',
      }),
    hasLockedDays &&
      plural(freeDays, {
        one: 'Every day is imported and counted. On the free plan, the calendar shows the last day.',
        other:
          'Every day is imported and counted. On the free plan, the calendar shows the last # days.',
      }),
  ].filter((remark) => remark !== false);
}

export function LogSummary({ plan }: { plan: LogPlan }): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const { days } = plan.reading;
  const { wears, alreadyThere, unmatched } = plan.additions;
  const [firstDay = today] = days.keys();
  const hasLockedDays = isDayLocked(firstDay, today, useIsPremium());
  const counts = [
    [t`Days`, days.size],
    [t`Wears`, wears.length + alreadyThere + unmatched],
    [t({ message: 'New', context: 'wears in a log' }), wears.length],
    [t({ message: 'Already there', context: 'wears in a log' }), alreadyThere],
    [t({ message: 'Unmatched', context: 'wears in a log' }), unmatched],
  ] as const;
  return (
    <Column testID="log-summary">
      {days.size > 0 && (
        <Stats stats={counts.map(([label, count]) => ({ label, value: format.number(count) }))} />
      )}
      {days.size === 0 && plan.pairings.length > 0 && (
        <Notice
          icon={Info}
          message={t`These counts have no dates, so they become earlier wears.`}
        />
      )}
      {remarks(plan, hasLockedDays).map((message) => (
        <Notice key={message} icon={Info} message={message} />
      ))}
    </Column>
  );
}

/** Each day as it was read, the latest first, with a line for each change of clothes. */
export function LoggedDays({ reading }: { reading: LogReading }): ReactElement {
  const format = useFormat();
  const { days, titles } = useMemo(
    () => ({
      days: [...reading.days].reverse(),
      titles: new Map(reading.garments.map((one) => [one.key, loggedTitle(one)])),
    }),
    [reading],
  );
  return (
    <LongList
      title={t`Days`}
      entries={days}
      shown={3}
      rowFor={([day, { masks, note }]) => {
        const text = clipped(note);
        const lines = changesIn(addedWears({}, masks)).map((keys) =>
          commaList(keys.flatMap((key) => titles.get(key) ?? [])),
        );
        return {
          title: format.day(day),
          detail: [...lines, ...(note ? [t`“${text}”`] : [])].join('\n'),
        };
      }}
    />
  );
}
