import type { Page } from '@playwright/test';

export interface Control {
  /** `path | dialog's title | control's name` */
  place: string;
  isField: boolean;
  /** Its place among the elements that `CONTROLS` selects. */
  index: number;
}

export const CONTROLS =
  '[role=button], [role=checkbox], [role=radio], [role=tab], input:not([type=file], [type=date])';

/** The controls of the screen or dialog in front, scrolled into view or not. */
export function controlsInFront(page: Page): Promise<Control[]> {
  return page.evaluate((selector) => {
    const dialog = document.querySelector('[role=dialog]');
    const title = dialog?.getAttribute('aria-label') ?? '';
    return [...document.querySelectorAll(selector)].flatMap((element, index) => {
      const isInReach =
        element.checkVisibility({ visibilityProperty: true }) &&
        !element.closest('[aria-disabled=true], [aria-hidden=true]') &&
        (dialog?.contains(element) ?? true);
      const place = `${location.pathname} | ${title} | ${element.getAttribute('aria-label')}`;
      return isInReach ? { place, isField: element.tagName === 'INPUT', index } : [];
    });
  }, CONTROLS);
}
