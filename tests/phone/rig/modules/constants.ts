import { readFileSync } from 'node:fs';

import type { AppProcess } from '../appProcess';

export const ExponentConstants = (app: AppProcess) => ({
  executionEnvironment: 'bare',
  manifest: readFileSync(app.phone.bundle.config, 'utf8'),
});
