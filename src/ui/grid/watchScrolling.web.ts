const LOOK_EVERY_MS = 50;

/**
 * Reports an element's scroll position a few times a second while it moves. Following every scroll
 * event takes a large share of each frame on a slow device.
 */
export function watchScrolling(
  element: Element,
  report: (offset: number, isScrolling: boolean) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const follow = (last?: number): void => {
    const offset = element.scrollTop;
    report(offset, offset !== last);
    if (offset === last) wait();
    else timer = setTimeout(() => follow(offset), LOOK_EVERY_MS);
  };
  const start = (): void => follow();
  const wait = (): void => element.addEventListener('scroll', start, { passive: true, once: true });
  wait();
  return () => {
    clearTimeout(timer);
    element.removeEventListener('scroll', start);
  };
}
