// expo-sqlite keeps a pool of files with random names. Each begins with the path that it stands for.
const POOL_FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;

export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER);
  for await (const handle of pool.values()) {
    if (handle.kind !== 'file') continue;
    const file = await handle.getFile();
    const [path] = (await file.slice(0, HEADER_BYTES).text()).split('\0', 1);
    if (!path?.endsWith(`/${name}`)) continue;
    return new Uint8Array(await file.slice(HEADER_BYTES).arrayBuffer());
  }
  throw new Error(`${name} was not found.`);
}
