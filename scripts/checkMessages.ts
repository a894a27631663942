// A text that the catalog lacks would show as its id in a release build.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './project';

const readCatalog = (): string => readFileSync(join(ROOT, 'src/text/locales/en.po'), 'utf8');

const before = readCatalog();
execFileSync('npm', ['run', 'messages'], { cwd: ROOT, shell: process.platform === 'win32' });
assert(readCatalog() === before, 'The message catalog was out of date. It is updated now.');
console.log('The message catalog is up to date.');
