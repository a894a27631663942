import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { DIST, ROOT } from '../project';
import { CONTENT_SECURITY_POLICY } from './contentSecurityPolicy';

/** Adds what only a release has. The development server could not run under the policy. */
export async function finishPage(): Promise<void> {
  const path = join(DIST, 'index.html');
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`;
  const page = await readFile(path, 'utf8');
  await writeFile(path, page.replace('<title>', `${policy}\n    <title>`));
}

/** The sizes that the page and its manifest name. */
export async function writeIcons(): Promise<void> {
  for (const size of [192, 512]) {
    await sharp(join(ROOT, 'assets/icon.png'))
      .resize(size)
      .toFile(join(DIST, `icon-${size}.png`));
  }
}
