import { useEffect } from 'react';

import { monthOf } from '@/domain/day';
import { tellingPieces } from '@/domain/outfit/dayRecord';
import { useMonth } from '@/state/days';
import { loadThumbnails } from '@/state/thumbnails';
import { useToday } from '@/state/today';

/** Reads this month and its pictures, so that the Calendar opens with them. */
export function CalendarAhead(): null {
  const days = useMonth(monthOf(useToday().day));
  useEffect(() => {
    for (const { photoId, outfit, plan } of Object.values(days ?? {})) {
      const clothes = outfit ?? plan;
      if (photoId !== undefined) void loadThumbnails([{ photoId }]);
      else if (clothes) void loadThumbnails(tellingPieces(clothes));
    }
  }, [days]);
  return null;
}
