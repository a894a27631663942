// A text that the catalogs lack would show as its id in a release build.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

import { LANGUAGES } from '@/domain/language';

import { catalogText } from './catalogs';
import { ROOT } from './project';

const allCatalogs = (): string => LANGUAGES.map(catalogText).join();

const before = allCatalogs();
execFileSync('npm', ['run', 'messages'], { cwd: ROOT, shell: process.platform === 'win32' });
assert(allCatalogs() === before, 'The message catalogs were out of date. They are updated now.');
console.log('The message catalogs are up to date.');
