import { exportBundlesIfNeeded } from './phone/bundles';
import { runPlaywright } from './playwright';

exportBundlesIfNeeded();
runPlaywright('tests/phone/playwright.config.ts');
