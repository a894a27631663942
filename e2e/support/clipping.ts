import type { Page } from '@playwright/test';

/** Runs in the page. Text and controls that are cut off where no scrolling reveals them. */
function findClipped(): string[] {
  const SLACK = 2;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;

  const isCut = (box: DOMRect, parent: Element | null, axis: (typeof AXES)[number]): boolean => {
    if (parent === null) return false;
    const style = getComputedStyle(parent);
    const frame = parent.getBoundingClientRect();
    // An ellipsis shortens a name on purpose, and the whole of it is in the control's label.
    const isShortened = style.textOverflow === 'ellipsis' || style.webkitLineClamp !== 'none';
    if (isShortened || /auto|scroll/.test(style[axis.overflow])) {
      return isCut(frame, parent.parentElement, axis);
    }
    const sticksOut =
      box[axis.start] < frame[axis.start] - SLACK || box[axis.end] > frame[axis.end] + SLACK;
    const cuts = style[axis.overflow] === 'hidden' || parent === document.documentElement;
    return (sticksOut && cuts) || isCut(box, parent.parentElement, axis);
  };

  const front = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const isShown = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [aria-hidden="true"]');
  return [...front.querySelectorAll('[dir="auto"], [role="button"], input')]
    .filter(isShown)
    .filter((element) => {
      const text = document.createRange();
      text.selectNodeContents(element);
      const [box, parent] = element.matches('div[dir]')
        ? [text.getBoundingClientRect(), element]
        : [element.getBoundingClientRect(), element.parentElement];
      return box.width > 0 && AXES.some((axis) => isCut(box, parent, axis));
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

export function clippedContent(page: Page): Promise<string[]> {
  return page.evaluate(findClipped);
}

/** What a browser's text size setting does: it changes the size of a rem. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  await page.evaluate((size) => (document.documentElement.style.fontSize = `${size}%`), percent);
}
