import { useEffect, useMemo, useState } from 'react';

import { readDescribedItems, type DescribedItem } from '@/data/recognition/reads';
import type { Item } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { closest, type Descriptor } from '@/domain/recognition/descriptor';
import type { Recognition } from '@/domain/recognition/guess';

import { describePhotos, recognizePhoto } from './recognition';
import { useRead } from './useRead';
import { useStore } from './useStore';
import { useItems } from './wardrobe';

const SIMILAR_COUNT = 5;

/** Undefined without a photo and while it is analyzed, and null if it cannot be. */
export function useRecognition(photo: PreparedPhoto | null): Recognition | null | undefined {
  const store = useStore();
  const [found, setFound] = useState<{ photo: PreparedPhoto; recognition: Recognition | null }>();
  useEffect(() => {
    if (photo === null) return;
    let isCurrent = true;
    void recognizePhoto(store, photo).then((recognition) => {
      if (isCurrent) setFound({ photo, recognition });
    });
    return () => void (isCurrent = false);
  }, [store, photo]);
  return found?.photo === photo ? found.recognition : undefined;
}

/** What a search looks through. Photos that still lack a descriptor get theirs at once. */
export function useDescribedItems(): DescribedItem[] | undefined {
  const store = useStore();
  useEffect(() => void describePhotos(store), [store]);
  return useRead(['described-items'], readDescribedItems, { areas: ['wardrobe', 'descriptors'] });
}

/** The active items that look most like a garment, closest first. */
export function useClosest(
  descriptor: Descriptor | undefined,
): { id: string; similarity: number }[] | undefined {
  const described = useDescribedItems();
  return useMemo(
    () => descriptor && described && closest(descriptor, described, SIMILAR_COUNT),
    [descriptor, described],
  );
}

export function useSimilarItems(
  descriptor: Descriptor,
  leastSimilarity: number,
): Item[] | undefined {
  const found = useClosest(descriptor);
  const ids = (found ?? [])
    .filter(({ similarity }) => similarity >= leastSimilarity)
    .map(({ id }) => id);
  const items = useItems(ids);
  return found && items && ids.flatMap((id) => items.filter((item) => item.id === id));
}
