import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from '../../../scripts/harness/app';
import type { App, Stroke, UserFile } from './app';
import type { Target } from './targets';

const DATABASE_QUIET_MS = 500;

export class WebApp implements App {
  readonly platform = 'web';

  constructor(private readonly page: Page) {}

  async launch(): Promise<void> {
    // As on the phones' clock, the last tap's work ends first. No screen shows a draft being stored.
    await this.page.workers()[0]?.evaluate((quietMs) => {
      return new Promise((resolve) => {
        let timer = setTimeout(resolve, quietMs);
        addEventListener('message', () => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietMs);
        });
      });
    }, DATABASE_QUIET_MS);
    await this.page.goto('/');
  }

  tap(target: Target): Promise<void> {
    const { role, name } = target;
    return role === 'tab' && typeof name === 'string'
      ? openTab(this.page, name)
      : this.find(target).click();
  }

  doubleTap(target: Target): Promise<void> {
    return this.find(target).dblclick({ delay: 50 });
  }

  async slide(target: Target, strokes: readonly Stroke[]): Promise<void> {
    await this.find(target).hover();
    const { x, y, width, height } = (await this.find(target).boundingBox())!;
    const fingers = (end: 0 | 1) =>
      strokes.map((stroke, id) => ({
        id,
        x: x + width / 2 + stroke[end].x,
        y: y + height / 2 + stroke[end].y,
      }));
    const devTools = await this.page.context().newCDPSession(this.page);
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: fingers(0),
    });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(1) });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await devTools.detach();
  }

  type(target: Target, text: string): Promise<void> {
    return this.find(target).fill(text);
  }

  see(target: Target, count?: number): Promise<void> {
    const found = this.find(target);
    return count === undefined
      ? expect(found.first()).toBeVisible()
      : expect(found).toHaveCount(count);
  }

  seeValue(target: Target, value: string): Promise<void> {
    return expect(this.find(target)).toHaveValue(value);
  }

  async seePhoto(target: Target): Promise<void> {
    const image = this.find(target).locator('img').first();
    await expect(image).toBeVisible();
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }

  async choose(target: Target, ...files: UserFile[]): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(target);
    await (await chooser).setFiles(files.map((file) => ({ ...file, mimeType: '' })));
  }

  async receive(target: Target): Promise<UserFile> {
    const started = this.page.waitForEvent('download');
    await this.tap(target);
    const download = await started;
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  }

  denyCamera(): Promise<void> {
    return this.page.context().grantPermissions([]);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.waitForFunction(
      () => navigator.serviceWorker.controller?.state === 'activated',
    );
    await this.page.context().setOffline(!isOnline);
  }

  private find({ role, name, testId, text, checked, within }: Target): Locator {
    const scope = within ? this.find(within) : this.page;
    const ways = [
      role && scope.getByRole(role, { name, checked, exact: true }),
      !role && name && scope.getByLabel(name, { exact: true }),
      testId && scope.getByTestId(testId),
    ].filter((way) => typeof way === 'object');
    const found =
      ways.length > 0
        ? ways.reduce((all, way) => all.and(way)).filter({ hasText: text })
        : scope.getByText(text!);
    return found.filter({ visible: true });
  }
}
