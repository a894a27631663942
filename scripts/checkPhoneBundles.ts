// Compiles the iOS and Android release bundles with Hermes, then checks what went into them.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn, ROOT, runExpo } from './project';

const OUTPUT = join(ROOT, '.cache/phone-bundles');
const PLATFORMS = ['ios', 'android'];
const STORE_SERVICE = 'src/device/billing/storeService.ts';
const LOCAL_SERVICE = 'src/data/billing/localService.ts';
// The Hermes compiler ships no build for Linux on Arm. There the bundles stay JavaScript.
const HAS_HERMES = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): void {
  const folder = join(OUTPUT, '_expo/static/js', platform);
  const map = filesIn(folder).find((file) => file.endsWith(HAS_HERMES ? '.hbc.map' : '.js.map'));
  assert(map, `The ${platform} export has no compiled bundle.`);
  const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8')) as { sources: string[] };
  const holds = (path: string): boolean => sources.some((source) => source.endsWith(path));

  assert(holds(STORE_SERVICE), `The ${platform} bundle lacks the store's billing service.`);
  assert(!holds(LOCAL_SERVICE), `The ${platform} bundle holds the test store, which is free.`);
  const webFiles = sources.filter((source) => /^\/?src\/.*\.web\.tsx?$/.test(source));
  assert.deepEqual(webFiles, [], `The ${platform} bundle holds files meant for browsers.`);
  console.log(`${platform}: ${sources.length} modules compiled, without the test store`);
}

assert(existsSync(join(ROOT, LOCAL_SERVICE)), `${LOCAL_SERVICE} has moved. Update this check.`);
const targets = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const format = HAS_HERMES ? [] : ['--no-bytecode'];
runExpo(['export', ...targets, ...format, '--source-maps', '--output-dir', OUTPUT]);
PLATFORMS.forEach(checkBundle);
