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
export function useSimilarItems(descriptor: Descriptor, leastSimilarity = -1): Item[] | undefined {
  const described = useDescribedItems();
  const ids = useMemo(
    () =>
      closest(descriptor, described ?? [], SIMILAR_COUNT)
        .filter(({ similarity }) => similarity >= leastSimilarity)
        .map(({ id }) => id),
    [descriptor, described, leastSimilarity],
  );
  const items = useItems(ids);
  return described && items && ids.flatMap((id) => items.filter((item) => item.id === id));
}
