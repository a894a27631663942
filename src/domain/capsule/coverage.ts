import type { CountedItem } from '../insights/rankings';
import type { CapsuleMaterial } from './scope';

export interface Coverage {
  /** The days whose every piece is in the capsule. */
  days: number;
  /** By item id: for a piece, the covered days it is in; for any other item, the days it would add. */
  daysByItem: Map<string, number>;
}

export function measureCoverage(material: CapsuleMaterial, itemIds: readonly string[]): Coverage {
  const inCapsule = new Set(itemIds);
  const coverage: Coverage = { days: 0, daysByItem: new Map() };
  for (const worn of material.days) {
    const missing = worn.filter((id) => !inCapsule.has(id));
    if (missing.length > 1) continue;
    if (missing.length === 0) coverage.days += 1;
    for (const id of missing.length === 0 ? worn : missing) {
      coverage.daysByItem.set(id, (coverage.daysByItem.get(id) ?? 0) + 1);
    }
  }
  return coverage;
}

/** The items that could join these pieces, best first, with the days then covered. */
export function rankAdditions(
  material: CapsuleMaterial,
  itemIds: readonly string[],
): CountedItem[] {
  const inCapsule = new Set(itemIds);
  const { days, daysByItem } = measureCoverage(material, itemIds);
  return material.pool
    .filter((item) => !inCapsule.has(item.id))
    .map((item) => ({ item, count: days + (daysByItem.get(item.id) ?? 0) }))
    .sort((a, b) => b.count - a.count || b.item.wearCount - a.item.wearCount);
}
