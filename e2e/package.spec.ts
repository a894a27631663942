import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT } from '../scripts/project';
import { addItemByForm, button, expect, test, tiles } from './support/app';

test('the tarball installs alone, and its command serves an app in which an item is added and logged', async ({
  page,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'wardrobe-install-'));
  const npm = (command: string, cwd: string) =>
    execSync(`npm ${command} --silent`, { cwd, encoding: 'utf8' }).trim();
  // The test server has just built dist/. Building again would pull it from under the other tests.
  const tarball = npm(`pack --ignore-scripts "${ROOT}"`, folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(`install --offline --no-audit ./${tarball}`, folder);
  const installed = readdirSync(join(folder, 'node_modules')).filter(
    (name) => !name.startsWith('.'),
  );
  expect(installed).toEqual(['wardrobe-inventory']);

  const command = join(folder, 'node_modules/.bin/wardrobe-inventory');
  const server = spawn(command, ['--port', '0']);
  try {
    const address = new URL(/http:\S+/.exec(String(await once(server.stdout, 'data')))![0]);
    expect(address.hostname).toBe('127.0.0.1');
    for (const [args, message] of [
      [['--port', address.port], `Port ${address.port} is in use`],
      [['--port', 'abc'], 'not "abc"'],
      [['--prot'], 'Usage: wardrobe-inventory'],
    ] as const) {
      const refused = spawnSync(command, args, { encoding: 'utf8' });
      expect(refused).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
    }

    await page.goto(address.href);
    await button(page, 'Start').click();
    await addItemByForm(page);
    await page.goto(`${address.origin}/log`);
    await tiles(page).click();
    await button(page, 'Save').click();
    await expect(page.locator('[data-testid^=day-] img')).toHaveCount(1);
  } finally {
    server.kill();
    rmSync(folder, { recursive: true });
  }
});
