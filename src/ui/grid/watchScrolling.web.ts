const LOOK_EVERY_MS = 50;

/**
 * Reports an element's scroll position a few times a second while it moves. Following every scroll
 * event takes a large share of each frame on a slow device.
 */
export function watchScrolling(
  element: Element,
  report: (offset: number, isScrolling: boolean) => void,
): () => void {
  const watching = new AbortController();
  const options = { capture: true, passive: true, signal: watching.signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isNewTouch = false;

  function follow(last?: number): void {
    const offset = element.scrollTop;
    timer = offset === last ? undefined : setTimeout(() => follow(offset), LOOK_EVERY_MS);
    report(offset, offset !== last);
  }

  // React would search the whole screen for a handler at each event, so they stop at the window.
  function onScroll(event: Event): void {
    if (event.target !== element) return;
    // The first after a touch goes on, since it is what cancels the press.
    if (!isNewTouch) event.stopPropagation();
    isNewTouch = false;
    if (timer === undefined) follow();
  }
  addEventListener('scroll', onScroll, options);
  addEventListener('wheel', (event) => timer !== undefined && event.stopPropagation(), options);
  addEventListener('pointerdown', () => (isNewTouch = true), options);
  return () => {
    clearTimeout(timer);
    watching.abort();
  };
}
