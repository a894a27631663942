import { countByCategory, type Balance } from './balance';
import { Selection, type Look, type Piece } from './selection';

/** Work is bounded by count, not by time, so that every device proposes the same capsule. */
const MOVES = 2500;
const MOVES_PER_PASS = 250;
/** The shortlists that are cut down to size, as multiples of that size. */
const SHORTLISTS = [8, 3, 1];
const RESTARTS = 12;

/** The pins, then each category's minimum, then the rest, always in order of rank. */
function bestRanked(ranked: readonly Piece[], size: number, balance: Balance): Piece[] {
  const chosen = new Set(ranked.filter((piece) => piece.pinned));
  const counts = countByCategory([...chosen]);
  for (const limits of [balance.least, balance.most]) {
    for (const piece of ranked) {
      if (chosen.size === size) break;
      if (counts[piece.category] >= limits[piece.category] || chosen.has(piece)) continue;
      chosen.add(piece);
      counts[piece.category] += 1;
    }
  }
  return [...chosen];
}

/** The looks not yet covered that bring the most days per missing piece. */
function mostPromising(looks: readonly Look[], count: number): Look[] {
  return looks
    .filter((look) => look.missing > 0)
    .sort((a, b) => b.days * a.missing - a.days * b.missing)
    .slice(0, count);
}

/**
 * Chooses `size` pieces that complete the most days. The exact problem is NP-hard, so this is a
 * local search from several starts, one of them the best-ranked pieces, which it never falls below.
 */
export function searchCapsule(
  ranked: readonly Piece[],
  looks: readonly Look[],
  size: number,
  balance: Balance,
): Piece[] {
  const baseline = bestRanked(ranked, size, balance);
  const selection = new Selection(size, balance);
  selection.reset(baseline);
  let best = { pieces: baseline, covered: selection.covered };
  let movesLeft = MOVES;

  /** Trades whole looks in while that gains days, since one piece alone often gains none. */
  const climb = (): void => {
    let before = -1;
    while (selection.covered > before && movesLeft > 0) {
      before = selection.covered;
      for (const look of mostPromising(looks, MOVES_PER_PASS)) {
        movesLeft -= 1;
        selection.exchange(look.pieces, look.pieces, selection.covered + 1);
      }
    }
    if (selection.covered > best.covered) {
      best = { pieces: [...selection.pieces], covered: selection.covered };
    }
  };

  for (const multiple of SHORTLISTS) {
    selection.reset(baseline);
    selection.exchange(ranked.slice(0, size * multiple), [], 0);
    climb();
  }
  // Forcing in a look at a loss can lead to a better capsule than any single gain does.
  selection.reset(best.pieces);
  for (const look of movesLeft > 0 ? mostPromising(looks, RESTARTS) : []) {
    selection.reset(best.pieces);
    if (selection.exchange(look.pieces, look.pieces, 0)) climb();
  }
  // Places that complete no day go to the best-ranked pieces.
  selection.reset(best.pieces);
  selection.exchange(baseline, [], best.covered);
  return [...selection.pieces];
}
