import { build, buildIfNeeded } from './web/webBuild';

void (process.argv.includes('--if-needed') ? buildIfNeeded() : build());
