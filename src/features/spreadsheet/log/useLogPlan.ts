import { useMemo } from 'react';

import { readHistory } from '@/data/wear-log/reads';
import type { Garment } from '@/domain/matching/garment';
import type { Table } from '@/domain/spreadsheet/table';
import { additionsOf, type Additions } from '@/domain/wear-log/additions';
import { pairGarments, type Answers } from '@/domain/wear-log/pairing';
import { garmentIds, withTargets, type Decided } from '@/domain/wear-log/plan';
import { readLog, type LogChoices, type LogReading } from '@/domain/wear-log/reading';
import { useRead } from '@/state/useRead';
import { itemName } from '@/text/itemName';

export interface LogPlan {
  reading: LogReading;
  garments: Garment[];
  pairings: Decided[];
  additions: Additions;
}

/** What importing the log would do. Undefined until the wardrobe has been read. */
export function useLogPlan(
  table: Table,
  choices: Omit<LogChoices, 'known' | 'nameOf'>,
  answers: Answers,
): LogPlan | undefined {
  const history = useRead(['log-history'], readHistory, { fresh: true, areas: [] });
  const read = useMemo(() => {
    if (history === undefined) return undefined;
    const reading = readLog(table, { ...choices, known: history.garments, nameOf: itemName });
    return { ...history, reading, paired: pairGarments(reading, history.garments) };
  }, [table, choices, history]);
  return useMemo(() => {
    if (read === undefined) return undefined;
    const { reading, garments, paired, days } = read;
    const pairings = withTargets(paired, garments, answers);
    const additions = additionsOf(reading.days, garmentIds(pairings), days);
    return { reading, garments, pairings, additions };
  }, [read, answers]);
}
