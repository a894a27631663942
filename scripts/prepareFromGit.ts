// Run by `prepare` when npm installs this package from another folder, as it does for a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

import { name } from '../package.json';
import { ROOT } from './project';
import { buildIfNeeded } from './web/webBuild';

/**
 * For a global install, npm 11 links the package to its temporary clone, unpacks through that
 * link and then deletes the clone. A folder in the link's place gets the files instead.
 */
function replaceLinkToClone(): void {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const installed = join(process.env.npm_config_global_prefix ?? '', modules, name);
  const isClone = basename(ROOT).startsWith('git-clone');
  if (isClone && existsSync(installed) && realpathSync(installed) === ROOT) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
}

void buildIfNeeded().then(replaceLinkToClone);
