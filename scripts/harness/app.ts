import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const radio = (scope: Scope, name: string) =>
  scope.getByRole('radio', { name, exact: true });
export const checkbox = (scope: Scope, name: string) =>
  scope.getByRole('checkbox', { name, exact: true });
export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const tiles = (page: Page) => page.getByTestId('item-tile').filter({ visible: true });
export const tile = (page: Page, name: string) => tiles(page).filter({ hasText: name });

/** The tab before it can show for a moment longer, with tiles and buttons of the same names. */
export async function openTab(page: Page, name: string): Promise<void> {
  await tab(page, name).click();
  await expect(page.locator('[role="tab"][aria-selected="true"]')).toHaveText(name);
}

/** Opens a fresh install and finishes onboarding. */
export async function start(page: Page): Promise<void> {
  await page.goto('/');
  await button(page, 'Start').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
}

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Taps a button that opens the file chooser, and answers it. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: string | string[] | TestFile | TestFile[],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}
