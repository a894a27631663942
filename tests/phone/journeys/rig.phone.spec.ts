// The rig's own guards, without which a passing journey would show little.
import { runInContext } from 'node:vm';

import type { PhoneApp } from '../driver/phoneApp';
import { start } from '../driver/steps';
import { button, dialog, heading } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const run = ({ phone }: PhoneApp, code: string): unknown => runInContext(code, phone.app.realm);

test('the app has nothing of Node, a browser or V8 that Hermes lacks', async ({ app }) => {
  await app.launch();
  const names = [
    'Buffer',
    'require',
    'crypto',
    'WebAssembly',
    'document',
    '[].toSorted',
    'Intl.Segmenter',
  ];
  expect(names.filter((name) => run(app, `typeof ${name}`) !== 'undefined')).toEqual([]);
});

test('a native member that its library does not declare is a fault, even if caught', async ({
  app,
}) => {
  await app.launch();
  const foreign = app.platform === 'ios' ? 'acknowledgePurchaseAndroid' : 'latestTransactionIOS';
  for (const call of [
    'new expo.modules.FileSystem.FileSystemFile("file:///a").fsync()',
    'nativeModuleProxy.ImagePicker.launchScanner()',
    'NitroModulesProxy.createHybridObject("ImageFactory").loadFromClipboard()',
    `expo.modules.ExpoIap.${foreign}()`,
  ]) {
    run(app, `try { ${call} } catch {}`);
    expect(app.phone.faults.splice(0)).toEqual([expect.stringContaining('does not declare')]);
  }
});

test('a touch lands on what covers a button, not on the button', async ({ app }) => {
  await start(app);
  await app.tap(button('Settings'));
  const tags = await app.aimAt(button('Tags'));
  await app.touch(tags);
  await app.see(heading('Tags'));
  await app.tap(button('Back'));

  await app.tap(button(/^Currency/));
  await app.see(dialog);
  await app.wait(1000);
  await app.touch(tags);
  await app.see(heading('Tags'), 0);
});
