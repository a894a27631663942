const SETTLE_MS = 60;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Props for the view that wraps the cell at this index. */
export function cellMark(index: number): object {
  return { dataSet: { cell: index } };
}

function sortCells(): void {
  const lists = new Map<Element | null, Element[]>();
  const marks = [...document.querySelectorAll<HTMLElement>('[data-cell]')];
  marks.sort((a, b) => Number(a.dataset.cell) - Number(b.dataset.cell));
  for (const cell of marks.flatMap((mark) => mark.parentElement ?? [])) {
    lists.set(cell.parentElement, [...(lists.get(cell.parentElement) ?? []), cell]);
  }
  for (const cells of lists.values()) {
    // Moving an element takes its focus away, so the others move around that one.
    const fixed = Math.max(
      0,
      cells.findIndex((cell) => cell.contains(document.activeElement)),
    );
    cells.slice(0, fixed + 1).reduceRight((next, cell) => {
      if (next.previousElementSibling !== cell) next.before(cell);
      return cell;
    });
    cells.slice(fixed).reduce((previous, cell) => {
      if (previous.nextElementSibling !== cell) previous.after(cell);
      return cell;
    });
  }
}

/**
 * FlashList positions recycled cells without reordering them, but the Tab key and screen readers
 * follow the document. Call this after each commit, and the document catches up once it is still.
 */
export function restoreReadingOrder(): void {
  clearTimeout(timer);
  timer = setTimeout(sortCells, SETTLE_MS);
}
