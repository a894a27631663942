import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  button,
  chooseFiles,
  expect,
  field,
  photoFile,
  radio,
  start,
  test,
  tiles,
  type TestFile,
} from './support/app';
import { leavePaywall } from './support/paywall';

const waiting = (page: Page) => page.getByTestId('waiting-item');
const textFile = (name: string, text: string | Buffer): TestFile => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

async function expectAccessible(page: Page): Promise<void> {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
}

async function editAll(page: Page, ...choices: string[]): Promise<void> {
  await button(page, 'Select all').click();
  await button(page, 'Edit').click();
  for (const choice of choices) await radio(page, choice).click();
}

test('many photos wait through a restart, are saved together and edited together', async ({
  page,
}) => {
  await start(page);
  await button(page, 'Add many').click();
  await chooseFiles(page, 'Choose from gallery', [
    await photoFile('#3c66a6', 'a.jpg'),
    textFile('notes.jpg', 'not a photo'),
    await photoFile('#b9352f', 'b.jpg'),
    await photoFile('#3c66a6', 'copy.jpg'),
  ]);
  await expect(page.getByRole('alert')).toContainText('notes.jpg');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.reload();
  await expect(waiting(page)).toHaveCount(3);
  await expect(button(page, /^copy\.jpg.*Duplicate/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Select duplicates').click();
  await button(page, 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await editAll(page, 'Bag', 'Green');
  await field(page, 'Brand').fill('Harbor');
  await button(page, 'Done').click();
  await button(page, /^b\.jpg, Bag, Green$/).click();
  await field(page, 'Name').fill('Weekender');
  await field(page, 'Price').fill('lots');
  await button(page, 'Done').click();
  await expect(page.getByText('“lots” is not a price')).toBeVisible();
  await field(page, 'Price').fill('40');
  await button(page, 'Done').click();
  await button(page, 'Save all').click();
  await expect(tiles(page)).toHaveText([/Weekender/, /Green bag/]);

  const withAll = async (action: string) => {
    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, action).click();
  };
  await withAll('Edit');
  await button(page, 'Category, Bag').click();
  await radio(page, 'Dress').click();
  await button(page, 'Apply').click();
  await expect(tiles(page)).toHaveText([/Weekender/, /Green dress/]);
  await withAll('Tag');
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('travel');
  await button(page, 'Add tag').click();
  await expect(field(page, 'Tag name')).toBeHidden();
  await button(page, 'Apply').click();
  await withAll('Tag');
  await expect(page.getByRole('checkbox', { name: 'Remove travel' })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('dropped and pasted photos are saved up to the free limit, and the rest keep waiting', async ({
  page,
}) => {
  await start(page);
  const { buffer } = await photoFile();
  await page.evaluate(
    (bytes) => {
      const [dataTransfer, clipboardData] = [new DataTransfer(), new DataTransfer()];
      for (let at = 0; at < 32; at++) {
        (at ? dataTransfer : clipboardData).items.add(
          new File([new Uint8Array(bytes)], `${at}.jpg`),
        );
      }
      document.body.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
      document.body.dispatchEvent(new DragEvent('drop', { dataTransfer, bubbles: true }));
    },
    [...buffer],
  );
  await expect(page.getByText(/of 32 ready/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 30_000 });
  await editAll(page, 'Top');
  await button(page, 'Done').click();
  await button(page, 'Save all').click();
  await leavePaywall(page, 'Close');
  await expect(waiting(page)).toHaveCount(2);
  await button(page, 'Save all').click();
  await leavePaywall(page, 'Subscribe');
  await expect(tiles(page).first()).toBeVisible();
  await expect(page.getByText('waiting to be saved')).toBeHidden();
});

test('a spreadsheet is previewed, given photos, saved, exported and not imported twice', async ({
  page,
}) => {
  const sheet = textFile(
    'closet.csv',
    'My list\n\nItem;Kind;Shade;Bought;Wears;Shop;Photo;Tags\n=Sac;Purse;tan;02.11.2023;lots;Acme;sac.jpg\nBottes;Boots;wine;;7;;;a,b,c,d,e,f\n',
  );
  await start(page);
  await button(page, 'Settings').click();
  await chooseFiles(page, 'Import spreadsheet', textFile('a.xlsx', Buffer.from([80, 75, 3, 4, 0])));
  await expect(page.getByRole('alert')).toContainText('is damaged');

  await chooseFiles(page, 'Import spreadsheet', sheet);
  await expect(page.getByText('Row 4, Wears. Not a count.')).toBeVisible();
  await button(page, 'Shop, Left out').click();
  await radio(page, 'Brand').click();
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('day or the month');
  await expectAccessible(page);
  await radio(page, 'Day first: Nov 2, 2023').click();
  await button(page, 'Import').click();

  await chooseFiles(page, 'Choose from gallery', await photoFile('#dcc9a8', 'SAC.JPG'));
  await expect(button(page, '=Sac, Bag, Handbag, Beige')).toBeVisible();
  await button(page, 'One by one').click();
  await expect(page.getByRole('dialog')).toContainText('Bottes');
  const chooser = page.waitForEvent('filechooser');
  await button(page.getByRole('dialog'), 'Choose from gallery').click();
  await (await chooser).setFiles(await photoFile());
  await button(page, 'Done').click();
  await expect(page.getByText('2 of 2 ready')).toBeVisible();
  await button(page, 'Save all').click();
  await expect(page.getByRole('dialog')).toContainText('no room for “f”');
  await button(page, 'Save without them').click();
  await expect(tiles(page)).toHaveCount(2);

  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export spreadsheet').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toContain(`"'=Sac",Bag,Beige,Acme,,,USD,2023-11-02,,No,0,`);
  expect(csv).toContain('Bottes,Shoes,Red,,,,USD,,"a, b, c, d, e",No,7,');

  await chooseFiles(page, 'Import spreadsheet', sheet);
  await expect(page.getByText('2 rows are already in your wardrobe')).toBeVisible();
});
