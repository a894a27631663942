import { useMemo, useState, useTransition } from 'react';

import { measureCoverage, type Coverage } from '@/domain/capsule/coverage';
import type { CapsuleDraft } from '@/domain/capsule/draft';
import { proposeCapsule, startingSize, type CapsuleWishes } from '@/domain/capsule/propose';
import {
  gatherMaterial,
  usableTagIds,
  type CapsuleMaterial,
  type CapsuleScope,
} from '@/domain/capsule/scope';
import { isStaying } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import { indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Outfit } from '@/domain/outfit/outfit';

type CapsuleRequest = CapsuleScope & CapsuleWishes;

export interface Capsule {
  request: CapsuleRequest;
  /** The tags that can be chosen. */
  tagIds: ReadonlySet<string>;
  material: CapsuleMaterial;
  draft: CapsuleDraft;
  pieces: Item[];
  coverage: Coverage;
  /** True while a new proposal is being worked out. */
  isBusy: boolean;
  /** True when the draft has been changed since it was proposed. */
  isEdited: boolean;
  edit: (draft: CapsuleDraft) => void;
  /** Proposes afresh, around the pins and without the dropped pieces. */
  propose: (changes?: Partial<CapsuleRequest>) => void;
}

export function useCapsule(catalog: Item[], outfits: Outfit[]): Capsule {
  const [asked, setRequest] = useState<CapsuleRequest>(() => ({
    size: startingSize(catalog.filter(isStaying).length),
    tagId: null,
    months: null,
    pinnedIds: [],
    droppedIds: [],
  }));
  const tagIds = useMemo(() => usableTagIds(catalog), [catalog]);
  // The chosen tag's last item can be archived from here.
  const request = useMemo(
    () => (asked.tagId === null || tagIds.has(asked.tagId) ? asked : { ...asked, tagId: null }),
    [asked, tagIds],
  );
  const [edited, edit] = useState<CapsuleDraft | null>(null);
  const [isBusy, startTransition] = useTransition();
  const material = useMemo(
    () => gatherMaterial(catalog, outfits, request),
    [catalog, outfits, request],
  );
  const draft = useMemo(
    () => edited ?? { ...request, itemIds: proposeCapsule(material, request).itemIds },
    [edited, material, request],
  );
  // An item archived or deleted meanwhile has left the pool.
  const pieces = itemsWithIds(indexById(material.pool), draft.itemIds);
  const coverage = useMemo(() => measureCoverage(material, draft.itemIds), [material, draft]);
  const propose: Capsule['propose'] = (changes) =>
    startTransition(() => {
      setRequest({
        ...request,
        pinnedIds: draft.pinnedIds,
        droppedIds: draft.droppedIds,
        ...changes,
      });
      edit(null);
    });
  return {
    request,
    tagIds,
    material,
    draft,
    pieces,
    coverage,
    isBusy,
    isEdited: edited !== null,
    edit,
    propose,
  };
}
