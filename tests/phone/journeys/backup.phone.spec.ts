import { TODAY } from '../../support/testStore';
import { addByForm, restore, start } from '../driver/steps';
import { button, day, dialog, tab, text, tile, wearCount } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

test('a backup made on one platform is restored on the other', async ({ app, newPhone }) => {
  await start(app);
  await addByForm(app, 'Linen shirt');
  const thumb = await app.photoIn(tile('Linen shirt'));
  await app.tap(tab('Log'));
  await app.tap(tile('Linen shirt'));
  await app.tap(button('Save'));
  await app.tap(tab('Wardrobe'));
  await app.tap(button('Settings'));
  const backup = await app.receive(button('Export backup'));
  expect(backup.name).toBe(`wardrobe-backup-${TODAY}.zip`);

  const other = newPhone(app.platform === 'ios' ? 'android' : 'ios');
  await start(other);
  await restore(other, backup);
  expect(await other.photoIn(tile('Linen shirt'))).toEqual(thumb);
  await other.tap(tab('Calendar'));
  await other.seePhoto(day(TODAY, /Linen shirt/));
  await other.tap(tab('Wardrobe'));
  await other.tap(tile('Linen shirt'));
  await other.see(wearCount(1));
  expect(other.phone.disk.leftovers).toEqual([]);
});

test('a shared backup counts only once the user says that it was saved', async ({ app }) => {
  await start(app);
  await addByForm(app, 'Shirt');
  await app.tap(button('Settings'));
  await app.tap(button('Export backup'));
  if (app.platform === 'android') await app.tap(button('Share', dialog));
  (await app.leave('share')).cancel();
  await app.tap(button('No'));
  await app.see(text('Never'));

  await app.receive(button('Export backup'));
  await app.tap(button('Yes'));
  await app.see(text('Backup exported'));
  await app.see(text('Never'), 0);

  // The receiver may read its copy late, so it stays for an hour.
  for (const [minutes, copies] of [
    [30, 1],
    [31, 0],
  ] as const) {
    app.phone.loop.now += minutes * 60_000;
    await app.launch();
    await app.wait(10_000);
    expect(app.phone.disk.leftovers).toHaveLength(copies);
  }
});
