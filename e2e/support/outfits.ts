import { expect, type Page } from '@playwright/test';

/** A Monday. */
export { TODAY } from '../../tests/support/testStore';

export const dayCell = (page: Page, day: string) => page.getByTestId(`day-${day}`);
export const prompt = (page: Page) => page.getByRole('dialog');
export const suggestions = (page: Page) => page.getByTestId('suggestion');

/** Opens each item by its address, so the counts come from storage. */
export async function expectWears(page: Page, wearsById: Record<string, number>): Promise<void> {
  for (const [id, wears] of Object.entries(wearsById)) {
    await page.goto(`/item/${id}`);
    await expect(page.getByTestId('wear-count')).toHaveText(String(wears));
  }
}
