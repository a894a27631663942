import { toggled } from '../toggle';
import type { CapsuleWishes } from './propose';

/** A capsule being worked on. Edits change one piece; only a new proposal changes the rest. */
export interface CapsuleDraft extends CapsuleWishes {
  itemIds: readonly string[];
}

function without(ids: readonly string[], id: string): string[] {
  return ids.filter((other) => other !== id);
}

export function togglePin(draft: CapsuleDraft, id: string): CapsuleDraft {
  return { ...draft, pinnedIds: toggled(draft.pinnedIds, id) };
}

export function dropPiece(draft: CapsuleDraft, id: string): CapsuleDraft {
  return {
    ...draft,
    itemIds: without(draft.itemIds, id),
    pinnedIds: without(draft.pinnedIds, id),
    droppedIds: [...draft.droppedIds, id],
  };
}

/** A piece that the user chose is pinned, so that the next proposal keeps it. */
export function addPiece(draft: CapsuleDraft, id: string): CapsuleDraft {
  return {
    ...draft,
    itemIds: [...without(draft.itemIds, id), id],
    pinnedIds: [...without(draft.pinnedIds, id), id],
    droppedIds: without(draft.droppedIds, id),
  };
}

export function swapPiece(draft: CapsuleDraft, outgoing: string, incoming: string): CapsuleDraft {
  return {
    ...addPiece(dropPiece(draft, outgoing), incoming),
    itemIds: draft.itemIds.map((id) => (id === outgoing ? incoming : id)),
  };
}
