import { useMemo } from 'react';

import { readKnownGarments } from '@/data/spreadsheet/reads';
import { roomFor } from '@/domain/billing/limits';
import type { SheetRow } from '@/domain/spreadsheet/reading';
import { pairRows, type Pairing } from '@/domain/spreadsheet/updates/pairing';
import { planImport, type ImportAnswers, type ImportPlan } from '@/domain/spreadsheet/updates/plan';
import { useIsPremium } from '@/state/entitlement';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useTags } from '@/state/wardrobe';

/** What importing the rows would do. Null until the wardrobe has been read. */
export function useImportPlan(
  rows: readonly SheetRow[],
  answers: ImportAnswers,
  pair = pairRows,
): (ImportPlan & { pairings: Pairing[] }) | null {
  const known = useRead(['known-garments'], readKnownGarments, { fresh: true, areas: [] });
  const tags = useTags();
  const isPremium = useIsPremium();
  const today = useToday().day;
  const pairings = useMemo(() => known && pair(rows, known), [rows, known, pair]);
  return useMemo(() => {
    if (pairings === undefined || tags === undefined) return null;
    const room = {
      tags: roomFor('tags', tags.length, isPremium),
      existingTags: tags.map((tag) => tag.name),
    };
    return { ...planImport(pairings, answers, room, today), pairings };
  }, [pairings, answers, tags, isPremium, today]);
}
