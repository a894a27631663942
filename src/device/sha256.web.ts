const SCRATCH_BYTES = 2 * 1024 * 1024;

let scratch: Uint8Array<ArrayBuffer> | undefined;

/**
 * A buffer given to the browser lives until a full garbage collection, so photos go through one
 * scratch buffer. `digest` copies its input before it returns.
 */
export function sha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  scratch ??= new Uint8Array(SCRATCH_BYTES);
  const input =
    bytes.length > SCRATCH_BYTES ? new Uint8Array(bytes.length) : scratch.subarray(0, bytes.length);
  input.set(bytes);
  return crypto.subtle.digest('SHA-256', input);
}
