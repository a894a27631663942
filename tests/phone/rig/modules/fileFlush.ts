import { accessSync } from 'node:fs';

import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

/** The app's own module. No power fails here, so it only refuses what is not there. */
export const FileFlush = (app: AppProcess) =>
  expoModule(app, {
    folder: 'modules/file-flush',
    members: {
      async flush(uris: string[]) {
        for (const uri of uris) accessSync(app.phone.disk.pathOf(uri));
      },
    },
  });
