import { addSamples } from '@/data/samples/commands';
import { openSamplePhotos } from '@/data/samples/photos';
import type { Store } from '@/data/store';
import { readBundledFile } from '@/device/bundledFile';

import archive from '../../../assets/samples.zip';

export async function addBundledSamples(store: Store, currency: string): Promise<void> {
  await addSamples(store, currency, openSamplePhotos(await readBundledFile(archive)));
}
