import type { AppProcess } from '../appProcess';
import { expoModule, SharedObject } from '../expo';

export const ExpoImage = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-image',
    members: { Image: class extends SharedObject {}, clearMemoryCache: async () => true },
    probed: ['ViewPrototypes'],
  });
