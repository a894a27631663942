import {
  addItemByForm,
  button,
  checkbox,
  chooseFiles,
  expect,
  field,
  photoFile,
  radio,
  start,
  test,
  tile,
  tiles,
} from './support/app';

test('acceptance check 1: a fresh install opens on an empty wardrobe, with no sign-in', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByRole('tab')).toHaveCount(3);
  await button(page, 'Start').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
  await expect(page.getByText(/sign.?in|log.?in|account/i)).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('acceptance check 2: an added item is in the grid and under its tag, also after a restart', async ({
  page,
}) => {
  await start(page);
  await addItemByForm(page, { Name: 'Boots', category: 'Shoes' });
  await button(page, 'Back').click();

  await button(page, 'Add item').click();
  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await radio(page, 'Top').click();
  await radio(page, 'Blue').click();
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('summer');
  await button(page, 'Add tag').click();
  await expect(checkbox(page, 'summer')).toBeChecked();
  await button(page, 'Save').dblclick();
  await expect(page.getByRole('heading', { name: 'Blue top' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('2/30 items')).toBeVisible();
  await checkbox(page, 'summer').click();
  await expect(tiles(page)).toHaveCount(1);
  await expect(tile(page, 'Blue top').locator('img')).toHaveJSProperty('naturalWidth', 300);
});

test('a bad field gets its message and the form keeps the rest', async ({ page }) => {
  await start(page);
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Scarf');
  await field(page, 'Price').fill('abc');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Add a photo/,
    /Choose a category/,
    /“abc” is not a price/,
  ]);
  await expect(page.getByRole('alert').first()).toBeInViewport();

  const notAPhoto = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await chooseFiles(page, 'Choose from gallery', notAPhoto);
  await expect(page.getByRole('alert').first()).toContainText('notes.jpg');

  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await radio(page, 'Accessory').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await field(page, 'Price').fill('16,55');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Scarf' })).toBeVisible();
  await expect(page.getByText('$16.55')).toBeVisible();
});

test('leaving a changed form asks first', async ({ page }) => {
  await start(page);
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Scarf');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Scarf');
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('restart: the form comes back as typed if the app restarts with the camera open', async ({
  page,
  context,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => {
      document.title = 'camera open';
      return new Promise(() => undefined);
    };
  });
  await start(page);
  await button(page, 'Add item').click();
  await field(page, 'Name').fill('Rain shell');
  await radio(page, 'Outerwear').click();
  await button(page, 'Take photo').click();
  await expect(page).toHaveTitle('camera open');
  await page.close();

  const restarted = await context.newPage();
  await restarted.goto('/');
  await expect(field(restarted, 'Name')).toHaveValue('Rain shell');
  await expect(radio(restarted, 'Outerwear')).toBeChecked();
});

test('an item is worn, archived, returned and deleted from its detail', async ({ page }) => {
  await start(page);
  await addItemByForm(page, { Name: 'Cardigan' });
  await button(page, 'Wore it today').click();
  await expect(page.getByTestId('wear-count')).toHaveText('1');

  await button(page, 'Archive').click();
  await button(page, 'Donated').click();
  await expect(page.getByText(/Removed from wardrobe: donated/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(tiles(page)).toHaveCount(0);
  await checkbox(page, 'Archived').click();
  await tile(page, 'Cardigan').click();
  await button(page, 'Return to wardrobe').click();
  await expect(button(page, 'Archive')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('Duplicate, brand completion and "Save and add another" spare typing', async ({ page }) => {
  await start(page);
  await addItemByForm(page, { Name: 'Tee', Brand: 'Harbor' });
  await button(page, 'Duplicate').click();
  await expect(field(page, 'Brand')).toHaveValue('Harbor');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await field(page, 'Brand').fill('har');
  await button(page, 'Harbor').click();
  await expect(field(page, 'Brand')).toHaveValue('Harbor');
  await page.goto('/');
  await expect(tile(page, 'Tee').locator('img')).toHaveCount(2);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('date shift: a purchase date survives saving and editing', async ({ page }) => {
      await start(page);
      await addItemByForm(page);
      await button(page, 'Edit').click();
      await page.getByLabel('Purchase date', { exact: true }).fill('2020-10-07');
      await button(page, 'Save').click();
      await button(page, 'Edit').click();
      await expect(page.getByLabel('Purchase date', { exact: true })).toHaveValue('2020-10-07');
      await button(page, 'Save').click();
      await expect(page.getByText('Oct 7, 2020')).toBeVisible();
    });
  });
}

test('a second tab says so, and takes over when the first closes', async ({ page, context }) => {
  await start(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByText('Add your first item')).toBeVisible();
});
