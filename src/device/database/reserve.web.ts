import { RESERVE_FILE_BYTES, type Reserve } from '@/data/ports/reserve';

async function openFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('reserve', { create: true });
}

export const reserve: Reserve = {
  async hold(bytes) {
    const folder = await openFolder();
    for (let index = 0; index * RESERVE_FILE_BYTES < bytes; index++) {
      const handle = await folder.getFileHandle(String(index), { create: true });
      if ((await handle.getFile()).size === RESERVE_FILE_BYTES) continue;
      await new Blob([new Uint8Array(RESERVE_FILE_BYTES)])
        .stream()
        .pipeTo(await handle.createWritable());
    }
  },

  async release() {
    const folder = await openFolder();
    for await (const name of folder.keys()) await folder.removeEntry(name);
  },
};
