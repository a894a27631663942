import { test as base, expect } from '@playwright/test';

import { test as browserTest } from '../../../e2e/support/app';
import { NOW } from '../../support/testStore';
import { Phone, type Platform } from '../rig/phone';
import type { App } from './app';
import { PhoneApp } from './phoneApp';
import { WebApp } from './webApp';

export { expect };

/** For journeys that only phones can make. Each fails if the app throws or logs an error. */
export const phoneTest = base.extend<{ newPhone: (platform: Platform) => PhoneApp; app: PhoneApp }>(
  {
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the needed fixtures from it.
    async newPhone({}, use) {
      const phones: Phone[] = [];
      await use((platform) => {
        const phone = new Phone(platform, NOW);
        phones.push(phone);
        return new PhoneApp(phone);
      });
      for (const phone of phones) phone.discard();
      expect(phones.flatMap(({ faults }) => faults)).toEqual([]);
    },
    app: ({ newPhone }, use, { project }) => use(newPhone(project.name as Platform)),
  },
);

const webTest = browserTest.extend<{ app: App }>({
  async app({ page }, use) {
    await page.clock.setSystemTime(NOW);
    await use(new WebApp(page));
  },
});

/** For journeys that run on iOS, Android and the web. Only the web's run starts a browser. */
export const test = (process.env.JOURNEYS_IN_BROWSER
  ? webTest
  : phoneTest) as unknown as typeof webTest;
