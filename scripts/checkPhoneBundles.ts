// Compiles the iOS and Android release bundles with Hermes, and checks what went into them.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { exportBundlesIfNeeded, phoneBundle, PLATFORMS } from './phone/bundles';
import { ROOT } from './project';

const STORE_SERVICE = 'src/device/billing/storeService.ts';
const LOCAL_SERVICE = 'src/data/billing/localService.ts';
// The Hermes compiler ships no build for Linux on Arm.
const HERMES_BUILDS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const HERMES = HERMES_BUILDS[`${process.platform}-${process.arch}`];

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

async function checkBundle(platform: (typeof PLATFORMS)[number]): Promise<void> {
  const { script, sourceMap } = phoneBundle(platform);
  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8')) as SourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  const holds = (path: string): boolean => sources.some((source) => source.endsWith(path));

  assert(holds(STORE_SERVICE), `The ${platform} bundle lacks the store's billing service.`);
  assert(!holds(LOCAL_SERVICE), `The ${platform} bundle holds the test store, which is free.`);
  const webFiles = sources.filter(
    (source) => !source.includes('node_modules') && /\.web\.tsx?$/.test(source),
  );
  assert.deepEqual(webFiles, [], `The ${platform} bundle holds files meant for browsers.`);
  if (HERMES) {
    const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMES);
    await promisify(execFile)(compiler, [
      '-emit-binary',
      '-O',
      '-w',
      '-out',
      `${script}.hbc`,
      script,
    ]);
  }
  const done = HERMES ? 'compiled' : 'bundled, but not compiled on this system';
  console.log(`${platform}: ${sources.length} modules ${done}, without the test store`);
}

assert(existsSync(join(ROOT, LOCAL_SERVICE)), `${LOCAL_SERVICE} has moved. Update this check.`);
exportBundlesIfNeeded();
void Promise.all(PLATFORMS.map(checkBundle));
