import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build as bundle } from 'esbuild';

import { DIST, filesIn, runExpo } from '../project';
import { hashOf, hashOfSources } from '../sourceHash';
import { finishPage, writeIcons } from './page';

const WEB_SOURCES = ['public', 'scripts/web'];
const STAMP = join(DIST, '.sources');

async function writeServiceWorker(): Promise<void> {
  const files = filesIn(DIST);
  const paths = files.map((file) => (file === 'index.html' ? '/' : `/${file}`));
  await bundle({
    entryPoints: [join(__dirname, 'serviceWorker.ts')],
    outfile: join(DIST, 'sw.js'),
    bundle: true,
    define: { BUILD: JSON.stringify({ id: hashOf(DIST, files), files: paths }) },
  });
}

async function writeCommand(): Promise<void> {
  await bundle({
    entryPoints: [join(__dirname, 'bin.ts')],
    outfile: join(DIST, 'bin/wardrobe-inventory.cjs'),
    bundle: true,
    platform: 'node',
  });
}

/** Writes the web build, its offline worker and the `wardrobe-inventory` command to dist/. */
export async function build(): Promise<void> {
  // Standard output belongs to the caller: `npm pack` prints the tarball's name there.
  console.error('Building the web app. The first build takes a minute or two.');
  const sources = hashOfSources(...WEB_SOURCES);
  runExpo(['export', '--platform', 'web', '--output-dir', DIST]);
  rmSync(join(DIST, 'metadata.json'));
  await finishPage();
  await writeIcons();
  await writeServiceWorker();
  await writeCommand();
  writeFileSync(STAMP, sources);
}

export async function buildIfNeeded(): Promise<void> {
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== hashOfSources(...WEB_SOURCES))
    await build();
}
