import { readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { build as bundle } from 'esbuild';
import sharp from 'sharp';

import { DIST, filesIn, ROOT } from '../project';
import { CONTENT_SECURITY_POLICY } from './contentSecurityPolicy';

/** The first script would ask for the screens only once it runs. It lists their files together. */
async function screenPreloads(page: string): Promise<string[]> {
  const script = await readFile(join(DIST, /src="([^"]*\/index-\w+\.js)"/.exec(page)![1]!), 'utf8');
  const files = /\[[^[\]]*\/entry-\w+\.js"[^[\]]*\]/.exec(script)?.[0];
  if (!files) throw new Error('The first script does not name the files of the screens.');
  return (JSON.parse(files) as string[]).map(
    (file) => `<link rel="preload" as="script" href="${file}" />`,
  );
}

async function headStart(): Promise<string> {
  const [worker] = filesIn(DIST).filter(
    (file) =>
      /\/worker-\w+\.js$/.test(file) &&
      readFileSync(join(DIST, file), 'utf8').includes('wa-sqlite'),
  );
  if (!worker) throw new Error('The build has no SQLite worker.');
  const { metafile } = await bundle({
    entryPoints: [join(__dirname, 'headStart.ts')],
    absWorkingDir: DIST,
    outdir: dirname(worker),
    entryNames: '[name]-[hash]',
    bundle: true,
    metafile: true,
    define: { SQLITE_WORKER: JSON.stringify(`/${worker}`) },
  });
  const [file] = Object.keys(metafile.outputs);
  return `<script src="/${file}" defer></script>`;
}

/** Adds what only a release has. The development server could not run under the policy. */
export async function finishPage(): Promise<void> {
  const path = join(DIST, 'index.html');
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`;
  const page = await readFile(path, 'utf8');
  const head = [policy, await headStart(), ...(await screenPreloads(page)), '<title>'].join(
    '\n    ',
  );
  await writeFile(path, page.replace('<title>', head));
}

/** The sizes that the page and its manifest name. */
export async function writeIcons(): Promise<void> {
  for (const size of [192, 512]) {
    await sharp(join(ROOT, 'assets/icon.png'))
      .resize(size)
      .toFile(join(DIST, `icon-${size}.png`));
  }
}
