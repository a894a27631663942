import { addDays } from '@/domain/day';
import type { Trip } from '@/domain/trip/trip';

import { insertRows } from '../sql';
import type { Transaction } from '../store';
import { putTrip } from '../trips/commands';
import type { SampleKey } from './garments';
import type { Translate } from './translate';

const NAME = /* i18n */ 'Three days in Lisbon';
const STARTS_IN_DAYS = 9;
const OUTFITS: Readonly<Record<string, readonly SampleKey[]>> = {
  1: ['breton', 'jeans', 'trench', 'sneakers', 'crossbody'],
  2: ['tee', 'skirt', 'trench', 'sneakers', 'crossbody'],
  3: ['oxford', 'jeans', 'trench', 'boots', 'crossbody'],
  evening: ['turtleneck', 'skirt', 'trench', 'boots'],
};
const LINES = [/* i18n */ 'Passport', /* i18n */ 'Phone charger'];

/** `idsFor` gives the ids of those garments that there was room for. */
export async function insertSampleTrip(
  tx: Transaction,
  idsFor: (keys: readonly SampleKey[]) => string[],
  translate: Translate,
): Promise<void> {
  // An empty list is still there if the sample items were deleted one by one.
  await tx.run("DELETE FROM collections WHERE is_sample AND kind = 'packing'");
  const id = tx.newId();
  // Older than the looks, so that Collections opens on those.
  await insertRows(tx, 'collections', [
    { id, kind: 'packing', name: translate(NAME), is_sample: true, created_at: tx.now - 1 },
  ]);
  const trip: Trip = {
    startsOn: addDays(tx.today.day, STARTS_IN_DAYS),
    days: 3,
    weather: 'mild',
    occasions: ['evening'],
  };
  const outfits = Object.entries(OUTFITS).map(([slot, keys]) => [slot, idsFor(keys)] as const);
  await putTrip(tx, id, trip, Object.fromEntries(outfits));
  await insertRows(
    tx,
    'trip_lines',
    LINES.map((text, position) => ({
      id: tx.newId(),
      collection_id: id,
      position,
      text: translate(text),
      packed: false,
    })),
  );
}
