const KEY = 'databases-set-aside';

/** How many databases a recovery has replaced. */
export function countSetAside(): number {
  return Number(localStorage.getItem(KEY));
}

export function markSetAside(): void {
  localStorage.setItem(KEY, String(countSetAside() + 1));
}
