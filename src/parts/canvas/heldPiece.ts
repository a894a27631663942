import { useSyncExternalStore } from 'react';

import type { Piece } from '@/domain/canvas/pose';
import type { Signal } from '@/ui/signal';

/** The piece under the fingers. It is kept outside React, so that a drag draws nothing else again. */
export type HeldPiece = Signal<Piece | null>;

/** The piece as it is now: in the fingers, or else where it lies. */
export function useLivePiece(piece: Piece, held: HeldPiece): Piece {
  return useSyncExternalStore(held.subscribe, () => {
    const live = held.get();
    return live?.item.id === piece.item.id ? live : piece;
  });
}
