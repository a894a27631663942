import { CATEGORIES, type Category } from '../item/choices';
import { perCategory, type Balance } from './balance';

export interface Piece {
  category: Category;
  pinned: boolean;
  /** 0 is the piece to prefer when the days covered are equal. */
  rank: number;
  looks: Look[];
  /** The days lost by taking this piece out of the selection. */
  covers: number;
}

/** A set of pieces worn together, on one day or on many. */
export interface Look {
  pieces: Piece[];
  days: number;
  /** How many of its pieces are outside the selection. */
  missing: number;
}

/** A changing set of pieces that keeps its days covered, `covers` and `missing` up to date. */
export class Selection {
  readonly pieces = new Set<Piece>();
  covered = 0;
  private readonly counts = perCategory(() => 0);

  constructor(
    private readonly size: number,
    private readonly balance: Balance,
  ) {}

  add(piece: Piece): void {
    if (this.pieces.has(piece)) return;
    this.pieces.add(piece);
    this.counts[piece.category] += 1;
    for (const look of piece.looks) if (--look.missing === 0) this.credit(look, look.days);
  }

  remove(piece: Piece): void {
    this.pieces.delete(piece);
    this.counts[piece.category] -= 1;
    for (const look of piece.looks) if (look.missing++ === 0) this.credit(look, -look.days);
  }

  reset(pieces: readonly Piece[]): void {
    const wanted = new Set(pieces);
    for (const piece of this.pieces) if (!wanted.has(piece)) this.remove(piece);
    for (const piece of pieces) this.add(piece);
  }

  /**
   * Adds pieces to a balanced selection, then drops those that cover the fewest days, other than
   * the `spared`, until it is back to size. Undoes it all unless at least `wanted` days are covered.
   */
  exchange(incoming: readonly Piece[], spared: readonly Piece[], wanted: number): boolean {
    const added = incoming.filter((piece) => !this.pieces.has(piece));
    const removed: Piece[] = [];
    for (const piece of added) this.add(piece);
    while (this.pieces.size > this.size && this.covered >= wanted) {
      const weakest = this.weakest(spared);
      if (weakest === undefined || this.covered - weakest.covers < wanted) break;
      this.remove(weakest);
      removed.push(weakest);
    }
    if (this.pieces.size === this.size && this.covered >= wanted) return true;
    for (const piece of removed) this.add(piece);
    for (const piece of added) this.remove(piece);
    return false;
  }

  private credit(look: Look, days: number): void {
    this.covered += days;
    for (const piece of look.pieces) piece.covers += days;
  }

  private weakest(spared: readonly Piece[]): Piece | undefined {
    const { counts, balance } = this;
    let overfull = 0;
    for (const key of CATEGORIES) overfull += Math.max(0, counts[key] - balance.most[key]);
    // The last removals are reserved for the categories above their limit.
    const floors = this.pieces.size - this.size > overfull ? balance.least : balance.most;

    let weakest: Piece | undefined;
    for (const piece of this.pieces) {
      if (weakest && (piece.covers - weakest.covers || weakest.rank - piece.rank) > 0) continue;
      if (piece.pinned || counts[piece.category] <= floors[piece.category]) continue;
      if (!spared.includes(piece)) weakest = piece;
    }
    return weakest;
  }
}
