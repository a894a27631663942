import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn, ROOT } from './project';

/** What goes into every build of the app. */
const APP_SOURCES = [
  'src',
  'assets',
  'modules',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
];

export function hashOf(folder: string, files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(join(folder, file)));
  return hash.digest('hex').slice(0, 16);
}

/** Changes whenever the app's sources do, or these other files and folders. */
export function hashOfSources(...others: string[]): string {
  const files = [...APP_SOURCES, ...others].flatMap((source) =>
    statSync(join(ROOT, source)).isFile()
      ? source
      : filesIn(join(ROOT, source)).map((file) => `${source}/${file}`),
  );
  return hashOf(ROOT, files);
}
