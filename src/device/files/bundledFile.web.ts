/** The bytes of a file that ships with the app. The offline worker answers for it. */
export async function readBundledFile(asset: string): Promise<Uint8Array> {
  // eslint-disable-next-line no-restricted-globals -- The address is a file of this same build.
  const response = await fetch(asset);
  if (!response.ok) throw new Error(`${asset} is missing from the app.`);
  return new Uint8Array(await response.arrayBuffer());
}
