import { File, Paths } from 'expo-file-system';

import { flushToDisk } from '../files/flush.native';

// One empty file for each, since creating a file is atomic and writing a number is not.
const marker = (index: number): File => new File(Paths.document, `set-aside-${index + 1}`);

/** How many databases a recovery has replaced. */
export function countSetAside(): Promise<number> {
  let count = 0;
  while (marker(count).exists) count++;
  return Promise.resolve(count);
}

export async function markSetAside(): Promise<void> {
  const file = marker(await countSetAside());
  file.create();
  await flushToDisk([file, Paths.document]);
}
