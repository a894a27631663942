import { accessSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

/** The app gets the same answer whether the file was sent or the sheet was cancelled. */
export function ExpoSharing(app: AppProcess) {
  const shareAsync = (uri: string) =>
    new Promise((resolve) => {
      const path = app.phone.disk.pathOf(uri);
      accessSync(path);
      app.phone.show({
        kind: 'share',
        send() {
          resolve(null);
          return { name: basename(path), buffer: readFileSync(path) };
        },
        cancel: () => resolve(null),
      });
    });
  return expoModule(app, { folder: 'node_modules/expo-sharing', members: { shareAsync } });
}
