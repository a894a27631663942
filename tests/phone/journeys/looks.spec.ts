import sharp from 'sharp';

import { COLOR_SWATCHES } from '@/domain/item/choices';

import { seedItem } from '../../../e2e/support/seed';
import { startWith } from '../driver/steps';
import { alert, button, checkbox, dialog, field, heading } from '../driver/targets';
import { expect, test } from '../driver/test';

/** How far the picture's color at a place, in percent, is from the expected one. */
async function colorError(jpeg: Buffer, across: number, down: number, hex: string) {
  const place = { left: across * 12, top: down * 15, width: 1, height: 1 };
  const pixel = await sharp(jpeg).extract(place).raw().toBuffer();
  return Math.max(
    ...[...Buffer.from(hex.slice(1), 'hex')].map((value, channel) =>
      Math.abs(value - pixel[channel]!),
    ),
  );
}

test('a look is picked, arranged, tagged, duplicated and saved as a picture', async ({ app }) => {
  await startWith(app, async (store) => {
    await seedItem(store, { name: 'Shirt', color: 'red' });
    await seedItem(store, { name: 'Jeans', category: 'bottom', color: 'blue' });
  });
  await app.tap(button('Collections'));
  await app.tap(button('New look'));
  await app.tap(button('Save'));
  await app.see(alert('Pick at least one'));
  await app.tap(checkbox('Jeans'));
  await app.tap(checkbox('Shirt'));
  await app.seePhoto(button('Preview: Shirt, Jeans'));

  await app.tap(button('Arrange'));
  const shirt = button(/^Shirt, \d+% across/);
  await app.slide(shirt, [
    [
      { x: -40, y: 0 },
      { x: 0, y: -20 },
    ],
    [
      { x: 40, y: 0 },
      { x: 0, y: 20 },
    ],
  ]);
  await app.slide(shirt, [
    [
      { x: 0, y: 0 },
      { x: 270, y: 0 },
    ],
  ]);
  await app.tap(button('Turn clockwise'));
  await app.tap(button('Send backward'));
  // It was 45% wide, and has stopped at the edge.
  const arranged = button(/^Shirt, 100% across, 34% down, 22% wide, turned 90°, layer 1$/);
  await app.see(arranged);
  await app.tap(button('Lay out for me'));
  await app.see(arranged, 0);
  await app.tap(button('Undo'));
  await app.doubleTap(button('Save'));

  await app.tap(button('Add tags'));
  await app.tap(button('New tag'));
  await app.type(field('Tag name'), 'Office');
  await app.tap(button('Done', dialog));
  await app.see(button('Office'));
  const { name, buffer } = await app.receive(button('Save as picture'));
  expect(name).toMatch(/^look-.*\.jpg$/);
  const { width, height, exif, xmp, iptc } = await sharp(buffer).metadata();
  expect({ width, height, exif, xmp, iptc }).toEqual({ width: 1200, height: 1500 });
  expect(await colorError(buffer, 95, 33, COLOR_SWATCHES.red)).toBeLessThan(12);
  expect(await colorError(buffer, 70, 64, COLOR_SWATCHES.blue)).toBeLessThan(12);
  expect(await colorError(buffer, 25, 25, '#F0EDE8')).toBeLessThan(12);

  await app.tap(button('Duplicate'));
  await app.tap(checkbox('Jeans'));
  await app.tap(button('Save'));
  await app.see(heading('Look'));
  await app.launch();
  await app.tap(button('Collections'));
  await app.see(button(/ pieces?$/), 2);
  await app.tap(checkbox('Office'));
  await app.see(button('Shirt + Jeans, 2 pieces'));
  await app.tap(button('Shirt, 1 piece'));
  await app.tap(button('Edit'));
  await app.see(arranged);
});

test('an unsaved look outlives a restart, until it is discarded or saved', async ({ app }) => {
  async function reopenEditor(): Promise<void> {
    await app.launch();
    await app.tap(button('Collections'));
    await app.tap(button('New look'));
  }
  await startWith(app, async (store) => {
    await seedItem(store, { name: 'Shirt' });
    await seedItem(store, { name: 'Jeans', category: 'bottom' });
  });
  await reopenEditor();
  await app.tap(checkbox('Jeans'));
  await app.see(button('Preview: Jeans'));
  await app.tap(button('Back'));
  await app.tap(button('Discard', dialog));
  await app.see(heading('No looks yet'));

  await reopenEditor();
  await app.tap(checkbox('Shirt'));
  await app.see(button('Preview: Shirt'));
  await app.tap(button('Arrange'));
  await app.tap(button('Turn clockwise'));
  const turned = button(/^Shirt, .* turned 5°/);
  await app.see(turned);

  await reopenEditor();
  await app.see(button('Preview: Shirt'));
  await app.tap(button('Arrange'));
  await app.see(turned);
  await app.tap(button('Save'));
  await app.see(heading('Look'));

  await reopenEditor();
  await app.tap(checkbox('Jeans'));
  await app.see(button('Preview: Jeans'));
});
