import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn } from '../../../scripts/project';
import { pagesOf, withZeroedPages } from '../../support/damage';
import type { PhoneApp } from '../driver/phoneApp';
import { addByForm, start } from '../driver/steps';
import { button, text, tile } from '../driver/targets';
import { expect, phoneTest as test } from '../driver/test';

const databaseFolder = ({ phone }: PhoneApp) => join(phone.disk.documents, 'SQLite');

const databases = (app: PhoneApp) =>
  filesIn(databaseFolder(app)).filter((name) => name.startsWith('wardrobe'));

async function launchWithout(app: PhoneApp, table: string): Promise<void> {
  await start(app);
  await addByForm(app, 'Shirt');
  await app.wait(10_000);
  const path = join(databaseFolder(app), 'wardrobe.db');
  const file = readFileSync(path);
  const lost = pagesOf(file).filter(({ name }) => name === table);
  writeFileSync(path, withZeroedPages(file, lost));
  await app.launch();
}

test('a database whose start is destroyed opens whole, in a new file', async ({ app }) => {
  await launchWithout(app, 'sqlite_schema');
  await app.seePhoto(tile('Shirt'));
  expect(databases(app)).toEqual(['wardrobe-2.db']);
});

test('the photo of an item that cannot be read waits to be added again', async ({ app }) => {
  await launchWithout(app, 'items');
  await app.tap(button('Keep what was recovered'));
  await app.see(text('1 garment waiting to be saved'));
  expect(databases(app)).toEqual(['wardrobe-2.db', 'wardrobe.db']);
});
