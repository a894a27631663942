import type { Store } from '@/data/store';

import { garmentScene, type Scene } from './garmentScenes';
import { addItem } from './testStore';

/** A red T-shirt with only its category, then blue pants filed as green. Neither awaits a cut-out. */
export async function addUncutItems(store: Store): Promise<void> {
  const photoOf = async (scene: Scene) => {
    const jpeg = await garmentScene(scene);
    return { full: jpeg, thumb: jpeg, fingerprint: scene.garment };
  };
  const shirt = await photoOf({ garment: 'tShirt', fill: '#b3202a' });
  await addItem(store, { name: '', category: 'top', color: null }, shirt);
  const pants = await photoOf({ garment: 'pants', fill: '#27477f' });
  await addItem(store, { name: '', category: 'bottom', color: 'green' }, pants);
  await store.write((tx) => tx.run('UPDATE items SET wants_cut_out = 0'));
}
