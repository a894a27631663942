export interface Rows<T> {
  count: number;
  typeAt: (row: number) => 'cells' | 'heading';
  entriesAt: (row: number) => readonly T[];
}

/** The same function for any plain grid, so that new data leaves its measurements alone. */
const onlyCells = (): 'cells' => 'cells';

/** Cuts entries into rows of `columns`. A heading ends the row before it, and stands alone. */
export function rowsOf<T>(
  data: readonly T[],
  columns: number,
  isHeading?: (entry: T) => boolean,
): Rows<T> {
  if (!isHeading) {
    return {
      count: Math.ceil(data.length / columns),
      typeAt: onlyCells,
      entriesAt: (row) => data.slice(row * columns, (row + 1) * columns),
    };
  }
  const rows: { type: 'cells' | 'heading'; entries: T[] }[] = [];
  for (const entry of data) {
    const last = rows.at(-1);
    if (isHeading(entry)) rows.push({ type: 'heading', entries: [entry] });
    else if (last?.type === 'cells' && last.entries.length < columns) last.entries.push(entry);
    else rows.push({ type: 'cells', entries: [entry] });
  }
  return {
    count: rows.length,
    typeAt: (row) => rows[row]?.type ?? 'cells',
    entriesAt: (row) => rows[row]?.entries ?? [],
  };
}
