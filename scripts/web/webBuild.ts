import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build as bundle } from 'esbuild';

import { DIST, filesIn, ROOT, runExpo } from '../project';
import { finishPage, writeIcons } from './page';

const SOURCES = [
  'src',
  'assets',
  'public',
  'scripts/web',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package.json',
  'package-lock.json',
];
const STAMP = join(DIST, '.sources');

function hashOf(folder: string, files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(join(folder, file)));
  return hash.digest('hex').slice(0, 16);
}

function hashOfSources(): string {
  const files = SOURCES.flatMap((source) =>
    statSync(join(ROOT, source)).isFile()
      ? source
      : filesIn(join(ROOT, source)).map((file) => `${source}/${file}`),
  );
  return hashOf(ROOT, files);
}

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
  const sources = hashOfSources();
  runExpo(['export', '--platform', 'web', '--output-dir', DIST]);
  rmSync(join(DIST, 'metadata.json'));
  await finishPage();
  await writeIcons();
  await writeServiceWorker();
  await writeCommand();
  writeFileSync(STAMP, sources);
}

export async function buildIfNeeded(): Promise<void> {
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== hashOfSources()) await build();
}
