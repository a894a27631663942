import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runExpo } from '../project';
import { hashOfSources } from '../sourceHash';

export const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

/** `PHONE_BUNDLES` names bundles made elsewhere, such as an older commit's, to be used as they are. */
const GIVEN = process.env.PHONE_BUNDLES;
const OUTPUT = GIVEN ?? join(ROOT, '.cache/phone-bundles');
const STAMP = join(OUTPUT, '.sources');
const CONFIG = join(OUTPUT, 'app.config.json');

export interface PhoneBundle {
  /** Holds the assets, laid out as in the installed app. */
  folder: string;
  script: string;
  sourceMap: string;
  config: string;
}

export function phoneBundle(platform: Platform): PhoneBundle {
  const folder = join(OUTPUT, platform);
  const script = join(folder, 'bundle.js');
  return { folder, script, sourceMap: `${script}.map`, config: CONFIG };
}

/** Runs the command that Xcode and Gradle run for a release, unless the sources are unchanged. */
export function exportBundlesIfNeeded(): void {
  const sources = hashOfSources('scripts/phone');
  if (GIVEN || (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources)) return;
  console.error('Exporting the iOS and Android bundles. The first export takes a minute or two.');
  rmSync(OUTPUT, { recursive: true, force: true });
  for (const platform of PLATFORMS) {
    const { folder, script, sourceMap } = phoneBundle(platform);
    runExpo([
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'src/index.ts', '--assets-dest', folder],
      ...['--bundle-output', script, '--sourcemap-output', sourceMap],
    ]);
  }
  writeFileSync(CONFIG, runExpo(['config', '--json', '--type', 'public']));
  writeFileSync(STAMP, sources);
}
