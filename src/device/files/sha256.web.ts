const SCRATCH_BYTES = 2 * 1024 * 1024;

let scratch: Uint8Array<ArrayBuffer> | undefined;

function inScratch(bytes: Uint8Array): Uint8Array {
  (scratch ??= new Uint8Array(SCRATCH_BYTES)).set(bytes);
  return scratch.subarray(0, bytes.length);
}

/**
 * A buffer given to the browser lives until a full garbage collection, so photos go through one
 * scratch buffer. `digest` copies its input before it returns.
 */
export function sha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  const input = bytes.length > SCRATCH_BYTES ? bytes : inScratch(bytes);
  return crypto.subtle.digest('SHA-256', input as Uint8Array<ArrayBuffer>);
}
