import type { Arrival } from '../waiting/entry';

/** Makes a garment's day of removal, availability and sale agree with whether and how it left. */
export function settleStanding(garment: Arrival): void {
  if (garment.archiveReason === null) garment.archivedOn = null;
  else garment.availability = 'at-hand';
  if (garment.archiveReason !== 'sold') garment.saleCents = null;
  garment.saleCurrency =
    garment.saleCents === null ? null : (garment.saleCurrency ?? garment.currency);
}
