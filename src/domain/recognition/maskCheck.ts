import type { Plane } from './pixels';

/** A part smaller than this share of the largest is a speck. A second shoe is not. */
const SPECK = 0.2;

const LIMITS = {
  smallestArea: 0.03,
  largestArea: 0.9,
  /** How wide, in pixels along the outline, the band is that the network is unsure of. */
  doubt: 4.5,
  /** The same for the band on which the views disagree. */
  disagreement: 1.4,
};

function measureMask(
  { width, values }: Plane,
  opinions: readonly Plane[],
): Record<'area' | 'doubt' | 'disagreement', number> {
  let garment = 0;
  let outline = 0;
  let unsure = 0;
  let disputed = 0;
  values.forEach((odds, at) => {
    const isGarment = odds > 0;
    const differs = (other: number | undefined) => (other ?? odds) > 0 !== isGarment;
    if (isGarment) garment++;
    if (differs(values[at + 1]) || differs(values[at + width])) outline++;
    if (Math.abs(odds) < 2) unsure++;
    if (opinions.some((opinion) => differs(opinion.values[at]))) disputed++;
  });
  return {
    area: garment / values.length,
    doubt: unsure / outline,
    disagreement: disputed / outline,
  };
}

/** Whether a mask is good enough to cut along, judged by the masks of several views of the photo. */
export function checkMask(mask: Plane, opinions: readonly Plane[]): boolean {
  const { area, doubt, disagreement } = measureMask(mask, opinions);
  return (
    area >= LIMITS.smallestArea &&
    area <= LIMITS.largestArea &&
    doubt <= LIMITS.doubt &&
    disagreement <= LIMITS.disagreement
  );
}

export function withoutSpecks(mask: Plane): Plane {
  const parts = connectedParts(mask);
  const largest = parts.reduce((most, part) => Math.max(most, part.length), 0);
  const values = mask.values.slice();
  for (const part of parts) {
    if (part.length < largest * SPECK) for (const at of part) values[at] = -8;
  }
  return { ...mask, values };
}

function connectedParts({ width, values }: Plane): number[][] {
  const open = Uint8Array.from(values, (odds) => (odds > 0 ? 1 : 0));
  const parts: number[][] = [];
  for (let start = open.indexOf(1); start >= 0; start = open.indexOf(1, start)) {
    const part: number[] = [];
    const visit = (at: number) => {
      if (!open[at]) return;
      open[at] = 0;
      part.push(at);
    };
    visit(start);
    for (let next = 0; next < part.length; next++) {
      const at = part[next]!;
      if (at % width > 0) visit(at - 1);
      if (at % width < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    parts.push(part);
  }
  return parts;
}
