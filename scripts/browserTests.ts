import { spawnSync } from 'node:child_process';

import { findOrInstallBrowser } from './browser';
import { ROOT } from './project';
import { buildIfNeeded } from './web/webBuild';

async function main(): Promise<void> {
  const env = { ...process.env, CHROME_PATH: findOrInstallBrowser() };
  await buildIfNeeded();
  const args = [require.resolve('@playwright/test/cli'), 'test', ...process.argv.slice(2)];
  process.exitCode =
    spawnSync(process.execPath, args, { cwd: ROOT, env, stdio: 'inherit' }).status ?? 1;
}

void main();
