import { useMemo } from 'react';

import { readLoggedYears } from '@/data/insights/reads';
import { reviewYear, type YearReview } from '@/domain/insights/year';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useCatalog, useOutfits } from '@/state/wardrobe';

/** Oldest first. */
export function useLoggedYears(): string[] | undefined {
  return useRead(['logged-years'], readLoggedYears);
}

export function useYear(year: string): YearReview | undefined {
  const today = useToday();
  const catalog = useCatalog();
  const history = useOutfits();
  return useMemo(
    () => catalog && history && reviewYear(catalog, history, year, today),
    [catalog, history, year, today],
  );
}
