import { button, chooseFiles, expect, radio, start, test } from './support/app';

const SHEET = `Item,Kind,Colour,Pattern,Care,Price
Old faithful,Jumper,navy/cream,Stripes,"Hand wash.
Dry flat.",40
Silk one,Kimono,red,Feather,,
`;

test('the preview shows kinds, more colors and notes as they are read', async ({ page }) => {
  await start(page);
  await page.goto('/import');
  const file = { name: 'closet.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) };
  await chooseFiles(page, 'Choose a file', file);
  await expect(page.getByText('2 rows in closet.csv')).toBeVisible();
  await expect(page.getByText('Jumper → Sweater')).toBeVisible();

  await button(page, '“Feather”, Left out').click();
  await radio(page, 'Print').click();
  await button(page, 'Care, Left out').click();
  await radio(page, 'Notes').click();
  await expect(
    page.getByText(/^Top · Sweater · Blue · .*Beige · Striped · .*Hand wash\. Dry flat\./),
  ).toBeVisible();
  await expect(page.getByText('No category · Kimono · Red · Print')).toBeVisible();
  await button(page, 'Import').click();
  await expect(page.getByTestId('waiting-item')).toHaveCount(2);
});
