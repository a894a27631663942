import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { Errand, InterruptedPick } from '@/data/ports/photoPicker';
import { releaseAll } from '@/data/waiting/intake';
import { takeOverPicks } from '@/device/photo/picker';
import { onReset } from '@/state/reset';
import { createSignal, useSignal } from '@/ui/signal';

const unclaimed = createSignal<readonly InterruptedPick[]>([]);

// They hold what was typed for the wardrobe that has gone.
onReset((gone) => {
  if (gone !== 'wardrobe') return;
  void releaseAll(unclaimed.get().flatMap(({ photos }) => photos));
  unclaimed.set([]);
});

/** Offers the photos of interrupted picks to their screens, and gives the route of the last. */
export async function returnInterruptedPhotos(): Promise<string | undefined> {
  const picks = await takeOverPicks();
  if (picks.length > 0) unclaimed.set([...unclaimed.get(), ...picks]);
  return picks.at(-1)?.errand.route;
}

/** Takes the photos that this route asked for before Android destroyed its screen. */
export function useReturnedPhotos(
  wants: (errand: Errand) => boolean,
  take: (pick: InterruptedPick) => void,
): void {
  const offered = useSignal(unclaimed);
  const route = usePathname();
  const isFocused = useIsFocused();
  const claim = useEffectEvent(() => {
    const own = unclaimed.get().filter(({ errand }) => errand.route === route && wants(errand));
    if (own.length === 0) return;
    unclaimed.set(unclaimed.get().filter((pick) => !own.includes(pick)));
    for (const pick of own) take(pick);
  });
  useEffect(() => {
    if (isFocused) claim();
  }, [offered, route, isFocused]);
}
