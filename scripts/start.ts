import { DIST } from './project';
import { runCommand } from './web/command';
import { buildIfNeeded } from './web/webBuild';

void runCommand(() => buildIfNeeded().then(() => DIST));
