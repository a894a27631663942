import { spawnSync } from 'node:child_process';

import { ROOT } from './project';

/** Runs the tests of one configuration, with this script's own arguments. */
export function runPlaywright(config: string, variables: Record<string, string> = {}): void {
  const cli = require.resolve('@playwright/test/cli');
  const args = [cli, 'test', '--config', config, ...process.argv.slice(2)];
  const env = { ...process.env, ...variables };
  process.exitCode =
    spawnSync(process.execPath, args, { cwd: ROOT, env, stdio: 'inherit' }).status ?? 1;
}
