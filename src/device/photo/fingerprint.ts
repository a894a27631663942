/** A source file's fingerprint, from its SHA-256 digest. */
export function fingerprintOf(digest: ArrayBuffer): string {
  const bytes = new Uint8Array(digest, 0, 16);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
