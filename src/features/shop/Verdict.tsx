import { useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';

import { indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Descriptor } from '@/domain/recognition/descriptor';
import { findAlike, TWIN_SIMILARITY } from '@/domain/shop/alike';
import { findPartners } from '@/domain/shop/partners';
import type { WishFields } from '@/domain/shop/wish';
import { useClosest } from '@/state/useRecognition';
import { Card } from '@/ui/Card';

import { AlikeSummary } from './AlikeSummary';
import { LikelyCost } from './LikelyCost';
import { Matches } from './Matches';
import { Partners } from './Partners';
import type { OwnLog } from './useOwnLog';

interface VerdictProps {
  garment: WishFields;
  descriptor: Descriptor | undefined;
  log: OwnLog;
  /** Goes under the figures. */
  children?: ReactNode;
}

/** What the user's own wardrobe and log say about a garment. It never says what to do. */
export function Verdict({ garment, descriptor, log, children }: VerdictProps): ReactElement {
  const closest = useClosest(descriptor);
  const { category, kind, color, pattern } = garment;
  // Typing a price works none of this out again.
  const { matches, alike, partners, forecast } = useMemo(() => {
    const looks = { category, kind, color, pattern };
    const idsFrom = (least: number): string[] =>
      (closest ?? []).filter(({ similarity }) => similarity >= least).map(({ id }) => id);
    const found = findAlike(looks, log.catalog, idsFrom(TWIN_SIMILARITY));
    return {
      matches: closest && itemsWithIds(indexById(log.catalog), idsFrom(-Infinity)),
      alike: found,
      partners: findPartners(looks, found.items, log.catalog, log.outfits),
      forecast: log.forecastFor(looks),
    };
  }, [category, kind, color, pattern, closest, log]);
  // The figures are drawn before the tiles.
  const hasTiles = useDeferredValue(true, false);

  return (
    <>
      <Card testID="verdict">
        <AlikeSummary alike={alike} />
        <LikelyCost garment={garment} forecast={forecast} loggedDays={log.outfits.length} />
      </Card>
      {children}
      {hasTiles && matches && <Matches items={matches} />}
      {hasTiles && log.catalog.length > 0 && <Partners items={partners} />}
    </>
  );
}
