import { accessSync } from 'node:fs';

import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

export const ExpoFontLoader = (app: AppProcess) =>
  expoModule(app, {
    folder: 'node_modules/expo-font',
    members: {
      getLoadedFonts: () => [],
      loadAsync: async (_name: string, uri: string) => accessSync(app.phone.disk.pathOf(uri)),
    },
  });
