import { findOrInstallBrowser } from './browser';
import { runPlaywright } from './playwright';
import { buildIfNeeded } from './web/webBuild';

const CHROME_PATH = findOrInstallBrowser();
void buildIfNeeded().then(() => runPlaywright('playwright.config.ts', { CHROME_PATH }));
