import { File, Paths } from 'expo-file-system';

// One empty file for each, since creating a file is atomic and writing a number is not.
const marker = (index: number): File => new File(Paths.document, `set-aside-${index + 1}`);

/** How many databases a recovery has replaced. */
export function countSetAside(): number {
  let count = 0;
  while (marker(count).exists) count++;
  return count;
}

export function markSetAside(): void {
  marker(countSetAside()).create();
}
